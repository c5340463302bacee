import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/errors';
import type { BookingResponse, RescheduleQuote, RescheduleRequest } from '../../api/generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import PaymentBar from '../../components/payment/PaymentBar';
import PaymentMethodPicker from '../../components/payment/PaymentMethodPicker';
import { usePaymentChoice } from '../../components/payment/usePaymentChoice';
import QueryView from '../../components/QueryView';
import RefundTimeline from '../../components/RefundTimeline';
import ScrollContent from '../../components/ScrollContent';
import { BlocksSkeleton } from '../../components/Skeleton';
import SlotPicker from '../../components/slots/SlotPicker';
import { useSlotPicker } from '../../components/slots/useSlotPicker';
import StateView from '../../components/StateView';
import TintedIcon from '../../components/TintedIcon';
import { showToast } from '../../components/ToastHost';
import { formatPrice } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../navigation/types';
import { useRescheduleMutation, useRescheduleQuoteQuery } from '../../queries/bookings';
import { addLocalDays, getLocalDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import BookingScreenLayout from './BookingScreenLayout';
import RescheduleSummary from './RescheduleSummary';
import Notice from '../../components/Notice';

export default function RescheduleScreen({ route }: RootScreenProps<'Reschedule'>) {
  const { t } = useTranslation();

  return (
    <BookingScreenLayout
      bookingId={route.params.bookingId}
      title={t('bookings.reschedule.title')}
      skeletonHeights={[64, 68, 148]}
    >
      {(booking) => <RescheduleForm booking={booking} />}
    </BookingScreenLayout>
  );
}

function RescheduleForm({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const navigation = useNavigation();
  const picker = useSlotPicker({
    providerId: booking.provider.id,
    offering: { serviceId: booking.serviceId, roomId: booking.roomId },
    movedBookingId: booking.id,
    // The other slots of an affected day are likely to be affected too.
    initialDate: addLocalDays(getLocalDate(booking.start), booking.weather ? 1 : 0),
  });
  const quoteQuery = useRescheduleQuoteQuery(booking.id, picker.slot?.start);
  const quote = quoteQuery.data;
  const paymentChoice = usePaymentChoice();
  const { mutate, isPending, isSuccess, error, variables } = useRescheduleMutation(booking.id);
  const [wasCardDeclined, setWasCardDeclined] = useState(false);
  const needsPaymentMethod =
    quote && quote.authorizationHKD > 0 && (quote.needsPaymentMethod || wasCardDeclined);

  function sendRequest(request: RescheduleRequest) {
    mutate(request, {
      onSuccess({ pendingReschedule }) {
        showToast('success', t(`bookings.reschedule.${pendingReschedule ? 'sent' : 'done'}`));
        navigation.goBack();
      },
      onError(requestError) {
        if (hasErrorCode(requestError, 'payment_declined')) {
          setWasCardDeclined(true);
        }
        if (
          hasErrorCode(requestError, 'reschedule_price_changed', 'booking_payment_method_required')
        ) {
          quoteQuery.refetch();
        }
      },
    });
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

  if (booking.rescheduleRefusal && !isPending && !isSuccess) {
    return (
      <StateView
        icon="calendar-outline"
        tone="warning"
        title={t('bookings.reschedule.unavailable')}
        message={t(`bookings.reschedule.refusal.${booking.rescheduleRefusal}`)}
        action={{ label: t('checkout.viewBooking'), onPress: navigation.goBack }}
      />
    );
  }
  return (
    <>
      <ScrollContent>
        {booking.weather && (
          <Notice tone="warning" icon="thunderstorm" message={t('weather.rescheduleNotice')} />
        )}
        <ListGroup>
          <ListRow
            leading={<TintedIcon icon="calendar" tone="neutral" />}
            title={formatPeriod(booking)}
            subtitle={joinDetails(t('bookings.reschedule.current'), formatPrice(booking.priceHKD))}
          />
        </ListGroup>
        <SlotPicker picker={picker} />
        {picker.slot && (
          <QueryView
            query={quoteQuery}
            isCompact
            skeleton={<BlocksSkeleton heights={[156]} isPadded={false} />}
          >
            {({ refundTiers }) => (
              <>
                {needsPaymentMethod && <PaymentMethodPicker choice={paymentChoice} />}
                <Card>
                  <AppText role="heading" variant="bodyStrong">
                    {t('bookings.reschedule.newPolicy')}
                  </AppText>
                  <RefundTimeline tiers={refundTiers} />
                </Card>
              </>
            )}
          </QueryView>
        )}
      </ScrollContent>
      <PaymentBar
        error={paymentChoice.walletError ?? error}
        // If the move took effect, its slot is no longer listed and has no quote.
        onRetry={variables && (() => sendRequest(variables))}
        action={{
          label: t(`bookings.reschedule.${quote?.needsApproval ? 'request' : 'confirm'}`),
          disabled: !quote || quoteQuery.isFetching,
          isLoading: isPending || paymentChoice.isBusy,
          onPress: () => quote && confirmQuote(quote),
        }}
      >
        {quote && <RescheduleSummary quote={quote} providerName={booking.provider.name} />}
      </PaymentBar>
    </>
  );
}
