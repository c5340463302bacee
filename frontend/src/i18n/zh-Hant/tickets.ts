import type * as english from '../en/tickets';
import type { Translation } from '../types';

export const ticketsErrors = {
  venue_required: '只有場地可以舉辦活動。',
  event_not_editable: '活動已結束或狀態已改變，未能儲存這項更改。',
  event_start_out_of_range: '請選擇未來 {{maxDayCount}} 日內的開始時間。',
  room_occupied: '此房間在該時段已有預約、暫停時段或其他活動，請選擇其他房間或時間。',
  capacity_below_sold: '已售出或正在付款的門票有 {{takenCount}} 張，人數上限不可少於此數。',
  quota_below_sold:
    '「{{name}}」有 {{takenCount}} 張已售出或正在付款，不可移除，名額亦不可少於此數。',
  event_not_on_sale: '此活動已停止售票。',
  own_event: '不可購買自己活動的門票。',
  not_enough_tickets: '餘下門票不足，我們未有扣款。',
  order_expired: '門票保留時間已過，如已扣款將全額退回。',
  refund_exceeds_earnings: '這張訂單的款項已發放給你。待你的新收入足以抵銷後，便可退款。',
  ticket_not_valid: '此門票已使用、轉讓或退款。',
  transfer_closed: '活動開始前 1 小時截止轉讓。',
  recipient_not_found: '找不到此用戶名稱，請向朋友確認。',
  self_transfer: '這是你自己的用戶名稱，請輸入朋友的用戶名稱。',
} satisfies Translation<typeof english.ticketsErrors>;

export default {
  title: '門票',
  ticket: '門票',
  ticketNumber: '門票 {{number}}',
  count_other: '{{count}} 張門票',
  segment: {
    mine: '我的門票',
    whatsOn: '最新活動',
  },
  upcoming: '可使用',
  history: '過往記錄',
  emptyTitle: '暫時未有門票',
  emptyMessage: '你購買或收到的門票會存放在這裏，離線也能開啟。',
  emptyAction: '查看最新活動',
  starts: '開始',
  entry: '票種',
  holder: '持票人',
  qrCode: '入場二維碼',
  state: {
    valid: '有效',
    used: '已使用',
    transferred: '已轉讓',
    refunded: '已退款',
    cancelled: '已取消',
    expired: '已過期',
  },
  stateMessage: {
    used: '已於 {{time}} 入場。',
    transferred: '門票已轉讓給 {{name}}，原有二維碼已失效。',
    refunded: '場地已取消此訂單，已付款項會退回購票人。',
    cancelled: '活動已取消，已付款項會退回購票人。',
  },
  transfer: {
    title: '轉讓門票',
    offline: '連線後方可轉讓',
    note: '<strong>未能出席？</strong>你可於{{date}} {{time}} 或之前，憑用戶名稱把門票轉讓給朋友。對方會收到新的二維碼，此二維碼隨即失效。',
    closedNote: '<strong>已截止轉讓。</strong>轉讓於活動開始前 1 小時截止，入場時請出示此二維碼。',
    handle: '朋友的用戶名稱',
    handleHint: '對方可在「我的」分頁頂部找到。',
    continue: '繼續',
    warning: '你的二維碼會即時失效，轉讓後不能撤回。',
    confirm: '確認轉讓',
    done: '門票已轉讓給 {{name}}',
  },
} satisfies Translation<typeof english.default>;
