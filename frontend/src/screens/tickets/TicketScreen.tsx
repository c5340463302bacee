import { useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import type { TicketResponse } from '../../api/generated';
import ActionBar from '../../components/ActionBar';
import ActionButton from '../../components/ActionButton';
import AppBar from '../../components/AppBar';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import QueryView from '../../components/QueryView';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { BlocksSkeleton } from '../../components/Skeleton';
import { spacing } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatTime } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../navigation/types';
import { useTicketQuery } from '../../queries/tickets';
import TicketCard from './TicketCard';
import { getTicketState } from './ticketState';
import TicketSwitcher from './TicketSwitcher';
import TransferSheet from './TransferSheet';

export default function TicketScreen({ navigation, route }: RootScreenProps<'Ticket'>) {
  const { ticketId } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const now = useCurrentTime();
  const ticketQuery = useTicketQuery(ticketId);
  const [isTransferOpen, setIsTransferOpen] = useState(false);

  function renderTicket(ticket: TicketResponse) {
    const state = getTicketState(ticket, now);
    const canTransfer = state === 'valid' && now <= Date.parse(ticket.transferDeadline);
    return (
      <>
        <ScrollContent onRefresh={ticketQuery.refetch}>
          <TicketSwitcher
            ticket={ticket}
            onSelect={(id) => navigation.setParams({ ticketId: id })}
          />
          <TicketCard ticket={ticket} state={state} />
          {state === 'valid' && <TransferNote ticket={ticket} canTransfer={canTransfer} />}
        </ScrollContent>
        {canTransfer && (
          <ActionBar>
            <ActionButton
              variant="outlined"
              icon="paper-plane-outline"
              label={t(isOnline ? 'tickets.transfer.title' : 'tickets.transfer.offline')}
              disabled={!isOnline}
              onPress={() => setIsTransferOpen(true)}
            />
          </ActionBar>
        )}
      </>
    );
  }

  return (
    <Screen>
      <AppBar title={t('tickets.ticket')} />
      <QueryView query={ticketQuery} skeleton={<BlocksSkeleton heights={[280, 280]} />}>
        {renderTicket}
      </QueryView>
      {isTransferOpen && (
        <TransferSheet ticketId={ticketId} onClose={() => setIsTransferOpen(false)} />
      )}
    </Screen>
  );
}

function TransferNote({ ticket, canTransfer }: { ticket: TicketResponse; canTransfer: boolean }) {
  const { formatDate } = useFormatters();
  const deadline = ticket.transferDeadline;

  return (
    <Row gap={spacing.compact} align="flex-start">
      <Icon name="information-circle-outline" size={22} color="contentSecondary" />
      <AppText variant="caption" color="contentSecondary" grows>
        <Trans
          i18nKey={canTransfer ? 'tickets.transfer.note' : 'tickets.transfer.closedNote'}
          values={{ time: formatTime(deadline), date: formatDate(deadline, 'monthDay') }}
          components={{ strong: <AppText variant="captionStrong" /> }}
        />
      </AppText>
    </Row>
  );
}
