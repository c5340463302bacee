import type * as english from '../en/series';
import type { Translation } from '../types';

export const seriesErrors = {
  series_changed: '其中一个日期已无法预约，未生成任何预约，也未扣款。请核对日期后重试。',
} satisfies Translation<typeof english.seriesErrors>;

export default {
  repeat: '每周重复',
  repeatHint: '连续 2 至 26 周预约同一时段',
  length: '周数',
  weeks_other: '{{count}} 周',
  sessions_other: '{{count}} 次',
  conflict: {
    taken: '已被预约',
    blocked: '不开放',
    too_far_ahead: '尚未开放预约',
  },
  skipped_other: '有 {{count}} 个日期无法预约，将跳过并预约其余日期。',
  firstSession: '首次',
  total: '{{sessions}}合计',
  confirm: '预约 {{sessions}} · {{price}}',
  sendRequest: '申请 {{sessions}} · {{price}}',
  laterCharges: '我们会保存你的支付方式，之后每次提前 4 天预授权，前一天扣款。',
  policy: '以上是首次预约的截止时间。每次单独计算，也可单独取消。',
  replacementNote: '我们也会保存此支付方式，用于该每周预约之后的各次。',
  title: '每周预约',
  firstAuthorization: '预授权',
  notAuthorized: '本次尚未预授权或扣款。',
  weekly: '每周',
  position: '第 {{number}} 次，共 {{total}} 次',
  showAll: '显示全部 {{sessions}}',
  request: {
    title: '每周预约申请',
    summary: '共 {{sessions}}，至 {{date}}',
    oneAnswer: '回复一次即适用于所有申请的日期。',
    declineMessage: '这将拒绝所有日期。不会向 {{name}} 扣款，各时段将重新开放。',
  },
  cancel: {
    one: '仅取消本次',
    following: '本次及之后各次',
    count: '将取消',
    free: '你无需付款，预授权或已扣款项都会退回。',
    retained: '由于临近开始时间，你仍需支付 {{retained}}，其余无需付款。',
    byProvider: '{{name}} 无需付款，你也不会获得相应收入。',
    charge: '取消费用',
  },
} satisfies Translation<typeof english.default>;
