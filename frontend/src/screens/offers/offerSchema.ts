import { addDays } from 'date-fns/addDays';
import { isWithinInterval } from 'date-fns/isWithinInterval';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { OfferResponse } from '../../api/generated';
import { createIntegerSchema } from '../../components/form/integerSchema';
import { formatTime } from '../../i18n/formatters';
import { buildPeriod, calculateDurationMin } from '../../utils/clockTimes';
import { addLocalDays, getLocalDate } from '../../utils/dates';
import { PRICE_RANGE_HKD } from '../provider/offerings/offeringSchema';

const MAX_LEAD_DAYS = 540;

/** An earlier offer, whose terms and text fill the form. */
export interface PreviousOffer extends Pick<OfferResponse, 'start' | 'end' | 'priceHKD'> {
  offering: { id: string };
  text: string | null;
}

export function getOfferDefaults(offerings: { id: string }[], previousOffer?: PreviousOffer) {
  const offering = offerings.find(({ id }) => id === previousOffer?.offering.id) ?? offerings[0];
  const tomorrow = addLocalDays(getLocalDate(Date.now()), 1);
  const hasFutureStart = previousOffer && Date.parse(previousOffer.start) > Date.now();

  return {
    offeringId: offering?.id ?? '',
    date: hasFutureStart ? getLocalDate(previousOffer.start) : tomorrow,
    timeRange: previousOffer
      ? { startTime: formatTime(previousOffer.start), endTime: formatTime(previousOffer.end) }
      : { startTime: '19:00', endTime: '21:00' },
    priceHKD: String(previousOffer?.priceHKD ?? ''),
    validityHours: 72,
    text: previousOffer?.text ?? '',
  };
}

/** Converts the form's values to the terms and text of a SendOfferRequest. */
export function createOfferSchema(t: TFunction) {
  return z
    .object({
      offeringId: z.string(),
      date: z.string(),
      timeRange: z.object({ startTime: z.string(), endTime: z.string() }),
      priceHKD: createIntegerSchema(t, PRICE_RANGE_HKD),
      validityHours: z.number(),
      text: z.string().trim(),
    })
    .refine(
      ({ date, timeRange }) =>
        isWithinInterval(buildPeriod(date, timeRange).start, {
          start: Date.now(),
          end: addDays(Date.now(), MAX_LEAD_DAYS),
        }),
      { path: ['date'], message: t('offers.timeOutOfRange', { dayCount: MAX_LEAD_DAYS }) },
    )
    .transform(({ date, timeRange, text, ...terms }) => ({
      ...terms,
      start: buildPeriod(date, timeRange).start,
      durationMin: calculateDurationMin(timeRange),
      text: text || null,
    }));
}

export type OfferContent = z.output<ReturnType<typeof createOfferSchema>>;
