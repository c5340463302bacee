import type * as english from '../en/prices';
import type { Translation } from '../types';

export default {
  title: '高峰时段价格',
  link: '价格',
  ruleCount_other: '另有 {{count}} 个时段价格',
  hourly: '每小时价格',
  standard: '标准价格',
  otherTimes: '其他时段',
  explanation:
    '你可以为特定时段设置更高或更低的价格。时段重叠时，公众假期优先，其次以靠下的为准。已有预约的价格不变。',
  days: '适用日',
  daysRequired: '请至少选择一天。',
  publicHolidays: '公众假期',
  add: '添加时段价格',
  remove: '删除该价格',
} satisfies Translation<typeof english.default>;
