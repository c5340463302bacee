import { useTranslation } from 'react-i18next';

import type { BookingAction, BookingResponse } from '../../api/generated';
import ActionButton from '../../components/ActionButton';
import ApprovalButtons from '../../components/ApprovalButtons';
import ErrorNotice from '../../components/ErrorNotice';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { useBookingMutation } from '../../queries/bookings';

interface PendingRequestActionsProps {
  booking: BookingResponse;
  withdrawAction: BookingAction;
  withdrawMutation: ReturnType<typeof useBookingMutation<void>>;
}

/** The provider answers a request to change a booking, and the client can withdraw it. */
export default function PendingRequestActions({
  booking,
  withdrawAction,
  withdrawMutation,
}: PendingRequestActionsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { allowedActions } = booking;

  return (
    <>
      {allowedActions.includes('accept') && <ApprovalButtons booking={booking} isCompact />}
      <ErrorNotice error={withdrawMutation.error} />
      {allowedActions.includes(withdrawAction) && (
        <ActionButton
          variant="tonal"
          isCompact
          label={t('bookings.withdrawRequest')}
          disabled={!isOnline}
          isLoading={withdrawMutation.isPending}
          onPress={withdrawMutation.mutate}
        />
      )}
    </>
  );
}
