import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

/**
 * Hong Kong has no daylight saving, so arithmetic replaces a time zone library. Those call
 * Intl.DateTimeFormat several times for each date, which on Hermes is a slow call into the system.
 */
const HONG_KONG_OFFSET_MS = 8 * millisecondsInHour;

/**
 * An ISO timestamp, a `yyyy-MM-dd` date in Hong Kong, or epoch milliseconds. A date without a time
 * parses as midnight UTC, which falls on the same date in Hong Kong.
 */
export type DateInput = string | number;

/** Returns the `yyyy-MM-dd` date in Hong Kong, whatever the phone's time zone. */
export function getLocalDate(value: DateInput): string {
  return shiftToHongKong(value).toISOString().slice(0, 10);
}

/** Returns the `HH:mm` time in Hong Kong. */
export function getLocalTime(value: DateInput): string {
  return shiftToHongKong(value).toISOString().slice(11, 16);
}

/** Returns the weekday in Hong Kong. 0 is Sunday. */
export function getLocalWeekday(value: DateInput): number {
  return shiftToHongKong(value).getUTCDay();
}

export function addLocalDays(date: string, dayCount: number): string {
  return getLocalDate(Date.parse(date) + dayCount * millisecondsInDay);
}

export function countLocalDays(from: DateInput, to: DateInput): number {
  return (Date.parse(getLocalDate(to)) - Date.parse(getLocalDate(from))) / millisecondsInDay;
}

/** Returns a Date whose UTC fields are the date and time of value in Hong Kong. */
function shiftToHongKong(value: DateInput): Date {
  return new Date(new Date(value).getTime() + HONG_KONG_OFFSET_MS);
}
