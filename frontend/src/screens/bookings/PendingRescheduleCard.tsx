import { useTranslation } from 'react-i18next';

import type { BookingResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../i18n/useFormatters';
import { useWithdrawRescheduleMutation } from '../../queries/bookings';
import AmountRow from './AmountRow';
import PendingRequestActions from './PendingRequestActions';
import StatusCard from './StatusCard';

export default function PendingRescheduleCard({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const { formatDateTime, formatPeriod } = useFormatters();
  const withdrawMutation = useWithdrawRescheduleMutation(booking.id);
  const { pendingReschedule, requestExpiresAt } = booking;

  if (!pendingReschedule || !requestExpiresAt) {
    return null;
  }
  return (
    <StatusCard tone="warning" icon="swap-horizontal" title={t('bookings.reschedule.pending')}>
      <Column gap={spacing.tiny}>
        <AmountRow
          label={formatPeriod(pendingReschedule)}
          amountHkd={pendingReschedule.priceHKD}
          isTotal
        />
        <AppText variant="caption" color="contentSecondary">
          {t('bookings.reschedule.pendingNote', { time: formatDateTime(requestExpiresAt) })}
        </AppText>
      </Column>
      <PendingRequestActions
        booking={booking}
        withdrawAction="withdraw_reschedule"
        withdrawMutation={withdrawMutation}
      />
    </StatusCard>
  );
}
