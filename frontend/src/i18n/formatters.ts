import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { zhCN } from 'date-fns/locale/zh-CN';
import { zhHK } from 'date-fns/locale/zh-HK';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import { ApiError } from '../api/errors';
import type { BookingSummary, Locale, ProviderSummary } from '../api/generated';
import { countLocalDays, type DateInput, getLocalDate, getLocalTime } from '../utils/dates';
import { joinDetails, NO_BREAK_SPACE } from '../utils/text';
import type en from './en';

const DATE_LOCALES = { en: enGB, 'zh-Hant': zhHK, 'zh-Hans': zhCN };
const CARD_BRAND_NAMES: Record<string, string> = {
  visa: 'Visa',
  mastercard: 'Mastercard',
  amex: 'Amex',
  unionpay: 'UnionPay',
};

type DateStyle = keyof typeof en.common.dateFormats;

interface Period {
  start: string;
  end: string;
}

export function formatPrice(amountHkd: number): string {
  const digits = String(Math.abs(amountHkd)).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${amountHkd < 0 ? '−' : ''}HK$${digits}`;
}

/** Every locale uses the 24-hour clock. */
export function formatTime(value: DateInput): string {
  return getLocalTime(value);
}

/** Formats a length of time as m:ss. */
export function formatMinutesAndSeconds(durationSec: number): string {
  const wholeSec = Math.floor(durationSec);
  return `${Math.floor(wholeSec / 60)}:${String(wholeSec % 60).padStart(2, '0')}`;
}

/** Returns the formatters that depend on the language. Dates are always in Hong Kong time. */
export function createFormatters(t: TFunction, locale: Locale) {
  const dateLocale = DATE_LOCALES[locale];

  /** The default style adds the year to a date outside the current year. */
  function formatDate(value: DateInput, style?: DateStyle): string {
    const date = getLocalDate(value);
    const isCurrentYear = date.slice(0, 4) === getLocalDate(Date.now()).slice(0, 4);
    const pattern = t(`common.dateFormats.${style ?? (isCurrentYear ? 'date' : 'dateWithYear')}`);
    return format(parseISO(date), pattern, { locale: dateLocale });
  }

  function formatDateTime(value: DateInput): string {
    return t('common.dateAndTime', { date: formatDate(value), time: formatTime(value) });
  }

  /** Today, Tomorrow, a weekday within the next week, or else the month and day. */
  function formatRelativeDay(value: DateInput): string {
    const dayCount = countLocalDays(Date.now(), value);
    if (dayCount === 0 || dayCount === 1) {
      return t(dayCount === 0 ? 'common.today' : 'common.tomorrow');
    }
    return formatDate(value, dayCount > 0 && dayCount < 7 ? 'weekday' : 'monthDay');
  }

  /** Today, Yesterday, or else the date in style. */
  function formatPastDay(value: DateInput, style?: DateStyle): string {
    const dayCount = countLocalDays(value, Date.now());
    return [t('common.today'), t('common.yesterday')][dayCount] ?? formatDate(value, style);
  }

  function formatTimeRange({ start, end }: Period): string {
    const times = { start: formatTime(start), end: formatTime(end) };
    return t(countLocalDays(start, end) > 0 ? 'common.overnightRange' : 'common.timeRange', times);
  }

  function formatPeriod(period: Period): string {
    return t('common.dateAndTime', {
      date: formatDate(period.start),
      time: formatTimeRange(period),
    });
  }

  function formatDuration(durationMin: number): string {
    return durationMin > 60 && durationMin % 60 === 0
      ? t('common.hours', { count: durationMin / 60 })
      : t('common.minutes', { count: durationMin });
  }

  function formatPeriodDuration({ start, end }: Period): string {
    return formatDuration(differenceInMinutes(end, start));
  }

  /** The distance in its largest unit, such as "21 hours". */
  function formatTimeDistance(from: DateInput, to: DateInput): string {
    return formatDistanceStrict(to, from, { locale: dateLocale, roundingMethod: 'floor' });
  }

  /** brand and last4 are null for a wallet. */
  function formatPaymentMethod(brand: string | null, last4: string | null): string {
    return brand
      ? `${CARD_BRAND_NAMES[brand] ?? brand} ••••${NO_BREAK_SPACE}${last4}`
      : t('payment.wallet');
  }

  /** The first two categories. A teacher's also names their instrument. */
  function formatCategories({ categories, instruments }: ProviderSummary): string {
    const [instrument] = instruments;
    const names = categories
      .slice(0, 2)
      .map((category) =>
        category === 'teacher' && instrument
          ? t(`codes.teacherOf.${instrument}`)
          : t(`codes.category.${category}`),
      );
    return joinDetails(...names);
  }

  function formatLocation({
    locationType,
    provider,
  }: Pick<BookingSummary, 'locationType' | 'provider'>): string {
    return locationType === 'provider'
      ? t(`codes.district.${provider.district}`)
      : t(`codes.locationType.${locationType}`);
  }

  function formatError(error: unknown): string {
    if (!(error instanceof ApiError)) {
      return t('errors.unexpected');
    }
    const key =
      error.code === 'content_blocked'
        ? (`codes.blockReason.${error.context.reason}` as const)
        : (`errors.${error.code}` as const);
    // A newer server can send a code that this version has no text for.
    return t(key, t('errors.unexpected'), { replace: error.context });
  }

  return {
    formatCategories,
    formatDate,
    formatDateTime,
    formatDuration,
    formatError,
    formatLocation,
    formatPastDay,
    formatPaymentMethod,
    formatPeriod,
    formatPeriodDuration,
    formatRelativeDay,
    formatTimeDistance,
    formatTimeRange,
  };
}
