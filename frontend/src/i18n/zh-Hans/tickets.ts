import type * as english from '../en/tickets';
import type { Translation } from '../types';

export const ticketsErrors = {
  venue_required: '只有场地方可以举办活动。',
  event_not_editable: '活动已结束或状态已变更，本次修改未保存。',
  event_start_out_of_range: '请选择未来 {{maxDayCount}} 天内的开始时间。',
  room_occupied: '该房间在此时段已有预约、已锁定或有其他活动，请更换房间或时间。',
  capacity_below_sold: '已售出或正在支付的门票有 {{takenCount}} 张，人数上限不能低于该数量。',
  quota_below_sold:
    '“{{name}}”有 {{takenCount}} 张已售出或正在支付，不能删除，数量也不能低于该数。',
  event_not_on_sale: '该活动已停止售票。',
  own_event: '不能购买自己活动的门票。',
  not_enough_tickets: '余票不足，未向你扣款。',
  order_expired: '门票保留已超时，如已扣款将全额退回。',
  ticket_not_valid: '该门票已使用、转赠或退款。',
  transfer_closed: '活动开始前 1 小时停止转赠。',
  recipient_not_found: '找不到该用户名，请与朋友核对。',
  self_transfer: '这是你自己的用户名，请输入朋友的用户名。',
} satisfies Translation<typeof english.ticketsErrors>;

export default {} satisfies Translation<typeof english.default>;
