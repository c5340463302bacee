import { useTranslation } from 'react-i18next';

import IconText from '../../components/IconText';
import PaymentBar from '../../components/payment/PaymentBar';
import PaymentMethodPicker from '../../components/payment/PaymentMethodPicker';
import { usePaymentChoice } from '../../components/payment/usePaymentChoice';
import ScrollContent from '../../components/ScrollContent';
import { showToast } from '../../components/ToastHost';
import type { RootScreenProps } from '../../navigation/types';
import { useReplacePaymentMethodMutation } from '../../queries/bookings';
import ChargeNote from '../checkout/ChargeNote';
import CheckoutSummary from '../checkout/CheckoutSummary';
import BookingNotices from './BookingNotices';
import BookingScreenLayout from './BookingScreenLayout';

export default function ReplacePaymentScreen({
  route,
  navigation,
}: RootScreenProps<'ReplacePayment'>) {
  const { t } = useTranslation();
  const replaceMutation = useReplacePaymentMethodMutation(route.params.bookingId);
  const paymentChoice = usePaymentChoice(replaceMutation);

  function replacePaymentMethod(amountHkd: number) {
    paymentChoice.requestPaymentMethod(amountHkd, (paymentMethod) =>
      replaceMutation.mutate(
        { paymentMethod },
        {
          onSuccess({ hasPaymentFailed }) {
            // The authorisation can succeed and its capture still fail.
            if (hasPaymentFailed) {
              showToast('error', t('errors.payment_declined'));
            } else {
              showToast('success', t('bookings.replacePayment.done'));
              navigation.goBack();
            }
          },
        },
      ),
    );
  }

  return (
    <BookingScreenLayout
      bookingId={route.params.bookingId}
      title={t('bookings.replacePayment.title')}
      skeletonHeights={[56, 140, 158]}
    >
      {(booking) => {
        const plannedSteps = booking.paymentSteps.filter((step) => !step.isDone);
        const charge = plannedSteps.find((step) => step.kind === 'capture');
        const priceHKD = charge?.amountHKD ?? booking.totalHKD;
        return (
          <>
            <ScrollContent>
              <BookingNotices booking={booking} />
              <CheckoutSummary purchase={booking} />
              <PaymentMethodPicker choice={paymentChoice} />
              {booking.seriesId && <IconText icon="repeat">{t('series.replacementNote')}</IconText>}
            </ScrollContent>
            <PaymentBar
              error={paymentChoice.error}
              action={{
                icon: 'lock-closed',
                label: t('bookings.replacePayment.confirm'),
                isLoading: replaceMutation.isPending || paymentChoice.isBusy,
                onPress: () => replacePaymentMethod(priceHKD),
              }}
            >
              <ChargeNote
                plan={{
                  priceHKD,
                  chargeAt: charge?.at ?? null,
                  needsRenewal: plannedSteps.some((step) => step.kind === 'authorize'),
                  instantBooking: true,
                }}
              />
            </PaymentBar>
          </>
        );
      }}
    </BookingScreenLayout>
  );
}
