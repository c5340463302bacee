import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { VenueEventResponse } from '../../../api/generated';
import { createIntegerSchema } from '../../../components/form/integerSchema';
import { formatTime } from '../../../i18n/formatters';
import { buildPeriod } from '../../../utils/clockTimes';
import { getLocalDate } from '../../../utils/dates';
import { createRequiredTextSchema } from '../../../utils/validation';

/** The server's limits. */
export const MAX_ENTRY_TYPE_COUNT = 8;
const TICKET_COUNT_RANGE = { min: 1, max: 2000 };
const PRICE_RANGE_HKD = { min: 0, max: 1_000_000 };

export const NO_ROOM_ID = '';
export const EMPTY_ENTRY_TYPE = { savedId: null, name: '', priceHKD: '', quota: '' };

/** Converts the form's values to an EventRequest without its image. */
export function createEventSchema(t: TFunction) {
  const ticketCountSchema = createIntegerSchema(t, TICKET_COUNT_RANGE);

  return z
    .object({
      title: createRequiredTextSchema(t),
      description: z.string(),
      date: createRequiredTextSchema(t),
      timeRange: z.object({ startTime: z.string(), endTime: z.string() }),
      roomId: z.string(),
      capacity: ticketCountSchema,
      entryTypes: z.array(
        z.object({
          // useFieldArray reserves the name `id`.
          savedId: z.string().nullable(),
          name: createRequiredTextSchema(t),
          priceHKD: createIntegerSchema(t, PRICE_RANGE_HKD),
          // A blank quota leaves the capacity as the only limit.
          quota: z
            .string()
            .transform((text) => text.trim() || null)
            .pipe(ticketCountSchema.nullable()),
        }),
      ),
      status: z.enum(['draft', 'published']),
    })
    .transform(({ date, timeRange, roomId, entryTypes, status, ...values }) => ({
      ...values,
      ...buildPeriod(date, timeRange),
      roomId: roomId === NO_ROOM_ID ? null : roomId,
      entryTypes: entryTypes.map(({ savedId, quota, ...entryType }) => ({
        ...entryType,
        id: savedId,
        quota: quota ?? values.capacity,
      })),
      isPublished: status === 'published',
    }));
}

export type EventValues = z.input<ReturnType<typeof createEventSchema>>;

export function getEventDefaults(t: TFunction, event?: VenueEventResponse): EventValues {
  return {
    title: event?.title ?? '',
    description: event?.description ?? '',
    date: event ? getLocalDate(event.start) : '',
    timeRange: event
      ? { startTime: formatTime(event.start), endTime: formatTime(event.end) }
      : { startTime: '20:00', endTime: '22:00' },
    roomId: event?.roomId ?? NO_ROOM_ID,
    capacity: String(event?.capacity ?? ''),
    entryTypes: event?.entryTypes.map(({ id, name, priceHKD, quota }) => ({
      savedId: id,
      name,
      priceHKD: String(priceHKD),
      quota: quota < event.capacity ? String(quota) : '',
    })) ?? [{ ...EMPTY_ENTRY_TYPE, name: t('venueEvents.form.defaultEntryName') }],
    status: event?.status === 'published' ? 'published' : 'draft',
  };
}
