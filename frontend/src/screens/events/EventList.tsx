import { useTranslation } from 'react-i18next';

import PagedList from '../../components/PagedList';
import { BlocksSkeleton } from '../../components/Skeleton';
import StateView from '../../components/StateView';
import { spacing } from '../../constants/theme';
import { useEventsQuery } from '../../queries/events';
import EventCard from './EventCard';

export default function EventList() {
  const { t } = useTranslation();

  return (
    <PagedList
      query={useEventsQuery()}
      gap={spacing.compact}
      renderItem={(event) => <EventCard event={event} />}
      skeleton={<BlocksSkeleton heights={[228, 228, 228]} isPadded={false} />}
      empty={
        <StateView
          icon="mic-outline"
          title={t('events.emptyTitle')}
          message={t('events.emptyMessage')}
        />
      }
    />
  );
}
