import { useTranslation } from 'react-i18next';

import type { TicketResponse } from '../../api/generated';
import Chip from '../../components/Chip';
import HorizontalList from '../../components/HorizontalList';
import { TICKET_APPEARANCES } from '../../components/TicketStatusTag';
import { useEventTickets } from '../../queries/tickets';

interface TicketSwitcherProps {
  ticket: TicketResponse;
  onSelect: (ticketId: string) => void;
}

/** Lets a group show all of its tickets at the door without returning to the list. */
export default function TicketSwitcher({ ticket, onSelect }: TicketSwitcherProps) {
  const { t } = useTranslation();
  // Sorted by id, so that a ticket keeps its number when a scan moves it down the list.
  const tickets = useEventTickets(ticket.event.id)
    .filter(({ id, status }) => id === ticket.id || status === 'valid' || status === 'used')
    .sort((first, second) => first.id.localeCompare(second.id));

  return (
    tickets.length > 1 && (
      <HorizontalList>
        {tickets.map(({ id, status }, index) => (
          <Chip
            key={id}
            role="radio"
            icon={status === 'valid' ? undefined : TICKET_APPEARANCES[status].icon}
            label={t('tickets.ticketNumber', { number: index + 1 })}
            isSelected={id === ticket.id}
            onPress={() => onSelect(id)}
          />
        ))}
      </HorizontalList>
    )
  );
}
