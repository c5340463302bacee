import { useTranslation } from 'react-i18next';

import AppBar from '../../../components/AppBar';
import IconButton from '../../../components/IconButton';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import { BlocksSkeleton } from '../../../components/Skeleton';
import type { RootScreenProps } from '../../../navigation/types';
import { useVenueEventQuery } from '../../../queries/venueEvents';
import DraftView from './DraftView';
import SalesView from './SalesView';

export default function VenueEventScreen({ navigation, route }: RootScreenProps<'VenueEvent'>) {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const eventQuery = useVenueEventQuery(eventId);
  const event = eventQuery.data;
  const isPublic = event !== undefined && event.status !== 'draft';

  return (
    <Screen>
      <AppBar
        title={t('events.manage')}
        trailing={
          isPublic && (
            <IconButton
              icon="eye-outline"
              label={t('venueEvents.viewAsBuyer')}
              onPress={() => navigation.navigate('Event', { eventId })}
            />
          )
        }
      />
      {isPublic ? (
        <SalesView event={event} />
      ) : (
        <QueryView query={eventQuery} skeleton={<BlocksSkeleton heights={[130, 190, 64]} />}>
          {(draft) => <DraftView draft={draft} />}
        </QueryView>
      )}
    </Screen>
  );
}
