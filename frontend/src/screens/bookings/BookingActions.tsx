import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingAction, BookingResponse } from '../../api/generated';
import ActionBar from '../../components/ActionBar';
import ActionButton, { type ActionButtonProps } from '../../components/ActionButton';
import ApprovalButtons from '../../components/ApprovalButtons';
import ButtonPair from '../../components/ButtonPair';
import { useIsOnline } from '../../hooks/useIsOnline';
import CancelSheet from './CancelSheet';
import RefundRequestSheet from './weather/RefundRequestSheet';

/** The actions that the server allows. The two most important share a row. */
export default function BookingActions({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [sheetAction, setSheetAction] = useState<'cancel' | 'request_refund' | null>(null);
  const { id: bookingId, allowedActions, provider, roomId, serviceId } = booking;
  const isCancelSecondary =
    allowedActions.includes('reschedule') || allowedActions.includes('replace_payment_method');

  // The action can take effect although its response is lost, or the other party can act first.
  if (sheetAction && !allowedActions.includes(sheetAction)) {
    setSheetAction(null);
  }

  const buttonsByPriority: (ActionButtonProps & { action: BookingAction })[] = [
    {
      action: 'replace_payment_method',
      icon: 'card-outline',
      label: t('bookings.replacePayment.action'),
      onPress: () => navigation.navigate('ReplacePayment', { bookingId }),
    },
    {
      action: 'reschedule',
      icon: 'calendar-outline',
      label: t('bookings.reschedule.title'),
      onPress: () => navigation.navigate('Reschedule', { bookingId }),
    },
    {
      action: 'request_refund',
      label: t('weather.refundRequest.action'),
      onPress: () => setSheetAction('request_refund'),
    },
    {
      action: 'review',
      icon: 'star',
      label: t('bookings.review.title'),
      onPress: () => navigation.navigate('Review', { bookingId }),
    },
    {
      action: 'book_again',
      label: t('bookings.bookAgain'),
      onPress: () =>
        roomId
          ? navigation.navigate('Room', { providerId: provider.id, roomId })
          : navigation.navigate('ProviderProfile', {
              providerId: provider.id,
              serviceId: serviceId ?? undefined,
            }),
    },
    {
      action: 'cancel',
      variant: 'destructive',
      icon: 'close-circle-outline',
      label: t(isCancelSecondary ? 'bookings.cancel.shortAction' : 'bookings.cancel.action'),
      onPress: () => setSheetAction('cancel'),
    },
  ];
  const [primary, secondary, ...otherButtons] = buttonsByPriority
    .filter(({ action }) => allowedActions.includes(action))
    .map((button) => ({ ...button, disabled: !isOnline }));

  if (booking.status === 'requested' && allowedActions.includes('accept')) {
    return (
      <ActionBar>
        <ApprovalButtons booking={booking} />
      </ActionBar>
    );
  }
  return (
    <>
      {primary && (
        <ActionBar>
          {secondary ? (
            <ButtonPair secondary={secondary} primary={primary} />
          ) : (
            <ActionButton {...primary} />
          )}
          {otherButtons.map((button) => (
            <ActionButton key={button.action} variant="tonal" isCompact {...button} />
          ))}
        </ActionBar>
      )}
      {sheetAction === 'cancel' && (
        <CancelSheet booking={booking} onClose={() => setSheetAction(null)} />
      )}
      {sheetAction === 'request_refund' && (
        <RefundRequestSheet booking={booking} onClose={() => setSheetAction(null)} />
      )}
    </>
  );
}
