import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hasErrorCode, isOutcomeUnknown } from '../../api/errors';
import type { HoldResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import FormField from '../../components/FormField';
import HoldCountdown from '../../components/payment/HoldCountdown';
import PaymentBar from '../../components/payment/PaymentBar';
import PaymentMethodPicker from '../../components/payment/PaymentMethodPicker';
import { usePaymentChoice } from '../../components/payment/usePaymentChoice';
import RefundTimeline from '../../components/RefundTimeline';
import ScrollContent from '../../components/ScrollContent';
import { showToast } from '../../components/ToastHost';
import { spacing } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatPrice } from '../../i18n/formatters';
import type { RootScreenProps } from '../../navigation/types';
import { useConfirmBookingMutation } from '../../queries/checkout';
import { useServices } from '../../services/context';
import { MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from '../../utils/validation';
import ChargeNote from './ChargeNote';
import CheckoutSummary from './CheckoutSummary';
import HoldExpiredSheet from './HoldExpiredSheet';
import RepeatWeeklyCard from './RepeatWeeklyCard';
import SlotLostSheet, { isSlotLost } from './SlotLostSheet';
import { useSeriesChoice } from './useSeriesChoice';

export interface CheckoutValues {
  note: string;
  clientAddress: string;
  /** Null unless the booking repeats weekly. */
  weekCount: number | null;
}

interface CheckoutFormProps {
  hold: HoldResponse;
  form: UseFormReturn<CheckoutValues>;
  /** Epoch milliseconds on the phone's clock. */
  expiresAt: number;
  onHoldAgain: () => void;
}

export default function CheckoutForm({ hold, form, expiresAt, onHoldAgain }: CheckoutFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'Checkout'>['navigation']>();
  const { haptics } = useServices();
  const remainingSec = Math.max(0, (expiresAt - useCurrentTime(1000)) / 1000);
  const paymentChoice = usePaymentChoice();
  const { field: weekCountField } = useController({ control: form.control, name: 'weekCount' });
  const series = useSeriesChoice(hold.id, weekCountField.value, weekCountField.onChange);
  const { preview, laterStarts } = series;
  const isOffer = hold.offerId !== null;
  const isSeries = laterStarts.length > 0;
  const {
    mutate: confirmBooking,
    isPending,
    isSuccess,
    error,
  } = useConfirmBookingMutation(hold.id);

  usePreventRemove(isPending, () => showToast('info', t('payment.inProgress')));
  useEffect(() => {
    if (isSuccess) {
      haptics.playSuccess();
      navigation.replace('BookingResult', { bookingId: hold.id });
    }
  }, [haptics, hold.id, isSuccess, navigation]);

  function handleConfirmError(confirmError: unknown) {
    haptics.playError();
    if (hasErrorCode(confirmError, 'series_changed')) {
      series.previewQuery.refetch();
    }
  }

  function getConfirmLabel(): string {
    const action = hold.instantBooking ? 'confirm' : 'sendRequest';
    return preview
      ? t(`series.${action}`, {
          sessions: t('series.sessions', { count: preview.bookingCount }),
          price: formatPrice(preview.totalHKD),
        })
      : t(`checkout.${action}`, { price: formatPrice(hold.priceHKD) });
  }

  function submitBooking() {
    const { note, clientAddress } = form.getValues();
    if (hold.locationType === 'client' && !clientAddress.trim()) {
      form.setError(
        'clientAddress',
        { message: t('errors.address_required') },
        { shouldFocus: true },
      );
      return;
    }
    form.clearErrors();
    paymentChoice.requestPaymentMethod(hold.priceHKD, (paymentMethod) =>
      confirmBooking(
        { note, clientAddress, laterStarts, paymentMethod },
        { onError: handleConfirmError },
      ),
    );
  }

  // While the booking may exist, the countdown must not claim that nothing was charged.
  const mayBeBooked = isPending || isSuccess || isOutcomeUnknown(error);
  const isExpired = hasErrorCode(error, 'hold_expired') || (remainingSec === 0 && !mayBeBooked);

  if (isSlotLost(error) || isExpired) {
    return (
      <ScrollContent>
        <CheckoutSummary purchase={hold} />
        {isSlotLost(error) ? (
          <SlotLostSheet error={error} />
        ) : (
          <HoldExpiredSheet isOffer={isOffer} onHoldAgain={onHoldAgain} />
        )}
      </ScrollContent>
    );
  }
  return (
    <>
      <ScrollContent contentContainerStyle={styles.content}>
        <HoldCountdown
          label={t('checkout.holding')}
          remainingSec={remainingSec}
          durationSec={hold.holdDurationSec}
        />
        <CheckoutSummary purchase={hold} isFirstOfSeries={isSeries} />
        {!isOffer && <RepeatWeeklyCard choice={series} disabled={mayBeBooked} />}
        {hold.locationType === 'client' && (
          <Card>
            <FormField
              control={form.control}
              name="clientAddress"
              label={t('checkout.address')}
              hint={t('checkout.addressHint')}
              requestError={error}
              autoComplete="street-address"
              maxLength={MAX_SHORT_TEXT_LENGTH}
            />
          </Card>
        )}
        <Card>
          <AppText role="heading" variant="bodyStrong">
            {t('checkout.ifYouCancel')}
          </AppText>
          <RefundTimeline tiers={hold.refundTiers} />
          {isSeries && (
            <AppText variant="caption" color="contentSecondary">
              {t('series.policy')}
            </AppText>
          )}
          <AppText variant="caption" color="contentSecondary">
            {t(isOffer ? 'offers.policy' : 'checkout.policy', { name: hold.provider.name })}
          </AppText>
        </Card>
        <PaymentMethodPicker choice={paymentChoice} />
        <Card>
          <FormField
            control={form.control}
            name="note"
            label={t('checkout.note')}
            placeholder={t('checkout.notePlaceholder')}
            requestError={error}
            maxLength={MAX_LONG_TEXT_LENGTH}
            multiline
          />
        </Card>
      </ScrollContent>
      <PaymentBar
        error={paymentChoice.walletError ?? error}
        action={{
          icon: 'lock-closed',
          label: getConfirmLabel(),
          disabled: !series.canConfirm,
          isLoading: isPending || paymentChoice.isBusy,
          onPress: submitBooking,
        }}
      >
        <ChargeNote plan={hold} />
        {isSeries && (
          <AppText variant="label" color="contentSecondary" align="center">
            {t('series.laterCharges')}
          </AppText>
        )}
      </PaymentBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingBottom: spacing.medium },
});
