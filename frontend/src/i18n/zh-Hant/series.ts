import type * as english from '../en/series';
import type { Translation } from '../types';

export const seriesErrors = {
  series_changed: '其中一個日期已不能預約，未有作出任何預約或扣款。請檢查日期後再試。',
} satisfies Translation<typeof english.seriesErrors>;

export default {
  repeat: '每星期重複',
  repeatHint: '連續 2 至 26 星期預約同一時段',
  length: '為期',
  weeks_other: '{{count}} 星期',
  sessions_other: '{{count}} 節',
  conflict: {
    taken: '已被預約',
    blocked: '不開放',
    too_far_ahead: '尚未開放預約',
  },
  skipped_other: '有 {{count}} 個日期不能預約，我們會略過，並預約其餘日期。',
  firstSession: '第一節',
  total: '{{sessions}}合計',
  confirm: '預約 {{sessions}} · {{price}}',
  sendRequest: '申請 {{sessions}} · {{price}}',
  laterCharges: '我們會保留付款方式，其後每節於 4 日前預先授權，前一日扣款。',
  policy: '以上為第一節的期限。每節各有期限，亦可個別取消。',
  replacementNote: '我們亦會保留此付款方式，用於這個每星期預約的其後各節。',
  title: '每星期預約',
  firstAuthorization: '預先授權',
  notAuthorized: '這一節尚未預先授權或扣款。',
  weekly: '每星期',
  position: '第 {{number}} 節，共 {{total}} 節',
  showAll: '顯示全部 {{sessions}}',
  request: {
    title: '每星期預約申請',
    summary: '共 {{sessions}}，至 {{date}}',
    oneAnswer: '回覆一次即適用於所有申請的日期。',
    declineMessage: '這會拒絕所有日期。{{name}} 不會被扣款，各時段會重新開放。',
  },
  cancel: {
    one: '只取消這一節',
    following: '這一節及其後各節',
    count: '將會取消',
    free: '你毋須付款，任何預先授權或扣款均會退回。',
    retained: '由於臨近開始時間，你仍需支付 {{retained}}，其餘毋須付款。',
    byProvider: '{{name}} 毋須付款，你亦不會有相關收入。',
    charge: '取消費用',
  },
} satisfies Translation<typeof english.default>;
