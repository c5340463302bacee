import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BookingScope, BookingSummary } from '../../api/generated';
import AppText from '../../components/AppText';
import PagedList from '../../components/PagedList';
import { CardListSkeleton } from '../../components/Skeleton';
import StateView from '../../components/StateView';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../i18n/useFormatters';
import { bookingKeys, useBookingsQuery } from '../../queries/bookings';
import { useRefetchOnFocus } from '../../queries/refetchOnFocus';
import BookingCard from './BookingCard';
import ClientBookingsLink from './ClientBookingsLink';

export default function BookingList({ scope }: { scope: BookingScope }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const bookingsQuery = useBookingsQuery(scope);
  useRefetchOnFocus(bookingKeys.lists);
  // The next booking is featured above the month sections.
  const firstSectionIndex = scope === 'upcoming' ? 1 : 0;

  function renderBooking(
    booking: BookingSummary,
    previousBooking: BookingSummary | undefined,
    index: number,
  ) {
    const month = formatDate(booking.start, 'monthAndYear');
    const isNewMonth =
      previousBooking && month !== formatDate(previousBooking.start, 'monthAndYear');
    return (
      <>
        {(index === firstSectionIndex || isNewMonth) && (
          <AppText role="heading" variant="heading" style={styles.month}>
            {month}
          </AppText>
        )}
        <BookingCard booking={booking} isFeatured={index < firstSectionIndex} />
      </>
    );
  }

  return (
    <PagedList
      query={bookingsQuery}
      header={<ClientBookingsLink />}
      renderItem={renderBooking}
      skeleton={<CardListSkeleton imageSize={64} />}
      empty={
        <StateView
          icon="calendar-outline"
          title={t(`bookings.empty.${scope}`)}
          message={t('bookings.emptyMessage')}
          action={{
            label: t('bookings.emptyAction'),
            onPress: () => navigation.navigate('Home', { screen: 'Discover' }),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  month: { paddingVertical: spacing.small },
});
