import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Attendee, VenueEventResponse } from '../../../api/generated';
import ActionBar from '../../../components/ActionBar';
import ButtonPair from '../../../components/ButtonPair';
import SectionHeader from '../../../components/SectionHeader';
import AttendeeList from './AttendeeList';
import AttendeeRow from './AttendeeRow';
import OrderSheet from './OrderSheet';
import SalesSummary from './SalesSummary';

/** The sales and attendees of an event that has been published. */
export default function SalesView({ event }: { event: VenueEventResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedAttendee, setSelectedAttendee] = useState<Attendee | null>(null);
  const { id: eventId, saleState } = event;
  const isOpen = saleState === 'on_sale' || saleState === 'sold_out';

  return (
    <>
      <AttendeeList
        eventId={eventId}
        renderAttendee={(attendee) => (
          <AttendeeRow attendee={attendee} onPress={() => setSelectedAttendee(attendee)} />
        )}
      >
        <SalesSummary event={event} canCancel={isOpen} />
        <SectionHeader title={t('venueEvents.attendees')} />
      </AttendeeList>
      {isOpen && (
        <ActionBar>
          <ButtonPair
            secondary={{
              label: t('common.edit'),
              onPress: () => navigation.navigate('EventEditor', { eventId }),
            }}
            primary={{
              icon: 'scan-outline',
              label: t('door.title'),
              onPress: () => navigation.navigate('CheckIn', { eventId }),
            }}
          />
        </ActionBar>
      )}
      {selectedAttendee && (
        <OrderSheet
          eventId={eventId}
          attendee={selectedAttendee}
          onClose={() => setSelectedAttendee(null)}
        />
      )}
    </>
  );
}
