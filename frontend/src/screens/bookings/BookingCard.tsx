import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BookingSummary } from '../../api/generated';
import AppText from '../../components/AppText';
import BookingStatusTag from '../../components/BookingStatusTag';
import Card from '../../components/Card';
import Column from '../../components/Column';
import DateBlock from '../../components/DateBlock';
import IconText from '../../components/IconText';
import PhotoLabel from '../../components/PhotoLabel';
import RemotePhoto from '../../components/RemotePhoto';
import Row from '../../components/Row';
import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatPrice } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { useSessionStore } from '../../store/sessionStore';
import { joinDetails } from '../../utils/text';
import BookingCardNotes from './BookingCardNotes';

interface BookingCardProps {
  booking: BookingSummary;
  /** Shows the photo instead of the date block. */
  isFeatured?: boolean;
}

export default function BookingCard({ booking, isFeatured }: BookingCardProps) {
  const { t } = useTranslation();
  const { formatLocation, formatPeriod, formatRelativeDay, formatTimeRange } = useFormatters();
  const navigation = useNavigation();
  const hasDateBlock = !useIsLargeText() && !isFeatured;
  const isProviderView = useSessionStore(({ accountId }) => accountId === booking.provider.userId);
  const otherName = isProviderView ? booking.client.displayName : booking.provider.name;

  return (
    <Card
      padding={0}
      gap={0}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    >
      {isFeatured && (
        <>
          <RemotePhoto photo={booking.photo} isLarge style={styles.photo} />
          <PhotoLabel isLight label={formatRelativeDay(booking.start)} />
        </>
      )}
      <Column gap={spacing.small} style={styles.details}>
        <Row gap={spacing.compact}>
          {hasDateBlock && <DateBlock date={booking.start} />}
          <Column grows gap={2}>
            <Row align="flex-start" stacksOnLargeText>
              <AppText variant={isFeatured ? 'heading' : 'bodyStrong'} grows>
                {booking.title}
              </AppText>
              <AppText variant="bodyStrong">{formatPrice(booking.priceHKD)}</AppText>
            </Row>
            <AppText variant="caption" color="contentSecondary">
              {joinDetails(
                otherName,
                formatLocation(booking),
                booking.seriesId && t('series.weekly'),
              )}
            </AppText>
            <Row gap={spacing.tiny} justify="space-between" wraps>
              <IconText icon="time-outline">
                {hasDateBlock ? formatTimeRange(booking) : formatPeriod(booking)}
              </IconText>
              <BookingStatusTag status={booking.status} />
            </Row>
          </Column>
        </Row>
        <BookingCardNotes booking={booking} isProviderView={isProviderView} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { height: 132 },
  details: { padding: spacing.compact },
});
