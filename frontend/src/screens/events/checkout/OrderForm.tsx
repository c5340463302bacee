import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../../api/errors';
import type { OrderResponse } from '../../../api/generated';
import AppText from '../../../components/AppText';
import HoldCountdown from '../../../components/payment/HoldCountdown';
import PaymentBar from '../../../components/payment/PaymentBar';
import PaymentMethodPicker from '../../../components/payment/PaymentMethodPicker';
import { useHoldStatus } from '../../../components/payment/useHoldStatus';
import { usePaymentChoice } from '../../../components/payment/usePaymentChoice';
import ScrollContent from '../../../components/ScrollContent';
import StateView from '../../../components/StateView';
import { formatPrice } from '../../../i18n/formatters';
import type { RootScreenProps } from '../../../navigation/types';
import { useConfirmOrderMutation } from '../../../queries/events';
import { useServices } from '../../../services/context';
import OrderSummary from './OrderSummary';

interface OrderFormProps {
  order: OrderResponse;
  /** On the phone's clock. */
  expiresAtMs: number;
  onHoldAgain: () => void;
}

export default function OrderForm({ order, expiresAtMs, onHoldAgain }: OrderFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'TicketCheckout'>['navigation']>();
  const { haptics } = useServices();
  const confirmMutation = useConfirmOrderMutation(order.id);
  const paymentChoice = usePaymentChoice(confirmMutation);
  const { remainingSec, hasExpired } = useHoldStatus(expiresAtMs, confirmMutation);
  const { mutate: confirmOrder, data: tickets, isPending, error } = confirmMutation;
  const isFree = order.totalHKD === 0;
  const price = formatPrice(order.totalHKD);

  useEffect(() => {
    if (tickets?.[0]) {
      haptics.playSuccess();
      navigation.replace('OrderResult', {
        firstTicketId: tickets[0].id,
        ticketCount: tickets.length,
      });
    }
  }, [haptics, navigation, tickets]);

  function submitOrder() {
    const options = { onError: haptics.playError };
    if (isFree) {
      confirmOrder({}, options);
    } else {
      paymentChoice.requestPaymentMethod(order.totalHKD, (paymentMethod) =>
        confirmOrder({ paymentMethod }, options),
      );
    }
  }

  const isRefusedAsExpired = hasErrorCode(error, 'order_expired');
  if (isRefusedAsExpired || hasExpired) {
    return (
      <ScrollContent>
        <StateView
          icon="timer-outline"
          tone="warning"
          title={t('events.checkout.expired')}
          message={t(isRefusedAsExpired ? 'errors.order_expired' : 'checkout.notCharged')}
          action={{ label: t('events.checkout.holdAgain'), onPress: onHoldAgain }}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <ScrollContent>
        <HoldCountdown
          label={t('events.checkout.holding')}
          remainingSec={remainingSec}
          durationSec={order.holdDurationSec}
        />
        <OrderSummary order={order} />
        {!isFree && <PaymentMethodPicker choice={paymentChoice} />}
      </ScrollContent>
      <PaymentBar
        error={paymentChoice.error}
        action={{
          icon: isFree ? 'ticket' : 'lock-closed',
          label: isFree ? t('events.checkout.confirmFree') : t('events.checkout.pay', { price }),
          isLoading: isPending || paymentChoice.isBusy,
          onPress: submitOrder,
        }}
      >
        <AppText variant="caption" color="contentSecondary" align="center">
          {t(isFree ? 'events.checkout.freeNote' : 'events.checkout.chargeNote')}
        </AppText>
      </PaymentBar>
    </>
  );
}
