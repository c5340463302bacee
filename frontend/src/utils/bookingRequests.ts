import type { BookingSummary } from '../api/generated';

/** Returns what the provider is asked to accept. */
export function getRequestKind(booking: BookingSummary) {
  if (booking.isRefundRequested) {
    return 'refund';
  }
  if (booking.pendingReschedule) {
    return 'reschedule';
  }
  return booking.seriesId ? 'series' : 'booking';
}
