import type * as english from '../en/bookings';
import type { Translation } from '../types';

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
    renew: '重新预授权',
    capture: '自动扣款',
  },
  policy: '取消规则',
  reference: '预约编号 {{reference}}',
} satisfies Translation<typeof english.default>;
