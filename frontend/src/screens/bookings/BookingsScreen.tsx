import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BookingScope } from '../../api/generated';
import HomeAppBar from '../../components/HomeAppBar';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { spacing } from '../../constants/theme';
import TicketList from '../tickets/TicketList';
import BookingList from './BookingList';

const SEGMENTS = [...Object.values(BookingScope), 'tickets'] as const;

export default function BookingsScreen() {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('upcoming');

  return (
    <Screen>
      <HomeAppBar />
      <View style={styles.segments}>
        <SegmentedControl
          options={SEGMENTS.map((value) => ({
            value,
            label: t(value === 'tickets' ? 'tickets.title' : `bookings.scope.${value}`),
          }))}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {segment === 'tickets' ? <TicketList /> : <BookingList key={segment} scope={segment} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.medium, paddingBottom: spacing.compact },
});
