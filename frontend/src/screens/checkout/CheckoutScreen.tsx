import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { hasErrorCode } from '../../api/errors';
import AppBar from '../../components/AppBar';
import { QueryPlaceholder } from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { BlocksSkeleton } from '../../components/Skeleton';
import StateView from '../../components/StateView';
import type { RootScreenProps } from '../../navigation/types';
import { useHoldQuery } from '../../queries/checkout';
import { useServices } from '../../services/context';
import CheckoutForm, { type CheckoutValues } from './CheckoutForm';
import HoldFailure from './HoldFailure';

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
  const { t } = useTranslation();
  const holdQuery = useHoldQuery(
    'offerId' in selection ? selection : { ...selection.offering, start: selection.slot.start },
  );
  const hold = holdQuery.data;
  // Kept here, so that typed text survives a change of slot or a new hold.
  const form = useForm<CheckoutValues>({
    defaultValues: { note: '', clientAddress: '', weekCount: null },
    resolver: zodResolver(
      z.object({
        note: z.string(),
        clientAddress:
          hold?.locationType === 'client'
            ? z.string().trim().min(1, t('errors.address_required'))
            : z.string(),
        weekCount: z.number().nullable(),
      }),
    ),
  });

  if (holdQuery.isPending || holdQuery.fetchStatus !== 'idle') {
    return (
      <ScrollContent>
        <QueryPlaceholder
          query={holdQuery}
          skeleton={<BlocksSkeleton heights={[44, 140, 56, 196, 158]} isPadded={false} />}
        />
      </ScrollContent>
    );
  }
  if (holdQuery.isError) {
    return hasErrorCode(holdQuery.error, 'payments_unavailable') ? (
      <PaymentsUnavailable />
    ) : (
      <HoldFailure error={holdQuery.error} onRetry={holdQuery.refetch} />
    );
  }
  return (
    <CheckoutForm
      hold={holdQuery.data}
      form={form}
      expiresAtMs={holdQuery.dataUpdatedAt + holdQuery.data.expiresInSec * 1000}
      onHoldAgain={holdQuery.refetch}
    />
  );
}

function PaymentsUnavailable() {
  const { t } = useTranslation();

  return (
    <ScrollContent>
      <StateView
        icon="card-outline"
        tone="warning"
        title={t('payment.unavailable')}
        message={t('errors.payments_unavailable')}
      />
    </ScrollContent>
  );
}
