import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'date-fns/isEqual';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/errors';
import type { BookingResponse, RescheduleQuote, RescheduleRequest } from '../../api/generated';
import { usePaymentChoice } from '../../components/payment/usePaymentChoice';
import { showToast } from '../../components/ToastHost';
import { useRescheduleMutation, useRescheduleQuoteQuery } from '../../queries/bookings';

/** Quotes and pays for moving booking to selectedStart, then leaves the screen. */
export function useReschedule(booking: BookingResponse, selectedStart: string | undefined) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const quoteQuery = useRescheduleQuoteQuery(booking.id, selectedStart);
  const quote = quoteQuery.data;
  const mutation = useRescheduleMutation(booking.id);
  const sentRequest = mutation.variables;
  const paymentChoice = usePaymentChoice(mutation);
  const [wasCardDeclined, setWasCardDeclined] = useState(false);
  const needsPaymentMethod =
    quote && quote.authorizationHKD > 0 && (quote.needsPaymentMethod || wasCardDeclined);
  const isOtherStartSelected =
    sentRequest && selectedStart && !isEqual(selectedStart, sentRequest.start);
  // Read from the booking, which is refetched even if the response to the move is lost.
  const hasMoved =
    sentRequest !== undefined &&
    isEqual((booking.pendingReschedule ?? booking).start, sentRequest.start);

  const leaveScreen = useEffectEvent(() => {
    showToast('success', t(`bookings.reschedule.${booking.pendingReschedule ? 'sent' : 'done'}`));
    navigation.goBack();
  });
  useEffect(() => {
    if (hasMoved) {
      leaveScreen();
    }
  }, [hasMoved]);

  function handleError(error: unknown) {
    if (hasErrorCode(error, 'payment_declined')) {
      setWasCardDeclined(true);
    }
    if (hasErrorCode(error, 'reschedule_price_changed', 'booking_payment_method_required')) {
      quoteQuery.refetch();
    }
  }

  function sendRequest(request: RescheduleRequest) {
    mutation.mutate(request, { onError: handleError });
  }

  function confirmQuote({ start, priceHKD, authorizationHKD }: RescheduleQuote) {
    if (needsPaymentMethod) {
      paymentChoice.requestPaymentMethod(authorizationHKD, (paymentMethod) =>
        sendRequest({ start, priceHKD, paymentMethod }),
      );
    } else {
      sendRequest({ start, priceHKD });
    }
  }

  return {
    quoteQuery,
    paymentChoice,
    needsPaymentMethod,
    isSubmitted: mutation.isPending || hasMoved,
    error: isOtherStartSelected ? null : paymentChoice.error,
    confirmQuote,
    resendRequest: () => sentRequest && sendRequest(sentRequest),
  };
}
