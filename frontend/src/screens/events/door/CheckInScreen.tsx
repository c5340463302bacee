import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppBar from '../../../components/AppBar';
import OptionSheet from '../../../components/OptionSheet';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import StateView from '../../../components/StateView';
import { useFormatters } from '../../../i18n/useFormatters';
import type { RootScreenProps } from '../../../navigation/types';
import { listPageItems } from '../../../queries/pagination';
import { useVenueEventsQuery } from '../../../queries/venueEvents';
import { joinDetails } from '../../../utils/text';
import CheckInPanel, { CheckInSkeleton } from './CheckInPanel';

export default function CheckInScreen({ navigation, route }: RootScreenProps<'CheckIn'>) {
  const eventId = route.params?.eventId;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const eventsQuery = useVenueEventsQuery();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const eventOptions = listPageItems(eventsQuery.data)
    .filter(({ status }) => status === 'published')
    .map(({ id, start, title }) => ({ value: id, label: joinDetails(formatDate(start), title) }));
  const nextEventId = eventOptions[0]?.value;

  // Stored in the route, so that the door never switches events when the list changes.
  useEffect(() => {
    if (!eventId && nextEventId) {
      navigation.setParams({ eventId: nextEventId });
    }
  }, [eventId, navigation, nextEventId]);

  return (
    <Screen>
      <AppBar title={t('door.title')} />
      {eventId ? (
        <CheckInPanel
          key={eventId}
          eventId={eventId}
          onChangeEvent={eventOptions.length > 1 ? () => setIsPickerOpen(true) : undefined}
        />
      ) : (
        <QueryView query={eventsQuery} skeleton={<CheckInSkeleton />}>
          {() =>
            !nextEventId && (
              <ScrollContent>
                <StateView
                  icon="scan-outline"
                  title={t('door.emptyTitle')}
                  message={t('door.emptyMessage')}
                  action={{
                    label: t('venueEvents.create'),
                    onPress: () => navigation.replace('EventEditor'),
                  }}
                />
              </ScrollContent>
            )
          }
        </QueryView>
      )}
      {eventId && isPickerOpen && (
        <OptionSheet
          title={t('door.chooseEvent')}
          options={eventOptions}
          value={eventId}
          onChange={(value) => navigation.setParams({ eventId: value })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
