import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TicketResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import IconText from '../../components/IconText';
import ListSectionTitle from '../../components/ListSectionTitle';
import PagedList from '../../components/PagedList';
import RemotePhoto from '../../components/RemotePhoto';
import Row from '../../components/Row';
import { CardListSkeleton } from '../../components/Skeleton';
import StateView from '../../components/StateView';
import TicketStatusTag from '../../components/TicketStatusTag';
import { radii, spacing } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useFormatters } from '../../i18n/useFormatters';
import { useTicketsQuery } from '../../queries/tickets';
import { joinDetails } from '../../utils/text';
import { getTicketState } from './ticketState';

const PHOTO_SIZE = 72;

export default function TicketList() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const ticketsQuery = useTicketsQuery();
  const isLargeText = useIsLargeText();
  const now = useCurrentTime();

  function getSectionTitle(ticket: TicketResponse): string {
    return t(getTicketState(ticket, now) === 'valid' ? 'tickets.upcoming' : 'tickets.history');
  }

  function renderTicket(ticket: TicketResponse, previousTicket: TicketResponse | undefined) {
    return (
      <>
        <ListSectionTitle
          title={getSectionTitle(ticket)}
          previousTitle={previousTicket && getSectionTitle(previousTicket)}
        />
        <Card
          padding={spacing.compact}
          onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}
        >
          <Row gap={spacing.compact}>
            {!isLargeText && <RemotePhoto photo={ticket.event.photo} style={styles.photo} />}
            <Column grows gap={2}>
              <AppText variant="bodyStrong">{ticket.event.title}</AppText>
              <AppText variant="caption" color="contentSecondary">
                {joinDetails(ticket.event.venue.name, ticket.entryTypeName)}
              </AppText>
              <Row gap={spacing.tiny} justify="space-between" wraps>
                <IconText icon="time-outline">{formatDateTime(ticket.event.start)}</IconText>
                <TicketStatusTag state={getTicketState(ticket, now)} />
              </Row>
            </Column>
          </Row>
        </Card>
      </>
    );
  }

  return (
    <PagedList
      query={ticketsQuery}
      renderItem={renderTicket}
      skeleton={<CardListSkeleton imageSize={PHOTO_SIZE} />}
      empty={
        <StateView
          icon="ticket-outline"
          title={t('tickets.emptyTitle')}
          message={t('tickets.emptyMessage')}
          action={{
            label: t('tickets.emptyAction'),
            onPress: () => navigation.navigate('Tickets', { segment: 'whatsOn' }),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radii.button },
});
