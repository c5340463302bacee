import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventResponse } from '../../api/generated';
import AppBar from '../../components/AppBar';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import { BlocksSkeleton } from '../../components/Skeleton';
import type { RootScreenProps } from '../../navigation/types';
import { type TicketQuantities, useEventQuery } from '../../queries/events';
import EntryTypePicker from './EntryTypePicker';
import EventDescription from './EventDescription';
import EventOverview from './EventOverview';
import OwnTicketsRow from './OwnTicketsRow';
import PurchaseBar from './PurchaseBar';
import SaleStateTag from './SaleStateTag';
import { buildSelection } from './selection';

export default function EventScreen({ route }: RootScreenProps<'Event'>) {
  const { t } = useTranslation();
  const eventQuery = useEventQuery(route.params.eventId, { isVisible: useIsFocused() });

  return (
    <Screen>
      <AppBar title={t('events.event')} />
      <QueryView query={eventQuery} skeleton={<BlocksSkeleton heights={[190, 30, 180, 130]} />}>
        {(event) => <EventContent key={event.id} event={event} onRefresh={eventQuery.refetch} />}
      </QueryView>
    </Screen>
  );
}

interface EventContentProps {
  event: EventResponse;
  onRefresh: () => Promise<unknown>;
}

function EventContent({ event, onRefresh }: EventContentProps) {
  const { t } = useTranslation();
  const [quantities, setQuantities] = useState<TicketQuantities>(() => {
    const firstOnSale = event.entryTypes.find(({ remainingCount }) => remainingCount > 0);
    return firstOnSale ? { [firstOnSale.id]: 1 } : {};
  });
  const selection = buildSelection(event, quantities);

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <EventOverview event={event} />
        <OwnTicketsRow eventId={event.id} />
        <SectionHeader title={t('tickets.title')}>
          <SaleStateTag event={event} />
        </SectionHeader>
        <EntryTypePicker event={event} selection={selection} onChange={setQuantities} />
        <EventDescription description={event.description} />
      </ScrollContent>
      <PurchaseBar event={event} selection={selection} />
    </>
  );
}
