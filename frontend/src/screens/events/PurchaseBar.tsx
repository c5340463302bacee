import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { EventResponse } from '../../api/generated';
import ActionBar from '../../components/ActionBar';
import ActionButton from '../../components/ActionButton';
import Notice from '../../components/Notice';
import SummaryActionBar from '../../components/SummaryActionBar';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../services/context';
import { useSessionStore } from '../../store/sessionStore';
import type { Selection } from './selection';
import { useEventFormatters } from './useEventFormatters';

export default function PurchaseBar({
  event,
  selection,
}: {
  event: EventResponse;
  selection: Selection;
}) {
  const { t } = useTranslation();
  const { formatLowestPrice, formatTicketPrice } = useEventFormatters();
  const navigation = useNavigation();
  const { paymentTokenizer } = useServices();
  const isOnline = useIsOnline();
  const isOwnEvent = useSessionStore(({ accountId }) => accountId === event.venue.userId);
  const { quantities, ticketCount, totalHkd } = selection;

  function getDisabledReason(): string | undefined {
    if (!isOnline) {
      return t('common.offlineTitle');
    }
    if (totalHkd > 0 && !paymentTokenizer) {
      return t('payment.unavailable');
    }
    return ticketCount === 0 ? t('events.chooseTickets') : undefined;
  }

  if (isOwnEvent) {
    return (
      <ActionBar>
        <ActionButton
          label={t('events.manage')}
          onPress={() => navigation.navigate('VenueEvent', { eventId: event.id }, { pop: true })}
        />
      </ActionBar>
    );
  }
  if (event.saleState !== 'on_sale') {
    return (
      <ActionBar>
        <Notice
          tone={event.saleState === 'cancelled' ? 'error' : 'neutral'}
          icon="information-circle"
          message={t(`events.notOnSale.${event.saleState}`)}
        />
      </ActionBar>
    );
  }
  const disabledReason = getDisabledReason();
  return (
    <SummaryActionBar
      title={ticketCount > 0 ? formatTicketPrice(totalHkd) : formatLowestPrice(event)}
      caption={disabledReason ?? t('tickets.count', { count: ticketCount })}
      action={{
        label: t('events.getTickets'),
        disabled: disabledReason !== undefined,
        onPress: () => navigation.navigate('TicketCheckout', { eventId: event.id, quantities }),
      }}
    />
  );
}
