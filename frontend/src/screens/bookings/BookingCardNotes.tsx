import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import type { BookingSummary } from '../../api/generated';
import AppText from '../../components/AppText';
import IconText from '../../components/IconText';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/text';

interface BookingCardNotesProps {
  booking: BookingSummary;
  isProviderView: boolean;
}

/** What is unsettled about a booking, which its status does not show. */
export default function BookingCardNotes({ booking, isProviderView }: BookingCardNotesProps) {
  const { t } = useTranslation();
  const { formatPeriod, formatTimeDistance } = useFormatters();
  const now = useCurrentTime();
  const { hasPaymentFailed, isWeatherAffected, pendingReschedule, requestExpiresAt } = booking;
  const isAwaitingReply =
    !isProviderView &&
    booking.status === 'requested' &&
    requestExpiresAt !== null &&
    now < Date.parse(requestExpiresAt);

  if (!hasPaymentFailed && !isWeatherAffected && !pendingReschedule && !isAwaitingReply) {
    return null;
  }
  return (
    <>
      <Divider />
      {hasPaymentFailed && (
        <IconText icon="alert-circle" iconColor="statusError" color="statusError">
          {t(`bookings.paymentFailed.${isProviderView ? 'provider' : 'client'}`)}
        </IconText>
      )}
      {isWeatherAffected && (
        <IconText icon="thunderstorm" iconColor="statusWarning" color="statusWarning">
          {t(booking.isRefundRequested ? 'weather.refundRequest.pending' : 'weather.affected')}
        </IconText>
      )}
      {pendingReschedule && (
        <IconText icon="swap-horizontal" iconColor="statusWarning">
          {joinDetails(t('bookings.reschedule.pending'), formatPeriod(pendingReschedule))}
        </IconText>
      )}
      {isAwaitingReply && (
        <AppText variant="caption" color="contentSecondary">
          {t('bookings.awaitingReply', {
            name: booking.provider.name,
            duration: formatTimeDistance(now, requestExpiresAt),
          })}
        </AppText>
      )}
    </>
  );
}
