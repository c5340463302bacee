import type * as english from '../en/me';
import type { Translation } from '../types';

export const meErrors = {
  deletion_blocked: '你的帳戶仍有未完成的事項，請先處理。',
} satisfies Translation<typeof english.meErrors>;

export default {
  editProfile: '編輯個人資料',
  profileSaved: '已儲存個人資料',
  nameHint: '會顯示在你的預約、訊息及評價上。',
  emailNote: '此電郵用作登入，其他用戶不會看到。',
  paymentsSection: '付款',
  settingsSection: '設定',
  helpSection: '支援',
  contactSupport: '聯絡客戶支援',
  supportMessage:
    '請告訴我們發生了甚麼事，並附上你的用戶名稱或預約編號。我們絕不會索取驗證碼或卡號。',
  writeEmail: '撰寫電郵',
  noMailApp: '未能開啟電郵程式，請長按地址複製。',
  signOutTitle: '你有未傳送的訊息',
  signOutMessage: '登出會刪除草稿及所有等候傳送的訊息。',
  signOutAction: '仍要登出',
  version: 'Harbour Jam {{version}}',
  suspended: {
    title: '你的帳戶已停用',
    message: '你暫時不能預約、傳送訊息或使用門票。未開始的預約已取消並全額退款。練習功能仍可使用。',
    reason: '原因',
    checkAgain: '更新帳戶狀態',
  },
  cards: {
    title: '已儲存的卡',
    emptyTitle: '未有儲存任何卡',
    emptyMessage: '儲存信用卡或扣賬卡，付款更快捷。',
    privacyNote: 'Harbour Jam 不會取得你的完整卡號。',
    default: '預設',
    makeDefault: '設為預設',
    removeLabel: '移除 {{name}}',
    removeTitle: '移除 {{name}}？',
    removeMessage: '沒有預約需要使用這張卡。如有退款，仍會退回此卡。',
    removeWarning_other:
      '有 {{count}} 個預約使用這張卡付款。已預先授權的款項仍會扣除；如授權提早到期，你需要提供另一張卡，否則預約會被取消。',
    keep: '保留',
    remove: '移除此卡',
  },
  history: {
    title: '付款記錄',
    emptyTitle: '暫時沒有付款記錄',
    emptyMessage: '每筆預先授權、扣款及退款都會在這裏列出。',
    partialRefund: '已退款 {{amount}}',
    status: {
      authorized: '預先授權',
      paid: '已付款',
      refunded: '已退款',
      released: '沒有扣款',
    },
  },
  deletion: {
    title: '刪除帳戶',
    heading: '刪除後無法復原',
    erasedTitle: '即時刪除',
    erasedDetail: '你的名稱、電郵、用戶名稱、付款卡、簡介、相片、證件、備註及訊息。',
    keptTitle: '以匿名方式保留',
    keptDetail: '過往付款的金額和日期，以及你給予的評分。',
    safetyTitle: '因安全理由保留',
    safetyDetail:
      '如帳戶已停用或有未處理的舉報，我們會保留電郵的不可還原代碼最多 2 年，被舉報的文字則保留 30 日。',
    tracksTitle: '保留在這部手機',
    tracksDetail: '你的練習歌曲，以訪客身份仍可使用。',
    blockedTitle: '請先處理以下事項',
    suspendedDetail: '請聯絡客戶支援處理。',
    ticketsLapse: '你仍持有的門票會失效，不設退款。',
    blocker: {
      client_bookings: {
        title_other: '{{count}} 個未完成的預約',
        detail: '請取消預約，或待預約完成。',
      },
      provider_bookings: {
        title_other: '{{count}} 個來自客人的預約',
        detail: '請拒絕、取消或完成每個預約。',
      },
      tickets: {
        title_other: '{{count}} 張有效門票',
        detail: '請使用或轉讓門票。',
      },
      events: {
        title_other: '{{count}} 個已售票的活動',
        detail: '請取消活動，或待活動結束。',
      },
      earnings: {
        title: '{{amount}} 收入尚未發放',
        detail: '請檢查收款戶口，並等候每星期的款項發放。',
      },
    },
    confirmLabel: '輸入 {{handle}} 以確認',
    submit: '刪除我的帳戶',
    done: '你的帳戶已刪除',
  },
} satisfies Translation<typeof english.default>;
