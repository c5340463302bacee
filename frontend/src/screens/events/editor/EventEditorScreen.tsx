import { useTranslation } from 'react-i18next';

import type { BusinessResponse } from '../../../api/generated';
import { QueryPlaceholder } from '../../../components/QueryView';
import { BlocksSkeleton } from '../../../components/Skeleton';
import type { RootScreenProps } from '../../../navigation/types';
import { useVenueEventQuery } from '../../../queries/venueEvents';
import BusinessScreen from '../../provider/BusinessScreen';
import EventForm from './EventForm';

export default function EventEditorScreen({ route }: RootScreenProps<'EventEditor'>) {
  const { t } = useTranslation();
  const eventId = route.params?.eventId;

  return (
    <BusinessScreen title={t(eventId ? 'venueEvents.edit' : 'venueEvents.create')}>
      {(business) =>
        eventId ? (
          <SavedEventForm business={business} eventId={eventId} />
        ) : (
          <EventForm business={business} />
        )
      }
    </BusinessScreen>
  );
}

function SavedEventForm({ business, eventId }: { business: BusinessResponse; eventId: string }) {
  const eventQuery = useVenueEventQuery(eventId);

  return eventQuery.data ? (
    <EventForm business={business} event={eventQuery.data} />
  ) : (
    <QueryPlaceholder query={eventQuery} skeleton={<BlocksSkeleton heights={[76, 140, 112]} />} />
  );
}
