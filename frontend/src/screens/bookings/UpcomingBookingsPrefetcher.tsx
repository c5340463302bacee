import { usePrefetchUpcomingBookings } from '../../queries/bookings';

/** A component of its own, so that a refetch renders no screen again. */
export default function UpcomingBookingsPrefetcher() {
  usePrefetchUpcomingBookings();
  return null;
}
