import { useTranslation } from 'react-i18next';

import { isOutcomeUnknown } from '../../../api/errors';
import AppBar from '../../../components/AppBar';
import { QueryPlaceholder } from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import { BlocksSkeleton } from '../../../components/Skeleton';
import StateView from '../../../components/StateView';
import { useFormatters } from '../../../i18n/useFormatters';
import type { RootScreenProps } from '../../../navigation/types';
import { useHeldOrderQuery } from '../../../queries/events';
import OrderForm from './OrderForm';

export default function TicketCheckoutScreen({
  navigation,
  route,
}: RootScreenProps<'TicketCheckout'>) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const orderQuery = useHeldOrderQuery(route.params.eventId, route.params.quantities);
  const { data: order, error } = orderQuery;

  function renderContent() {
    if (error && !isOutcomeUnknown(error)) {
      return (
        <ScrollContent>
          <StateView
            icon="ticket-outline"
            tone="warning"
            title={t('events.checkout.refused')}
            message={formatError(error)}
            action={{ label: t('events.checkout.backToEvent'), onPress: navigation.goBack }}
          />
        </ScrollContent>
      );
    }
    if (!order || error || orderQuery.fetchStatus !== 'idle') {
      const skeleton = <BlocksSkeleton heights={[44, 180, 130, 158]} />;
      return <QueryPlaceholder query={orderQuery} skeleton={skeleton} />;
    }
    return (
      <OrderForm
        order={order}
        expiresAtMs={orderQuery.dataUpdatedAt + order.expiresInSec * 1000}
        onHoldAgain={orderQuery.refetch}
      />
    );
  }

  return (
    <Screen>
      <AppBar title={t('checkout.title')} backIcon="close" />
      {renderContent()}
    </Screen>
  );
}
