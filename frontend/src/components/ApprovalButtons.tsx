import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingSummary } from '../api/generated';
import { useIsOnline } from '../hooks/useIsOnline';
import { useFormatters } from '../i18n/useFormatters';
import { useAcceptBookingMutation, useDeclineBookingMutation } from '../queries/bookings';
import ButtonPair from './ButtonPair';
import ConfirmSheet from './ConfirmSheet';
import { showToast } from './ToastHost';

interface ApprovalButtonsProps {
  booking: BookingSummary;
  isCompact?: boolean;
}

/** A provider's answer to a booking request, or to a request to reschedule. */
export default function ApprovalButtons({ booking, isCompact }: ApprovalButtonsProps) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const isOnline = useIsOnline();
  const acceptMutation = useAcceptBookingMutation();
  const declineMutation = useDeclineBookingMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const requestKind = booking.pendingReschedule ? 'reschedule' : 'booking';
  const isSeriesRequest = requestKind === 'booking' && booking.seriesId !== null;

  // Either outcome can remove the request, and with it this component, so both are toasts.
  async function sendAnswer(mutation: typeof acceptMutation, successMessage: string) {
    try {
      await mutation.mutateAsync(booking);
      showToast('success', successMessage);
    } catch (error) {
      showToast('error', formatError(error));
    }
    setIsSheetOpen(false);
  }

  return (
    <>
      <ButtonPair
        secondary={{
          label: t('bookings.approval.decline'),
          isCompact,
          disabled: !isOnline || acceptMutation.isPending,
          onPress: () => setIsSheetOpen(true),
        }}
        primary={{
          label: t('bookings.approval.accept'),
          icon: 'checkmark',
          isCompact,
          disabled: !isOnline,
          isLoading: acceptMutation.isPending,
          onPress: () => sendAnswer(acceptMutation, t('bookings.approval.accepted')),
        }}
      />
      {isSheetOpen && (
        <ConfirmSheet
          title={t('bookings.approval.declineTitle')}
          message={t(
            isSeriesRequest
              ? 'series.request.declineMessage'
              : `bookings.approval.declineMessage.${requestKind}`,
            {
              name: booking.client.displayName,
            },
          )}
          closeLabel={t('common.back')}
          action={{
            label: t('bookings.approval.confirmDecline'),
            variant: 'destructive',
            isLoading: declineMutation.isPending,
            onPress: () => sendAnswer(declineMutation, t('bookings.approval.declined')),
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
