import type * as english from '../en/tickets';
import type { Translation } from '../types';

export const ticketsErrors = {
  venue_required: '只有场地方可以举办活动。',
  event_not_editable: '活动已结束或状态已变更，本次修改未保存。',
  event_start_out_of_range: '请选择未来 {{maxDayCount}} 天内的开始时间。',
  room_occupied: '该房间在此时段已有预约、暂停时段或其他活动，请更换房间或时间。',
  capacity_below_sold: '已售出或正在支付的门票有 {{takenCount}} 张，人数上限不能低于该数量。',
  quota_below_sold:
    '“{{name}}”有 {{takenCount}} 张已售出或正在支付，不能删除，数量也不能低于该数。',
  event_not_on_sale: '该活动已停止售票。',
  own_event: '不能购买自己活动的门票。',
  not_enough_tickets: '余票不足，未向你扣款。',
  order_expired: '门票保留已超时，如已扣款将全额退回。',
  refund_exceeds_earnings: '该订单的款项已结算给你。待你的新收入足以抵扣后，即可退款。',
  ticket_not_valid: '该门票已使用、转赠或退款。',
  transfer_closed: '活动开始前 1 小时停止转赠。',
  recipient_not_found: '找不到该用户名，请与朋友核对。',
  self_transfer: '这是你自己的用户名，请输入朋友的用户名。',
} satisfies Translation<typeof english.ticketsErrors>;

export default {
  title: '门票',
  ticket: '门票',
  ticketNumber: '门票 {{number}}',
  count_other: '{{count}} 张门票',
  segment: {
    mine: '我的门票',
    whatsOn: '近期演出',
  },
  upcoming: '待使用',
  history: '历史记录',
  emptyTitle: '还没有门票',
  emptyMessage: '你购买或收到的门票会保存在这里，离线也能打开。',
  emptyAction: '看看近期演出',
  starts: '开始',
  entry: '票档',
  holder: '持票人',
  qrCode: '入场二维码',
  state: {
    valid: '有效',
    used: '已使用',
    transferred: '已转赠',
    refunded: '已退款',
    cancelled: '已取消',
    expired: '已过期',
  },
  stateMessage: {
    used: '已于 {{time}} 入场。',
    transferred: '门票已转赠给 {{name}}，原二维码已失效。',
    refunded: '场地方已取消该订单，已付款项将退还购票人。',
    cancelled: '活动已取消，已付款项将退还购票人。',
  },
  transfer: {
    title: '转赠门票',
    offline: '联网后才能转赠',
    note: '<strong>去不了？</strong>在{{date}} {{time}} 前，可凭用户名把门票转赠给朋友。对方会收到新的二维码，此二维码随即失效。',
    closedNote: '<strong>已停止转赠。</strong>活动开始前 1 小时停止转赠，入场时请出示此二维码。',
    handle: '朋友的用户名',
    handleHint: '对方可在“我的”页面顶部查看。',
    continue: '继续',
    warning: '你的二维码将立即失效，转赠后无法撤回。',
    confirm: '确认转赠',
    done: '门票已转赠给 {{name}}',
  },
} satisfies Translation<typeof english.default>;
