import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import type { BookingResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import { BOOKING_STATUS_APPEARANCES } from '../../components/BookingStatusTag';
import Column from '../../components/Column';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/text';
import OtherPartyRow from './OtherPartyRow';
import { describeOutcome } from './outcome';
import StatusCard from './StatusCard';

export default function BookingOverview({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const { formatDateTime, formatLocation, formatPeriodDuration, formatTimeDistance } =
    useFormatters();
  const isNarrow = useIsNarrow();
  const now = useCurrentTime();
  const { status, requestExpiresAt } = booking;
  const viewer = booking.isProviderView ? 'provider' : 'client';

  function getCountdown(): string | undefined {
    if (status === 'requested' && requestExpiresAt && now < Date.parse(requestExpiresAt)) {
      return t('bookings.expiresIn', { duration: formatTimeDistance(now, requestExpiresAt) });
    }
    if (status === 'confirmed' && now < Date.parse(booking.start)) {
      return t('bookings.startsIn', { duration: formatTimeDistance(now, booking.start) });
    }
    return undefined;
  }

  const explanation =
    status === 'requested'
      ? t(`bookings.requestNote.${viewer}`, { name: booking.provider.name })
      : describeOutcome(t, booking);

  return (
    <StatusCard
      {...BOOKING_STATUS_APPEARANCES[status]}
      title={t(`bookings.status.${status}`)}
      caption={getCountdown()}
    >
      <Column gap={2}>
        <AppText variant={isNarrow ? 'title' : 'headline'}>{formatDateTime(booking.start)}</AppText>
        <AppText color="contentSecondary">
          {joinDetails(booking.title, formatPeriodDuration(booking), formatLocation(booking))}
        </AppText>
      </Column>
      <OtherPartyRow booking={booking} />
      {explanation && (
        <>
          <Divider />
          <AppText variant="caption" color="contentSecondary">
            {explanation}
          </AppText>
        </>
      )}
    </StatusCard>
  );
}
