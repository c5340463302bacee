import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import { useEventTickets } from '../../queries/tickets';

/** Opens the valid tickets that the user already has for an event. */
export default function OwnTicketsRow({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tickets = useEventTickets(eventId).filter(({ status }) => status === 'valid');
  const [firstTicket] = tickets;

  return (
    firstTicket && (
      <ListGroup>
        <ListRow
          icon="ticket"
          color="statusSuccess"
          title={t('events.ownTickets', { count: tickets.length })}
          onPress={() => navigation.navigate('Ticket', { ticketId: firstTicket.id }, { pop: true })}
        />
      </ListGroup>
    )
  );
}
