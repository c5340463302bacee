import type * as english from '../en/offers';
import type { Translation } from '../types';

export const offersErrors = {
  offer_expired: '此報價已過期',
  offer_closed: '此報價已失效',
} satisfies Translation<typeof english.offersErrors>;

export default {
  create: '發出報價',
  send: '傳送報價',
  sent: '已傳送報價',
  intro: '{{name}} 接受並付款後即確認預約。在此之前，其他人仍可預約該時段。',
  subject: {
    musician: '服務',
    venue: '房間',
  },
  emptyTitle: '暫時未能報價',
  emptyMessage: {
    musician: '報價須對應你的一項服務，請先新增或啟用服務。',
    venue: '報價須對應你的一個房間，請先新增或啟用房間。',
  },
  emptyAction: {
    musician: '管理服務',
    venue: '管理房間',
  },
  date: '日期',
  time: '時間',
  timeHint: '共 {{duration}}，可安排在開放時間以外。',
  timeOutOfRange: '請選擇由現在起 {{dayCount}} 日內的時間。',
  timeTaken: '此時間與你日曆上的預約或暫停時段重疊。',
  price: '總價（HK$）',
  validity: '有效期',
  validityHint: '最遲於開始時間失效。',
  days_other: '{{count}} 日',
  text: '報價內容（選填）',
  textPlaceholder: '演出節數、曲目、器材、交通…',
  expiresAt: '有效至 {{time}}',
  accept: '接受',
  decline: '拒絕',
  withdraw: '撤回',
  sendAgain: '重新報價',
  keep: '保留',
  offlineReason: '重新連線後才可處理此報價。',
  confirm: {
    decline: {
      title: '拒絕此報價？',
      message: '拒絕後不能再接受，但你可以請對方重新報價。',
      action: '拒絕報價',
    },
    withdraw: {
      title: '撤回此報價？',
      message: '即使客人正在付款，也不能再以此報價預約。',
      action: '撤回報價',
    },
  },
  status: {
    open: '待回覆',
    accepted: '已接受',
    declined: '已拒絕',
    withdrawn: '已撤回',
    expired: '已過期',
    unavailable: '暫時無效',
    undelivered: '未送達',
  },
  lostMessage: '我們未有收取任何費用，你可在對話中請對方重新報價。',
  backToChat: '返回對話',
  policy:
    '經 {{name}} 同意後可按此價錢改期最多兩次，須於 24 小時前提出。如對方取消，你可獲全額退款。',
} satisfies Translation<typeof english.default>;
