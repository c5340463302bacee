import type * as english from '../en/checkout';
import type { Translation } from '../types';

export const checkoutErrors = {
  hold_expired: '保留時間已過',
  too_many_holds: '你已保留三個時段。請先完成其中一個，或等候最多 10 分鐘。',
  self_booking: '不可預約自己。',
  address_required: '請輸入服務地址。',
} satisfies Translation<typeof english.checkoutErrors>;

export default {
  title: '確認及付款',
  holding: '已為你保留此時段',
  total: '總額',
  address: '服務地址',
  addressHint: '預約確認後才會告知對方。',
  note: '備註（選填）',
  notePlaceholder: '你的程度、歌曲或所需器材',
  ifYouCancel: '如要取消',
  refundLevel: {
    full: '全額退款',
    half: '退款 50%',
    none: '不設退款',
  },
  refundDeadline: '{{date}} {{weekday}}',
  refundUntil: '{{time}} 或之前',
  refundAfterwards: '其後',
  policy: '最多可改期兩次，須於 24 小時前提出。如 {{name}} 取消，你可獲全額退款。',
  charge: {
    later: '現在預先授權 {{price}}，\n並於 <strong>{{time}}</strong> 扣款。',
    renewed:
      '現在預先授權 {{price}}，並保存付款方式以便重新授權，於 <strong>{{time}}</strong> 扣款。',
    now: '將<strong>即時</strong>扣款 {{price}}。',
    onAcceptance: '現在預先授權 {{price}}，<strong>對方接受後</strong>才扣款。',
  },
  confirm: '確認預約 · {{price}}',
  sendRequest: '提交申請 · {{price}}',
  notCharged: '沒有扣除任何款項。',
  otherTimes: '沒有扣除任何款項。\n{{date}}尚有其他時段。',
  continueWith: '改選 {{time}}',
  chooseAnotherTime: '選擇其他時間',
  holdFailed: '未能保留此時段',
  holdAgain: '再次保留此時段',
  confirmedTitle: '預約已確認',
  confirmedMessage: '{{time}} 見！',
  requestedTitle: '申請已提交',
  requestedMessage: '{{name}} 須於 {{time}} 前回覆，接受後才會收費。',
  viewBooking: '查看預約',
} satisfies Translation<typeof english.default>;
