import { useFormatters } from '../i18n/useFormatters';
import { addLocalDays } from '../utils/dates';

const ANY_SUNDAY = '2027-01-03';

export function useWeekdayFormatter() {
  const { formatDate } = useFormatters();

  return (weekday: number, style: 'weekday' | 'fullWeekday' = 'fullWeekday') =>
    formatDate(addLocalDays(ANY_SUNDAY, weekday), style);
}
