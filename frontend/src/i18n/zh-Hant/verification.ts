import type * as english from '../en/verification';
import type { Translation } from '../types';

export const verificationErrors = {
  already_resolved: '此事項已經處理。',
  own_account: '此事項須由另一位審核員處理。',
  admin_required: '只有審核員可以進行此操作。',
  form_expired: '頁面已過期，請重新開啟。',
} satisfies Translation<typeof english.verificationErrors>;

export default {
  title: '身份驗證',
  notVerified: '未驗證',
  benefitTitle: '取得驗證標誌',
  benefitDetail: '讓客人知道你的身份已經核實。通過驗證後才可收取款項。',
  privacyTitle: '你的證件會保密',
  privacyDetail: '只有審核員可以查看，每次查看均有記錄。證件會在審核後 30 天刪除。',
  documentTitle: '你的證件',
  documentType: {
    identity_card: '身份證',
    passport: '護照',
    business_registration: '商業登記證',
  },
  addPhoto: '加入證件相片',
  changePhoto: '更換相片',
  photoHint: '請確保證件四角完整入鏡，並避免反光。姓名須與你的專頁或收款戶口相符。',
  submit: '提交審核',
  replace: '更換證件',
  resubmit: '重新提交證件',
  replaceTitle: '暫時移除驗證標誌？',
  replaceWarning: '提交新證件後，驗證標誌會被移除，新款項亦會暫停發放，直至審核通過。',
  pending: {
    title: '正在審核你的證件',
    message: '審核期間你仍可接受預約。有結果後我們會立即通知你。',
    step: '審核中',
  },
  approved: {
    title: '你已通過驗證',
    message: '你的專頁已顯示驗證標誌。更改名稱或相片不會影響標誌。',
    step: '已通過',
  },
  rejected: {
    title: '這份證件未能通過驗證',
    message: '請按以下原因修正後重新提交。',
    step: '未獲通過',
  },
  rejectionReason: {
    unreadable: '相片模糊、不完整或太暗。',
    name_mismatch: '姓名與你的專頁或收款戶口不符。',
    expired: '證件已過期。',
    wrong_document: '我們不接受這類證件。',
    not_genuine: '我們未能確認證件的真確性。',
  },
  steps: {
    sent: '已於 {{time}} 提交',
    waiting: '正等候審核員處理',
    deletion: '刪除證件相片',
    deletionPending: '審核後 30 天',
    deleted: '已刪除',
  },
} satisfies Translation<typeof english.default>;
