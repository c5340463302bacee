import type { ReactNode } from 'react';

import type { BookingResponse } from '../../api/generated';
import AppBar from '../../components/AppBar';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { BlocksSkeleton } from '../../components/Skeleton';
import { useBookingQuery } from '../../queries/bookings';

interface BookingScreenLayoutProps {
  bookingId: string;
  title: string;
  skeletonHeights: number[];
  children: (booking: BookingResponse, refetchBooking: () => Promise<unknown>) => ReactNode;
}

/** A screen about one booking, with its loading, error and offline states. */
export default function BookingScreenLayout({
  bookingId,
  title,
  skeletonHeights,
  children,
}: BookingScreenLayoutProps) {
  const bookingQuery = useBookingQuery(bookingId);

  return (
    <Screen>
      <AppBar title={title} />
      <QueryView query={bookingQuery} skeleton={<BlocksSkeleton heights={skeletonHeights} />}>
        {(booking) => children(booking, bookingQuery.refetch)}
      </QueryView>
    </Screen>
  );
}
