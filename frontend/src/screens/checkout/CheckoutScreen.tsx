import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/errors';
import AppBar from '../../components/AppBar';
import { QueryPlaceholder } from '../../components/QueryView';
import Screen from '../../components/Screen';
import { BlocksSkeleton } from '../../components/Skeleton';
import StateView from '../../components/StateView';
import type { RootScreenProps } from '../../navigation/types';
import { useHoldQuery } from '../../queries/checkout';
import { useServices } from '../../services/context';
import CheckoutForm, { type CheckoutValues } from './CheckoutForm';
import SlotLostSheet, { isSlotLost } from './SlotLostSheet';

export default function CheckoutScreen({ route }: RootScreenProps<'Checkout'>) {
  const { t } = useTranslation();
  const { paymentTokenizer } = useServices();

  return (
    <Screen>
      <AppBar title={t('checkout.title')} backIcon="close" />
      {paymentTokenizer ? <HeldCheckout {...route.params} /> : <PaymentsUnavailable />}
    </Screen>
  );
}

function HeldCheckout(selection: RootScreenProps<'Checkout'>['route']['params']) {
  const holdQuery = useHoldQuery(
    'offerId' in selection ? selection : { ...selection.offering, start: selection.start },
  );
  // Kept here, so that typed text survives a change of slot or a new hold.
  const form = useForm<CheckoutValues>({
    defaultValues: { note: '', clientAddress: '', weekCount: null },
  });
  const hold = holdQuery.data;

  if (isSlotLost(holdQuery.error)) {
    return <SlotLostSheet error={holdQuery.error} />;
  }
  if (hasErrorCode(holdQuery.error, 'payments_unavailable')) {
    return <PaymentsUnavailable />;
  }
  if (!hold || holdQuery.isError || holdQuery.fetchStatus !== 'idle') {
    return (
      <QueryPlaceholder
        query={holdQuery}
        skeleton={<BlocksSkeleton heights={[44, 140, 196, 158]} />}
      />
    );
  }
  return (
    <CheckoutForm
      hold={hold}
      form={form}
      expiresAt={holdQuery.dataUpdatedAt + hold.expiresInSec * 1000}
      onHoldAgain={holdQuery.refetch}
    />
  );
}

function PaymentsUnavailable() {
  const { t } = useTranslation();

  return (
    <StateView
      icon="card-outline"
      tone="warning"
      title={t('payment.unavailable')}
      message={t('errors.payments_unavailable')}
    />
  );
}
