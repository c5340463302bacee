import type * as english from '../en/bookings';
import type { Translation } from '../types';

export const bookingsErrors = {
  booking_action_not_allowed: '预约状态已变化，无法再进行此操作。',
  refund_changed: '退款金额已变化，预约尚未取消。请确认新金额。',
  reschedule_price_changed: '价格已变化，预约尚未改期。请确认新价格。',
  booking_payment_method_required: '请为新时段选择支付方式。',
  problem_already_decided: '该问题反馈已处理。',
  already_reviewed: '你已评价过该预约。',
} satisfies Translation<typeof english.bookingsErrors>;

export default {
  scope: {
    upcoming: '待开始',
    past: '历史',
  },
  status: {
    requested: '待确认',
    confirmed: '已确认',
    declined: '已拒绝',
    cancelled: '已取消',
    completed: '已完成',
    refunded: '已退款',
  },
  empty: {
    upcoming: '暂无预约',
    past: '暂无历史预约',
  },
  emptyMessage: '你预约的课程、服务和房间会显示在这里。',
  emptyAction: '查找音乐人或场地',
  awaitingReply: '{{name}} 还有 {{duration}}可回复，尚未扣款。',
  detailTitle: '预约详情',
  startsIn: '{{duration}}后开始',
  address: '地址',
  access: '入场指引',
  accessFrom: '将于 {{time}} 起显示',
  note: '备注',
  payment: '支付',
  step: {
    authorize: '已预授权',
    capture: '已扣款',
    release: '已撤销预授权',
    refund: '已退回款项',
  },
  policy: '取消规则',
  reference: '预约编号 {{reference}}',
} satisfies Translation<typeof english.default>;
