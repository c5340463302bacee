import { useTranslation } from 'react-i18next';

import type { PriceRule } from '../api/generated';
import { useWeekdayFormatter, WEEKDAYS } from './useWeekdayFormatter';

/** Stands beside the weekdays 0 to 6 in a list of a price rule's days. */
export const PUBLIC_HOLIDAY = 7;
export const PRICE_DAYS = [...WEEKDAYS, PUBLIC_HOLIDAY];

export function listRuleDays(rule: PriceRule): number[] {
  return PRICE_DAYS.filter((day) =>
    day === PUBLIC_HOLIDAY ? rule.onPublicHolidays : rule.weekdays.includes(day),
  );
}

export function usePriceDayFormatter(): (day: number) => string {
  const { t } = useTranslation();
  const formatWeekday = useWeekdayFormatter();

  return (day) =>
    day === PUBLIC_HOLIDAY ? t('prices.publicHolidays') : formatWeekday(day, 'weekday');
}
