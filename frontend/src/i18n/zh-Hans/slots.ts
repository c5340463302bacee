import type * as english from '../en/slots';
import type { Translation } from '../types';

export const slotsErrors = {
  slot_taken: '该时段刚被预约',
  slot_not_offered: '该时段已不可预约',
} satisfies Translation<typeof english.slotsErrors>;

export default {
  fullCalendar: '完整日历',
  previousWeek: '上一周',
  nextWeek: '下一周',
  dayLabel_other: '{{date}}，{{count}} 个时段',
  fullyBooked: '暂无时段',
  noneOnDate: '{{date}} 没有可约时段。',
  goToDate: '最早可约：{{date}}',
} satisfies Translation<typeof english.default>;
