import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BookingScope } from '../../../api/generated';
import AppBar from '../../../components/AppBar';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import SegmentedControl from '../../../components/SegmentedControl';
import { CardListSkeleton } from '../../../components/Skeleton';
import StateView from '../../../components/StateView';
import { spacing } from '../../../constants/theme';
import type { RootScreenProps } from '../../../navigation/types';
import { useProviderBookingsQuery } from '../../../queries/business';
import BookingCard from '../../bookings/BookingCard';

export default function ProviderBookingsScreen({
  navigation,
}: RootScreenProps<'ProviderBookings'>) {
  const { t } = useTranslation();
  const [scope, setScope] = useState<BookingScope>('upcoming');
  const bookingsQuery = useProviderBookingsQuery(scope);
  const options = Object.values(BookingScope).map((value) => ({
    value,
    label: t(`bookings.scope.${value}`),
  }));

  return (
    <Screen>
      <AppBar title={t('dashboard.bookings')} />
      <View style={styles.segments}>
        <SegmentedControl options={options} value={scope} onChange={setScope} />
      </View>
      <PagedList
        key={scope}
        query={bookingsQuery}
        renderItem={(booking) => <BookingCard booking={booking} />}
        skeleton={<CardListSkeleton imageSize={64} />}
        empty={
          <StateView
            icon="calendar-outline"
            title={t(`bookings.empty.${scope}`)}
            message={t('dashboard.noBookingsMessage')}
            action={{
              label: t('dashboard.editHours'),
              onPress: () => navigation.navigate('ProviderCalendar'),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.medium, paddingBottom: spacing.compact },
});
