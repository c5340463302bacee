import type { TicketResponse } from '../../api/generated';
import type { TicketState } from '../../components/TicketStatusTag';

export function getTicketState({ status, event }: TicketResponse, nowMs: number): TicketState {
  if (status === 'refunded' && event.status === 'cancelled') {
    return 'cancelled';
  }
  return status === 'valid' && nowMs >= Date.parse(event.end) ? 'expired' : status;
}
