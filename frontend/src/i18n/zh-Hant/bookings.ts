import type * as english from '../en/bookings';
import type { Translation } from '../types';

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
    renew: '重新授權',
    capture: '自動扣款',
  },
  policy: '取消政策',
  reference: '預約編號 {{reference}}',
} satisfies Translation<typeof english.default>;
