import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../constants/theme';
import { useFormatters } from '../i18n/useFormatters';
import AppText from './AppText';

export default function DateBlock({ date }: { date: string }) {
  const { formatDate } = useFormatters();

  return (
    <View style={styles.block}>
      <AppText variant="micro" color="accent">
        {formatDate(date, 'month').toUpperCase()}
      </AppText>
      <AppText variant="headline" style={styles.day}>
        {formatDate(date, 'day')}
      </AppText>
      <AppText variant="micro" color="contentSecondary">
        {formatDate(date, 'weekday')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    minWidth: 56,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.tiny,
    borderRadius: radii.button,
    backgroundColor: colors.backgroundRaised,
  },
  day: { lineHeight: 26 },
});
