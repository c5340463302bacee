import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BookingScope } from '../../api/generated';
import HomeAppBar from '../../components/HomeAppBar';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { spacing } from '../../constants/theme';
import BookingList from './BookingList';

export default function BookingsScreen() {
  const { t } = useTranslation();
  const [scope, setScope] = useState<BookingScope>('upcoming');

  return (
    <Screen>
      <HomeAppBar />
      <View style={styles.segments}>
        <SegmentedControl
          options={Object.values(BookingScope).map((value) => ({
            value,
            label: t(`bookings.scope.${value}`),
          }))}
          value={scope}
          onChange={setScope}
        />
      </View>
      <BookingList key={scope} scope={scope} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.medium, paddingBottom: spacing.compact },
});
