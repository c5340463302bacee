import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BookingResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import { BOOKING_STATUS_APPEARANCES } from '../../components/BookingStatusTag';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import ProviderName from '../../components/ProviderName';
import RingAvatar from '../../components/RingAvatar';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { colors, spacing, tones } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/text';

export default function BookingOverview({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const {
    formatCategories,
    formatDateTime,
    formatLocation,
    formatPeriodDuration,
    formatTimeDistance,
  } = useFormatters();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const { provider, status } = booking;
  const { tone, icon } = BOOKING_STATUS_APPEARANCES[status];
  const { foreground, container } = tones[tone];

  return (
    <Card padding={0} gap={0}>
      <Row gap={6} wraps style={[styles.strip, { backgroundColor: colors[container] }]}>
        <Icon name={icon} size={18} color={foreground} />
        <AppText variant="bodyStrong" color={foreground} grows>
          {t(`bookings.status.${status}`)}
        </AppText>
        {status === 'confirmed' && now < Date.parse(booking.start) && (
          <AppText variant="caption" color={foreground}>
            {t('bookings.startsIn', { duration: formatTimeDistance(now, booking.start) })}
          </AppText>
        )}
      </Row>
      <Column gap={spacing.medium} style={styles.details}>
        <Column gap={2}>
          <AppText variant="headline">{formatDateTime(booking.start)}</AppText>
          <AppText color="contentSecondary">
            {joinDetails(booking.title, formatPeriodDuration(booking), formatLocation(booking))}
          </AppText>
        </Column>
        <Touchable
          onPress={() => navigation.navigate('ProviderProfile', { providerId: provider.id })}
        >
          <Row gap={spacing.compact}>
            <RingAvatar name={provider.name} photo={provider.photo} ringColor="accent" />
            <Column grows>
              <ProviderName provider={provider} variant="bodyStrong" />
              <AppText variant="caption" color="contentSecondary">
                {formatCategories(provider)}
              </AppText>
            </Column>
          </Row>
        </Touchable>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.medium, paddingVertical: 10 },
  details: { padding: spacing.medium, paddingTop: spacing.compact },
});
