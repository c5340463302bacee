import { useTranslation } from 'react-i18next';

import ActionButton from '../../components/ActionButton';
import QueryView from '../../components/QueryView';
import { BlocksSkeleton } from '../../components/Skeleton';
import StateView from '../../components/StateView';
import { useEventsQuery } from '../../queries/events';
import { listPageItems } from '../../queries/pagination';
import EventCard from './EventCard';

/** The upcoming events on a venue's profile. */
export default function EventsTab({ venueId }: { venueId: string }) {
  const { t } = useTranslation();
  const eventsQuery = useEventsQuery(venueId);
  const events = listPageItems(eventsQuery.data);

  return (
    <QueryView
      isCompact
      query={eventsQuery}
      skeleton={<BlocksSkeleton heights={[228]} isPadded={false} />}
    >
      {() => (
        <>
          {events.length === 0 && (
            <StateView isCompact icon="mic-outline" title={t('events.emptyTitle')} />
          )}
          {events.map((event) => (
            <EventCard key={event.id} event={event} />
          ))}
          {eventsQuery.hasNextPage && (
            <ActionButton
              variant="tonal"
              label={t('common.showMore')}
              isLoading={eventsQuery.isFetchingNextPage}
              onPress={() => eventsQuery.fetchNextPage()}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
