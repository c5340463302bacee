import type { TFunction } from 'i18next';

import type { ScheduleResponse } from '../../../api/generated';
import { BOOKING_STATUS_APPEARANCES } from '../../../components/BookingStatusTag';
import type { IconName } from '../../../components/Icon';
import type { Tone } from '../../../constants/theme';

export interface ScheduleEntry {
  id: string;
  kind: 'booking' | 'timeBlock' | 'event';
  resourceId: string;
  start: string;
  end: string;
  title: string;
  subtitle: string;
  /** What tone and icon mean, for screen readers. */
  statusLabel: string;
  tone: Tone;
  icon: IconName;
}

const BLOCK_APPEARANCES = {
  timeBlock: { tone: 'accent', icon: 'lock-closed' },
  event: { tone: 'info', icon: 'ticket' },
} as const;

/** Returns the bookings, time blocks and events in one form, ordered by start. */
export function listScheduleEntries(schedule: ScheduleResponse, t: TFunction): ScheduleEntry[] {
  const bookingEntries = schedule.bookings.map((booking): ScheduleEntry => ({
    id: booking.id,
    kind: 'booking',
    resourceId: booking.roomId ?? booking.provider.id,
    start: booking.start,
    end: booking.end,
    title: booking.client.displayName,
    subtitle: booking.title,
    statusLabel: t(`bookings.status.${booking.status}`),
    ...BOOKING_STATUS_APPEARANCES[booking.status],
  }));
  const blockEntries = schedule.blocks.map((block): ScheduleEntry => {
    const kind = block.kind === 'event' ? 'event' : 'timeBlock';
    const statusLabel = t(kind === 'event' ? 'calendar.event' : 'calendar.blocked');
    const resource = schedule.resources.find(({ id }) => id === block.resourceId);
    return {
      ...block,
      kind,
      title: block.note || statusLabel,
      subtitle: resource && schedule.resources.length > 1 ? resource.name : '',
      statusLabel,
      ...BLOCK_APPEARANCES[kind],
    };
  });
  return [...bookingEntries, ...blockEntries].sort(
    (first, second) => Date.parse(first.start) - Date.parse(second.start),
  );
}
