import type { TFunction } from 'i18next';

import type { BookingResponse } from '../../api/generated';
import { formatPrice } from '../../i18n/formatters';

export type BookingOutcome = Pick<
  BookingResponse,
  'lastEvent' | 'isProviderView' | 'refundHKD' | 'totalHKD'
> & { client: { displayName: string }; provider: { name: string } };

/** Says why a booking was declined, cancelled or refunded, and what happened to its money. */
export function describeOutcome(t: TFunction, booking: BookingOutcome): string | undefined {
  const event = booking.lastEvent;
  if (!event || event === 'accepted' || event === 'completed' || event === 'reopened') {
    return undefined;
  }
  const isOwnCancellation =
    event === (booking.isProviderView ? 'cancelled_by_provider' : 'cancelled_by_client');
  return t('bookings.outcome.summary', {
    event: t(`bookings.outcome.event.${isOwnCancellation ? 'cancelled_by_viewer' : event}`, {
      client: booking.client.displayName,
      provider: booking.provider.name,
    }),
    settlement: t(`bookings.outcome.settlement.${getSettlement(booking)}`, {
      refund: formatPrice(booking.refundHKD),
    }),
  });
}

function getSettlement({ lastEvent, refundHKD, totalHKD }: BookingOutcome) {
  if (totalHKD > 0) {
    return refundHKD > 0 ? 'partialRefund' : 'noRefund';
  }
  const wasNeverDue =
    lastEvent === 'declined' || lastEvent === 'expired' || lastEvent === 'cancelled_unpaid';
  return wasNeverDue || refundHKD === 0 ? 'noCharge' : 'fullRefund';
}
