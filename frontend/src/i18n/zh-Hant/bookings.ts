import type * as english from '../en/bookings';
import type { Translation } from '../types';

export const bookingsErrors = {
  booking_action_not_allowed: '預約狀態已更新，無法再進行此操作。',
  refund_changed: '退款金額已變更，預約尚未取消。請確認新金額。',
  reschedule_price_changed: '價錢已變更，預約尚未改期。請確認新價錢。',
  booking_payment_method_required: '請為新時段選擇付款方式。',
  problem_already_decided: '此問題回報已有結果。',
  already_reviewed: '你已評價此預約。',
} satisfies Translation<typeof english.bookingsErrors>;

export default {
  scope: {
    upcoming: '即將開始',
    past: '過往',
  },
  status: {
    requested: '待確認',
    confirmed: '已確認',
    declined: '已拒絕',
    cancelled: '已取消',
    completed: '已完成',
    refunded: '已退款',
  },
  empty: {
    upcoming: '暫時未有預約',
    past: '未有過往預約',
  },
  emptyMessage: '你預約的課堂、服務及房間會在此顯示。',
  emptyAction: '尋找音樂人或場地',
  awaitingReply: '{{name}} 尚餘 {{duration}}回覆，暫未扣款。',
  detailTitle: '預約詳情',
  startsIn: '{{duration}}後開始',
  address: '地址',
  access: '進場指示',
  accessFrom: '將於 {{time}} 起顯示',
  note: '備註',
  payment: '付款',
  step: {
    authorize: '已預先授權',
    capture: '已扣款',
    release: '已解除授權',
    refund: '已退回款項',
  },
  policy: '取消政策',
  reference: '預約編號 {{reference}}',
} satisfies Translation<typeof english.default>;
