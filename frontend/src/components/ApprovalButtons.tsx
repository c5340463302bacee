import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingSummary } from '../api/generated';
import { useIsOnline } from '../hooks/useIsOnline';
import { useFormatters } from '../i18n/useFormatters';
import { useAcceptBookingMutation, useDeclineBookingMutation } from '../queries/bookings';
import ButtonPair from './ButtonPair';
import ConfirmSheet from './ConfirmSheet';
import { showToast } from './ToastHost';
import { getRequestKind } from '../utils/bookingRequests';

const DECLINE_MESSAGE_KEYS = {
  booking: 'bookings.approval.declineMessage.booking',
  series: 'series.request.declineMessage',
  reschedule: 'bookings.approval.declineMessage.reschedule',
  refund: 'weather.declineMessage',
} as const;

interface ApprovalButtonsProps {
  booking: BookingSummary;
  isCompact?: boolean;
}

/** A provider's answer to a request for a booking, a new time or a refund. */
export default function ApprovalButtons({ booking, isCompact }: ApprovalButtonsProps) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const isOnline = useIsOnline();
  const acceptMutation = useAcceptBookingMutation();
  const declineMutation = useDeclineBookingMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A declined claim for a move becomes a claim for a refund.
  const declinedKind = booking.hasOpenWeatherClaim ? 'refund' : getRequestKind(booking);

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
          label: t(
            booking.isRefundRequested ? 'weather.refundRequest.accept' : 'bookings.approval.accept',
          ),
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
          message={t(DECLINE_MESSAGE_KEYS[declinedKind], { name: booking.client.displayName })}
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
