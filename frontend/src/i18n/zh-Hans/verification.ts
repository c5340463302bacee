import type * as english from '../en/verification';
import type { Translation } from '../types';

export const verificationErrors = {
  already_resolved: '该事项已处理。',
  own_account: '该事项须由另一位审核员处理。',
  admin_required: '只有审核员可以执行此操作。',
  form_expired: '页面已过期，请重新打开。',
} satisfies Translation<typeof english.verificationErrors>;

export default {
  title: '身份认证',
  notVerified: '未认证',
  benefitTitle: '获得认证标志',
  benefitDetail: '让客户知道你的身份已经核实。通过认证后才能接收结算款项。',
  privacyTitle: '你的证件会被保密',
  privacyDetail: '只有审核员可以查看，每次查看都有记录。证件会在审核结束 30 天后删除。',
  documentTitle: '你的证件',
  documentType: {
    identity_card: '身份证',
    passport: '护照',
    business_registration: '商业登记证',
  },
  addPhoto: '添加证件照片',
  changePhoto: '更换照片',
  photoHint: '请拍全证件的四个角，避免反光。姓名须与你的主页或收款账户一致。',
  submit: '提交审核',
  replace: '更换证件',
  resubmit: '重新提交证件',
  replaceTitle: '暂时移除认证标志？',
  replaceWarning: '提交新证件后，认证标志会被移除，新的结算也会暂停，直到审核通过。',
  pending: {
    title: '正在审核你的证件',
    message: '审核期间你仍可接受预约。有结果后我们会立即通知你。',
    step: '审核中',
  },
  approved: {
    title: '你已通过认证',
    message: '你的主页已显示认证标志。修改名称或照片不会影响标志。',
    step: '已通过',
  },
  rejected: {
    title: '该证件未通过认证',
    message: '请根据以下原因修正后重新提交。',
    step: '未通过',
  },
  rejectionReason: {
    unreadable: '照片模糊、不完整或太暗。',
    name_mismatch: '姓名与你的主页或收款账户不一致。',
    expired: '证件已过期。',
    wrong_document: '我们不接受这类证件。',
    not_genuine: '我们无法确认证件的真实性。',
  },
  steps: {
    sent: '已于 {{time}} 提交',
    waiting: '正在等待审核员处理',
    deletion: '删除证件照片',
    deletionPending: '审核结束 30 天后',
    deleted: '已删除',
  },
} satisfies Translation<typeof english.default>;
