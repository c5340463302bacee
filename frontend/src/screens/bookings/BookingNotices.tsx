import { useTranslation } from 'react-i18next';

import type { BookingResponse } from '../../api/generated';
import Notice from '../../components/Notice';
import { useFormatters } from '../../i18n/useFormatters';

/** What needs attention: a payment that failed, or a reported problem. */
export default function BookingNotices({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { hasPaymentFailed, paymentDueAt, problem } = booking;
  const viewer = booking.isProviderView ? 'provider' : 'client';

  return (
    <>
      {hasPaymentFailed && (
        <Notice
          tone="error"
          icon="alert-circle"
          message={
            paymentDueAt
              ? t(`bookings.renewalDeclined.${viewer}`, { time: formatDateTime(paymentDueAt) })
              : t(`bookings.chargeFailed.${viewer}`)
          }
        />
      )}
      {!hasPaymentFailed && booking.allowedActions.includes('replace_payment_method') && (
        <Notice tone="warning" icon="card-outline" message={t('bookings.cardRemoved')} />
      )}
      {problem?.state === 'open' && (
        <Notice tone="warning" icon="flag" message={t(`bookings.problem.open.${viewer}`)} />
      )}
      {problem?.state === 'dismissed' && (
        <Notice tone="neutral" icon="flag-outline" message={t('bookings.problem.dismissed')} />
      )}
    </>
  );
}
