import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { VenueEventResponse } from '../../../api/generated';
import { createIntegerSchema } from '../../../components/form/integerSchema';
import { formatTime } from '../../../i18n/formatters';
import { getLocalDate } from '../../../utils/dates';
import { createRequiredTextSchema } from '../../../utils/validation';

/** The server's limits. */
export const MAX_ENTRY_TYPE_COUNT = 8;
const TICKET_COUNT_RANGE = { min: 1, max: 2000 };
const PRICE_RANGE_HKD = { min: 0, max: 1_000_000 };

export const NO_ROOM_ID = '';
export const EMPTY_ENTRY_TYPE = { savedId: null, name: '', priceHKD: '', quota: '' };

export function createEventSchema(t: TFunction) {
  return z.object({
    title: createRequiredTextSchema(t),
    description: z.string(),
    date: createRequiredTextSchema(t),
    timeRange: z.object({ startTime: z.string(), endTime: z.string() }),
    roomId: z.string(),
    capacity: createIntegerSchema(t, TICKET_COUNT_RANGE),
    entryTypes: z.array(
      z.object({
        // useFieldArray reserves the name `id`.
        savedId: z.string().nullable(),
        name: createRequiredTextSchema(t),
        priceHKD: createIntegerSchema(t, PRICE_RANGE_HKD),
        quota: createIntegerSchema(t, TICKET_COUNT_RANGE),
      }),
    ),
    status: z.enum(['draft', 'published']),
  });
}

export type EventValues = z.input<ReturnType<typeof createEventSchema>>;
export type ParsedEventValues = z.output<ReturnType<typeof createEventSchema>>;

export function getEventDefaults(event: VenueEventResponse | undefined): EventValues {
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
      quota: String(quota),
    })) ?? [EMPTY_ENTRY_TYPE],
    status: event?.status === 'published' ? 'published' : 'draft',
  };
}
