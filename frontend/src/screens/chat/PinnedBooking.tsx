import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { BookingSummary } from '../../api/generated';
import AppText from '../../components/AppText';
import BookingStatusTag from '../../components/BookingStatusTag';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { radii, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useFormatters } from '../../i18n/useFormatters';

/** In a narrower window, the icons would push the status onto a line of its own. */
const MIN_WIDTH_WITH_ICONS = 375;

export default function PinnedBooking({ booking }: { booking: BookingSummary }) {
  const navigation = useNavigation();
  const { formatDateTime, formatPeriod } = useFormatters();
  const isLargeText = useIsLargeText();
  const showsIcons = useWindowDimensions().width >= MIN_WIDTH_WITH_ICONS || isLargeText;

  return (
    <Card
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
      style={styles.card}
    >
      {showsIcons && <Icon name="calendar" size={22} color="accent" />}
      {isLargeText ? (
        // One line, which leaves space for the messages.
        <AppText variant="captionStrong" grows>
          {formatDateTime(booking.start)}
        </AppText>
      ) : (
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
      )}
      {showsIcons && <Icon name="chevron-forward" color="contentTertiary" />}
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
