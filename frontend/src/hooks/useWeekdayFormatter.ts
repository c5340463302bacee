import { useFormatters } from '../i18n/useFormatters';
import { addLocalDays } from '../utils/dates';

/** Weekdays in display order, Monday first. 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

const ANY_SUNDAY = '2027-01-03';

export function useWeekdayFormatter() {
  const { formatDate } = useFormatters();

  return (weekday: number, style: 'weekday' | 'fullWeekday' = 'fullWeekday') =>
    formatDate(addLocalDays(ANY_SUNDAY, weekday), style);
}
