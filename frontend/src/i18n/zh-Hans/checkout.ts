import type * as english from '../en/checkout';
import type { Translation } from '../types';

export const checkoutErrors = {
  hold_expired: '保留时间已到',
  too_many_holds: '你已保留三个时段。请先完成其中一个，或最多等待 10 分钟。',
  self_booking: '不能预约自己。',
  address_required: '请输入服务地址。',
} satisfies Translation<typeof english.checkoutErrors>;

export default {
  title: '确认订单',
  holding: '已为你保留该时段',
  total: '合计',
  address: '服务地址',
  addressHint: '预约确认后才会告知对方。',
  note: '备注（选填）',
  notePlaceholder: '你的水平、曲目或所需设备',
  ifYouCancel: '如需取消',
  refundLevel: {
    full: '全额退款',
    half: '退款 50%',
    none: '不予退款',
  },
  refundDeadline: '{{date}} {{weekday}}',
  refundUntil: '{{time}} 及之前',
  refundAfterwards: '此后',
  policy: '最多可改期两次，须至少提前 24 小时。如 {{name}} 取消，你将获得全额退款。',
  charge: {
    later: '现在预授权 {{price}}，\n将于 <strong>{{time}}</strong> 扣款。',
    renewed:
      '现在预授权 {{price}}，并保存支付方式以便重新预授权，将于 <strong>{{time}}</strong> 扣款。',
    now: '将<strong>立即</strong>扣款 {{price}}。',
    onAcceptance: '现在预授权 {{price}}，<strong>对方接受后</strong>才扣款。',
  },
  confirm: '确认预约 · {{price}}',
  sendRequest: '提交申请 · {{price}}',
  notCharged: '未扣除任何款项。',
  otherTimes: '未扣除任何款项。\n{{date}} 还有其他时段。',
  continueWith: '改约 {{time}}',
  chooseAnotherTime: '选择其他时间',
  holdFailed: '未能保留该时段',
  holdAgain: '重新保留该时段',
  confirmedTitle: '预约已确认',
  confirmedMessage: '{{time}} 见！',
  requestedTitle: '申请已提交',
  requestedMessage: '{{name}} 须在 {{time}} 前回复，接受后才会扣款。',
  viewBooking: '查看预约',
} satisfies Translation<typeof english.default>;
