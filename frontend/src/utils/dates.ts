import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

/** Hong Kong has no daylight saving, and a fixed offset needs no time zone data. */
const HONG_KONG_OFFSET = '+08:00';

/** An ISO timestamp, a `yyyy-MM-dd` date in Hong Kong, or epoch milliseconds. */
export type DateInput = string | number;

/** A date without a time parses as midnight UTC, which falls on the same date in Hong Kong. */
export function toHongKongTime(value: DateInput): TZDate {
  return new TZDate(new Date(value), HONG_KONG_OFFSET);
}

/** Returns the `yyyy-MM-dd` date in Hong Kong, whatever the phone's time zone. */
export function getLocalDate(value: DateInput): string {
  return lightFormat(toHongKongTime(value), 'yyyy-MM-dd');
}

export function addLocalDays(date: string, dayCount: number): string {
  return getLocalDate(addDays(toHongKongTime(date), dayCount).getTime());
}

export function countLocalDays(from: DateInput, to: DateInput): number {
  return differenceInCalendarDays(toHongKongTime(to), toHongKongTime(from));
}
