import { useTranslation } from 'react-i18next';

import type { VenueEventResponse } from '../../../api/generated';
import ActionBar from '../../../components/ActionBar';
import ActionButton from '../../../components/ActionButton';
import AppBar from '../../../components/AppBar';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import PagedList from '../../../components/PagedList';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import { BlocksSkeleton } from '../../../components/Skeleton';
import StateView from '../../../components/StateView';
import { spacing } from '../../../constants/theme';
import { formatPrice } from '../../../i18n/formatters';
import type { RootScreenProps } from '../../../navigation/types';
import { useVenueEventsQuery } from '../../../queries/venueEvents';
import EventHeading from '../EventHeading';
import SaleStateTag from '../SaleStateTag';
import CountBar from './CountBar';

export default function VenueEventsScreen({ navigation }: RootScreenProps<'VenueEvents'>) {
  const { t } = useTranslation();
  const eventsQuery = useVenueEventsQuery();

  function renderEvent(event: VenueEventResponse) {
    return (
      <Card
        padding={spacing.compact}
        onPress={() => navigation.navigate('VenueEvent', { eventId: event.id })}
      >
        <EventHeading event={event} />
        {event.status === 'published' && (
          <CountBar
            label={t('venueEvents.sold')}
            count={event.soldCount}
            maxCount={event.capacity}
          />
        )}
        <Row justify="space-between" wraps>
          <SaleStateTag event={event} />
          {event.grossHKD > 0 && <AppText variant="price">{formatPrice(event.grossHKD)}</AppText>}
        </Row>
      </Card>
    );
  }

  return (
    <Screen>
      <AppBar title={t('events.title')} />
      <PagedList
        query={eventsQuery}
        renderItem={renderEvent}
        skeleton={<BlocksSkeleton heights={[166, 166, 166]} isPadded={false} />}
        empty={
          <StateView
            icon="mic-outline"
            title={t('venueEvents.emptyTitle')}
            message={t('venueEvents.emptyMessage')}
          />
        }
      />
      <ActionBar>
        <ActionButton
          icon="add"
          label={t('venueEvents.create')}
          onPress={() => navigation.navigate('EventEditor')}
        />
      </ActionBar>
    </Screen>
  );
}
