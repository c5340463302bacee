import type * as english from '../en/prices';
import type { Translation } from '../types';

export default {
  title: '繁忙時段收費',
  link: '收費',
  ruleCount_other: '另設 {{count}} 項時段收費',
  hourly: '每小時收費',
  standard: '標準收費',
  otherTimes: '其他時段',
  explanation:
    '你可為個別時段設定較高或較低的收費。時段重疊時，先以公眾假期為準，其次以較下方的為準。現有預約的收費不變。',
  days: '適用日子',
  daysRequired: '請最少選擇一日。',
  publicHolidays: '公眾假期',
  add: '新增時段收費',
  remove: '移除此收費',
} satisfies Translation<typeof english.default>;
