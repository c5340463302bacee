import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { BookingSummary } from '../../api/generated';
import AppText from '../../components/AppText';
import BookingStatusTag from '../../components/BookingStatusTag';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../i18n/useFormatters';

export default function PinnedBooking({ booking }: { booking: BookingSummary }) {
  const navigation = useNavigation();
  const { formatPeriod } = useFormatters();

  return (
    <Card
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
      style={styles.card}
    >
      <Icon name="calendar" size={22} color="accent" />
      <Row wraps gap={spacing.tiny} justify="space-between" style={styles.details}>
        <Column style={styles.text}>
          <AppText variant="captionStrong" numberOfLines={1}>
            {booking.title}
          </AppText>
          <AppText variant="label" color="contentSecondary">
            {formatPeriod(booking)}
          </AppText>
        </Column>
        <Column>
          <BookingStatusTag status={booking.status} />
        </Column>
      </Row>
      <Icon name="chevron-forward" color="contentTertiary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.medium,
    marginVertical: spacing.tiny,
    paddingHorizontal: spacing.compact,
    paddingVertical: 10,
    borderRadius: radii.button,
  },
  details: { flex: 1 },
  text: { flexShrink: 1 },
});
