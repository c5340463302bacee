import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useController, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet } from 'react-native';

import { getErrorField, hasErrorCode } from '../../api/errors';
import type { HoldResponse } from '../../api/generated';
import Card from '../../components/Card';
import FormField from '../../components/FormField';
import Notice from '../../components/Notice';
import HoldCountdown from '../../components/payment/HoldCountdown';
import PaymentBar from '../../components/payment/PaymentBar';
import PaymentMethodPicker from '../../components/payment/PaymentMethodPicker';
import { useHoldStatus } from '../../components/payment/useHoldStatus';
import { usePaymentChoice } from '../../components/payment/usePaymentChoice';
import ScrollContent from '../../components/ScrollContent';
import UnsavedChangesGuard from '../../components/UnsavedChangesGuard';
import { spacing } from '../../constants/theme';
import { formatPrice } from '../../i18n/formatters';
import type { RootScreenProps } from '../../navigation/types';
import { useConfirmBookingMutation } from '../../queries/checkout';
import { useServices } from '../../services/context';
import { MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from '../../utils/validation';
import ChargeNote from './ChargeNote';
import CheckoutPolicy from './CheckoutPolicy';
import CheckoutSummary from './CheckoutSummary';
import HoldExpiredSheet from './HoldExpiredSheet';
import HoldFailure, { isSlotLost } from './HoldFailure';
import RepeatWeeklyCard from './RepeatWeeklyCard';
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
  /** On the phone's clock. */
  expiresAtMs: number;
  onHoldAgain: () => void;
}

export default function CheckoutForm({ hold, form, expiresAtMs, onHoldAgain }: CheckoutFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'Checkout'>['navigation']>();
  const { haptics } = useServices();
  const scrollViewRef = useRef<ScrollView>(null);
  const confirmMutation = useConfirmBookingMutation(hold.id);
  const { isPending, isSuccess, error } = confirmMutation;
  const { remainingSec, mayBePaid, hasExpired } = useHoldStatus(expiresAtMs, confirmMutation);
  const paymentChoice = usePaymentChoice(confirmMutation);
  const { control } = form;
  const [note, clientAddress] = useWatch({ control, name: ['note', 'clientAddress'] });
  const { field: weekCountField } = useController({ control, name: 'weekCount' });
  const series = useSeriesChoice(hold.id, weekCountField.value, weekCountField.onChange);
  const { preview, laterStarts } = series;
  const isOffer = hold.offerId !== null;
  const isSeries = laterStarts.length > 0;

  useEffect(() => {
    if (isSuccess) {
      haptics.playSuccess();
      navigation.replace('BookingResult', { bookingId: hold.id });
    }
  }, [haptics, hold.id, isSuccess, navigation]);

  function handleConfirmError(confirmError: unknown) {
    haptics.playError();
    const field = getErrorField(confirmError);
    if (field === 'note' || field === 'clientAddress') {
      form.setFocus(field);
    }
    if (hasErrorCode(confirmError, 'series_changed')) {
      series.previewQuery.refetch();
    }
  }

  function clearFieldError() {
    if (getErrorField(error)) {
      confirmMutation.reset();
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
    paymentChoice.requestPaymentMethod(hold.priceHKD, (paymentMethod) =>
      confirmMutation.mutate(
        { note, clientAddress, laterStarts, paymentMethod },
        { onError: handleConfirmError },
      ),
    );
  }

  if (isSlotLost(error)) {
    return <HoldFailure error={error} onRetry={onHoldAgain} />;
  }
  if (hasExpired || hasErrorCode(error, 'hold_expired')) {
    return (
      <ScrollContent>
        <CheckoutSummary purchase={hold} />
        <CheckoutPolicy hold={hold} isSeries={isSeries} />
        <HoldExpiredSheet isOffer={isOffer} onHoldAgain={onHoldAgain} />
      </ScrollContent>
    );
  }
  return (
    <>
      <ScrollContent ref={scrollViewRef} contentContainerStyle={styles.content}>
        <HoldCountdown
          label={t('checkout.holding')}
          remainingSec={remainingSec}
          durationSec={hold.holdDurationSec}
        />
        <CheckoutSummary purchase={hold} isFirstOfSeries={isSeries} />
        {!hold.instantBooking && (
          <Notice
            tone="info"
            icon="paper-plane-outline"
            message={t('bookings.requestNote.client', { name: hold.provider.name })}
          />
        )}
        {hold.locationType === 'client' && (
          <Card>
            <FormField
              control={control}
              name="clientAddress"
              label={t('checkout.address')}
              hint={t('checkout.addressHint')}
              requestError={error}
              onChange={clearFieldError}
              autoComplete="street-address"
              maxLength={MAX_SHORT_TEXT_LENGTH}
            />
          </Card>
        )}
        {!isOffer && <RepeatWeeklyCard choice={series} disabled={mayBePaid} />}
        <CheckoutPolicy hold={hold} isSeries={isSeries} />
        <PaymentMethodPicker choice={paymentChoice} scrollViewRef={scrollViewRef} />
        <Card>
          <FormField
            control={control}
            name="note"
            label={t('checkout.note')}
            placeholder={t('checkout.notePlaceholder')}
            requestError={error}
            onChange={clearFieldError}
            maxLength={MAX_LONG_TEXT_LENGTH}
            multiline
          />
        </Card>
      </ScrollContent>
      <PaymentBar
        error={paymentChoice.error}
        action={{
          icon: 'lock-closed',
          label: getConfirmLabel(),
          disabled: !series.canConfirm,
          isLoading: isPending || paymentChoice.isBusy,
          onPress: form.handleSubmit(submitBooking),
        }}
      >
        <ChargeNote plan={hold} />
      </PaymentBar>
      <UnsavedChangesGuard hasChanges={Boolean(note || clientAddress) && !mayBePaid} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingBottom: spacing.medium },
});
