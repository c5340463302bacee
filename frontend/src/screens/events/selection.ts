import type { EventResponse } from '../../api/generated';
import type { TicketQuantities } from '../../queries/events';

export interface Selection {
  /** Has no zero quantities. */
  quantities: TicketQuantities;
  ticketCount: number;
  totalHkd: number;
  /** How many more tickets the order limit and the event's capacity allow. */
  addableCount: number;
}

/** Limits the requested quantities to what can be ordered now. */
export function buildSelection(
  event: Pick<EventResponse, 'entryTypes' | 'maxTicketsPerOrder' | 'remainingCount'>,
  requestedQuantities: TicketQuantities,
): Selection {
  const maxCount = Math.min(event.maxTicketsPerOrder, event.remainingCount);
  const quantities: TicketQuantities = {};
  let ticketCount = 0;
  let totalHkd = 0;
  for (const { id, priceHKD, remainingCount } of event.entryTypes) {
    const quantity = Math.min(requestedQuantities[id] ?? 0, remainingCount, maxCount - ticketCount);
    if (quantity > 0) {
      quantities[id] = quantity;
      ticketCount += quantity;
      totalHkd += quantity * priceHKD;
    }
  }
  return { quantities, ticketCount, totalHkd, addableCount: maxCount - ticketCount };
}
