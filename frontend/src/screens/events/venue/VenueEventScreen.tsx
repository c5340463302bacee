import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Attendee, VenueEventResponse } from '../../../api/generated';
import ActionBar from '../../../components/ActionBar';
import ActionButton from '../../../components/ActionButton';
import AppBar from '../../../components/AppBar';
import ButtonPair from '../../../components/ButtonPair';
import LinkButton from '../../../components/LinkButton';
import Notice from '../../../components/Notice';
import { QueryPlaceholder, StaleDataBanner } from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import SectionHeader from '../../../components/SectionHeader';
import { BlocksSkeleton } from '../../../components/Skeleton';
import type { RootScreenProps } from '../../../navigation/types';
import { useVenueEventQuery } from '../../../queries/venueEvents';
import AttendeeList from './AttendeeList';
import AttendeeRow from './AttendeeRow';
import EventRemovalSheet from './EventRemovalSheet';
import OrderSheet from './OrderSheet';
import SalesSummary from './SalesSummary';

export default function VenueEventScreen({ navigation, route }: RootScreenProps<'VenueEvent'>) {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const eventQuery = useVenueEventQuery(eventId);
  const [selectedAttendee, setSelectedAttendee] = useState<Attendee | null>(null);
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);
  const event = eventQuery.data;

  function openEditor() {
    navigation.navigate('EventEditor', { eventId });
  }

  function renderRemovalButton(label: string) {
    return <LinkButton color="statusError" label={label} onPress={() => setIsRemovalOpen(true)} />;
  }

  function renderDraft(draft: VenueEventResponse) {
    return (
      <>
        <StaleDataBanner query={eventQuery} />
        <ScrollContent>
          <Notice tone="info" icon="eye-off-outline" message={t('events.notOnSale.draft')} />
          <SalesSummary
            event={draft}
            action={renderRemovalButton(t('venueEvents.delete.action'))}
          />
        </ScrollContent>
        <ActionBar>
          <ActionButton label={t('venueEvents.editAndPublish')} onPress={openEditor} />
        </ActionBar>
      </>
    );
  }

  function renderSales(event: VenueEventResponse) {
    const isOpen = event.saleState === 'on_sale' || event.saleState === 'sold_out';
    return (
      <>
        <AttendeeList
          eventId={eventId}
          renderAttendee={(attendee) => (
            <AttendeeRow attendee={attendee} onPress={() => setSelectedAttendee(attendee)} />
          )}
        >
          <SalesSummary
            event={event}
            action={isOpen && renderRemovalButton(t('venueEvents.cancel.action'))}
          />
          <SectionHeader title={t('venueEvents.attendees')} />
        </AttendeeList>
        {isOpen && (
          <ActionBar>
            <ButtonPair
              secondary={{ label: t('common.edit'), onPress: openEditor }}
              primary={{
                icon: 'scan-outline',
                label: t('door.title'),
                onPress: () => navigation.navigate('CheckIn', { eventId }),
              }}
            />
          </ActionBar>
        )}
      </>
    );
  }

  return (
    <Screen>
      <AppBar title={t('events.manage')} />
      {!event && (
        <QueryPlaceholder
          query={eventQuery}
          skeleton={<BlocksSkeleton heights={[130, 190, 64]} />}
        />
      )}
      {event && (event.status === 'draft' ? renderDraft(event) : renderSales(event))}
      {event && isRemovalOpen && (
        <EventRemovalSheet event={event} onClose={() => setIsRemovalOpen(false)} />
      )}
      {selectedAttendee && (
        <OrderSheet
          eventId={eventId}
          attendee={selectedAttendee}
          onClose={() => setSelectedAttendee(null)}
        />
      )}
    </Screen>
  );
}
