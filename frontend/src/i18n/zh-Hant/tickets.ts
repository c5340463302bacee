import type * as english from '../en/tickets';
import type { Translation } from '../types';

export const ticketsErrors = {
  venue_required: '只有場地可以舉辦活動。',
  event_not_editable: '活動已結束或狀態已改變，未能儲存這項更改。',
  event_start_out_of_range: '請選擇未來 {{maxDayCount}} 日內的開始時間。',
  room_occupied: '此房間在該時段已有預約、封鎖時段或其他活動，請選擇其他房間或時間。',
  capacity_below_sold: '已售出或正在付款的門票有 {{takenCount}} 張，人數上限不可少於此數。',
  quota_below_sold:
    '「{{name}}」有 {{takenCount}} 張已售出或正在付款，不可移除，名額亦不可少於此數。',
  event_not_on_sale: '此活動已停止售票。',
  own_event: '不可購買自己活動的門票。',
  not_enough_tickets: '餘下門票不足，你未被扣款。',
  order_expired: '門票保留時間已過，如已扣款將全數退回。',
  ticket_not_valid: '此門票已使用、轉讓或退款。',
  transfer_closed: '活動開始前 1 小時截止轉讓。',
  recipient_not_found: '找不到此用戶名稱，請向朋友確認。',
  self_transfer: '這是你自己的用戶名稱，請輸入朋友的用戶名稱。',
} satisfies Translation<typeof english.ticketsErrors>;

export default {} satisfies Translation<typeof english.default>;
