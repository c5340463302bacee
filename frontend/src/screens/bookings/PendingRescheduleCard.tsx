import { useTranslation } from 'react-i18next';

import type { BookingResponse } from '../../api/generated';
import ActionButton from '../../components/ActionButton';
import ApprovalButtons from '../../components/ApprovalButtons';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import ErrorNotice from '../../components/ErrorNotice';
import { spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFormatters } from '../../i18n/useFormatters';
import { useWithdrawRescheduleMutation } from '../../queries/bookings';
import AmountRow from './AmountRow';
import StatusCard from './StatusCard';

export default function PendingRescheduleCard({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const { formatDateTime, formatPeriod } = useFormatters();
  const isOnline = useIsOnline();
  const withdrawMutation = useWithdrawRescheduleMutation(booking.id);
  const { allowedActions, pendingReschedule, requestExpiresAt } = booking;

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
      {allowedActions.includes('accept') && <ApprovalButtons booking={booking} isCompact />}
      <ErrorNotice error={withdrawMutation.error} />
      {allowedActions.includes('withdraw_reschedule') && (
        <ActionButton
          variant="tonal"
          isCompact
          label={t('bookings.reschedule.withdraw')}
          disabled={!isOnline}
          isLoading={withdrawMutation.isPending}
          onPress={withdrawMutation.mutate}
        />
      )}
    </StatusCard>
  );
}
