import { useTranslation } from 'react-i18next';

import type { TicketStatus } from '../api/generated';
import type { Tone } from '../constants/theme';
import type { IconName } from './Icon';
import StatusTag from './StatusTag';

/** A ticket's status, or what happened to its event. */
export type TicketState = TicketStatus | 'cancelled' | 'expired';

export const TICKET_APPEARANCES: Record<TicketState, { tone: Tone; icon: IconName }> = {
  valid: { tone: 'success', icon: 'checkmark-circle' },
  used: { tone: 'neutral', icon: 'checkmark-done' },
  transferred: { tone: 'neutral', icon: 'paper-plane' },
  refunded: { tone: 'info', icon: 'arrow-undo' },
  cancelled: { tone: 'error', icon: 'close-circle' },
  expired: { tone: 'neutral', icon: 'time' },
};

export default function TicketStatusTag({ state }: { state: TicketState }) {
  const { t } = useTranslation();

  return <StatusTag {...TICKET_APPEARANCES[state]} label={t(`tickets.state.${state}`)} />;
}
