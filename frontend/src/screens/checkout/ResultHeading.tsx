import { useTranslation } from 'react-i18next';

import type { BookingResponse } from '../../api/generated';
import { BOOKING_STATUS_APPEARANCES } from '../../components/BookingStatusTag';
import StateView from '../../components/StateView';
import { useFormatters } from '../../i18n/useFormatters';
import { describeOutcome } from '../bookings/outcome';

/** Covers every status, because the provider can answer while the result is on screen. */
export default function ResultHeading({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { status, requestExpiresAt } = booking;

  if (status === 'confirmed') {
    return (
      <StateView
        isCompact
        icon="checkmark"
        tone="success"
        title={t('checkout.confirmedTitle')}
        message={t('checkout.confirmedMessage', { time: formatDateTime(booking.start) })}
      />
    );
  }
  if (status === 'requested' && requestExpiresAt) {
    return (
      <StateView
        isCompact
        icon="paper-plane"
        tone="warning"
        title={t('checkout.requestedTitle')}
        message={t('checkout.requestedMessage', {
          name: booking.provider.name,
          time: formatDateTime(requestExpiresAt),
        })}
      />
    );
  }
  return (
    <StateView
      isCompact
      {...BOOKING_STATUS_APPEARANCES[status]}
      title={t(`bookings.status.${status}`)}
      message={describeOutcome(t, booking)}
    />
  );
}
