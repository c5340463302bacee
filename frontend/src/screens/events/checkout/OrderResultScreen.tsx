import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ActionBar from '../../../components/ActionBar';
import AppBar from '../../../components/AppBar';
import ButtonPair from '../../../components/ButtonPair';
import Card from '../../../components/Card';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import StateView from '../../../components/StateView';
import Wordmark from '../../../components/Wordmark';
import type { RootScreenProps } from '../../../navigation/types';
import { useTicketQuery } from '../../../queries/tickets';
import EventHeading from '../EventHeading';

export default function OrderResultScreen({ navigation, route }: RootScreenProps<'OrderResult'>) {
  const { firstTicketId, ticketCount } = route.params;
  const { t } = useTranslation();
  const event = useTicketQuery(firstTicketId).data?.event;

  return (
    <Screen>
      <AppBar leading={null} title={<Wordmark />} />
      <ScrollContent contentContainerStyle={styles.content}>
        <StateView
          isCompact
          icon="checkmark"
          tone="success"
          title={t('events.checkout.confirmedTitle')}
          message={t('events.checkout.confirmedMessage', { count: ticketCount })}
        />
        {event && (
          <Card>
            <EventHeading event={event} />
          </Card>
        )}
      </ScrollContent>
      <ActionBar>
        <ButtonPair
          secondary={{ label: t('common.done'), onPress: navigation.goBack }}
          primary={{
            label: t('events.checkout.viewTickets', { count: ticketCount }),
            onPress: () => navigation.replace('Ticket', { ticketId: firstTicketId }),
          }}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
