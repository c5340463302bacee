import type * as english from '../en/offers';
import type { Translation } from '../types';

export const offersErrors = {
  offer_expired: '该报价已过期',
  offer_closed: '该报价已失效',
} satisfies Translation<typeof english.offersErrors>;

export default {
  create: '发起报价',
  send: '发送报价',
  sent: '报价已发送',
  intro: '{{name}} 接受并支付后即确认预约。在此之前，其他人仍可预约该时段。',
  subject: {
    musician: '服务',
    venue: '房间',
  },
  emptyTitle: '暂时无法报价',
  emptyMessage: {
    musician: '报价需对应你的一项服务，请先添加或启用服务。',
    venue: '报价需对应你的一个房间，请先添加或启用房间。',
  },
  emptyAction: {
    musician: '管理服务',
    venue: '管理房间',
  },
  date: '日期',
  time: '时间',
  timeHint: '共 {{duration}}，可安排在营业时间之外。',
  timeOutOfRange: '请选择从现在起 {{dayCount}} 天内的时间。',
  timeTaken: '该时间与你日历中的预约或暂停时段冲突。',
  price: '总价（HK$）',
  validity: '有效期',
  validityHint: '最晚在开始时间失效。',
  days_other: '{{count}} 天',
  text: '报价说明（选填）',
  textPlaceholder: '演出时长、曲目、设备、交通…',
  expiresAt: '有效期至 {{time}}',
  accept: '接受',
  decline: '拒绝',
  withdraw: '撤回',
  sendAgain: '重新报价',
  keep: '保留',
  offlineReason: '恢复网络后才能处理该报价。',
  confirm: {
    decline: {
      title: '拒绝该报价？',
      message: '拒绝后无法再接受，但你可以请对方重新报价。',
      action: '拒绝报价',
    },
    withdraw: {
      title: '撤回该报价？',
      message: '即使客户正在支付，也无法再按该报价预约。',
      action: '撤回报价',
    },
  },
  status: {
    open: '待回复',
    accepted: '已接受',
    declined: '已拒绝',
    withdrawn: '已撤回',
    expired: '已过期',
    unavailable: '暂不可用',
    undelivered: '未送达',
  },
  lostMessage: '未向你收取任何费用，可在聊天中请对方重新报价。',
  backToChat: '返回聊天',
  policy:
    '经 {{name}} 同意后可按此价格改期最多两次，需提前 24 小时提出。如对方取消，你将获得全额退款。',
} satisfies Translation<typeof english.default>;
