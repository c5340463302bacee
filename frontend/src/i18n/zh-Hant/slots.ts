import type * as english from '../en/slots';
import type { Translation } from '../types';

export const slotsErrors = {
  slot_taken: '此時段剛被預約',
  slot_not_offered: '此時段已不接受預約',
} satisfies Translation<typeof english.slotsErrors>;

export default {
  fullCalendar: '完整日曆',
  previousWeek: '上星期',
  nextWeek: '下星期',
  dayLabel_other: '{{date}}，{{count}} 個時段',
  fullyBooked: '暫無時段',
  noneOnDate: '{{date}}沒有可預約時段。',
  goToDate: '最早可預約：{{date}}',
} satisfies Translation<typeof english.default>;
