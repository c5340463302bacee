import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import type { VenueEventResponse } from '../../../api/generated';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import { formatPrice } from '../../../i18n/formatters';
import { joinDetails } from '../../../utils/text';
import EventHeading from '../EventHeading';
import SaleStateTag from '../SaleStateTag';
import { useEventFormatters } from '../useEventFormatters';
import CountBar from './CountBar';
import EventRemovalButton from './EventRemovalButton';

interface SalesSummaryProps {
  event: VenueEventResponse;
  canCancel: boolean;
}

export default function SalesSummary({ event, canCancel }: SalesSummaryProps) {
  const { t } = useTranslation();
  const { formatTicketPrice } = useEventFormatters();
  const statistics = [
    { label: t('venueEvents.sold'), value: `${event.soldCount} / ${event.capacity}` },
    { label: t('door.admitted'), value: String(event.admittedCount) },
    { label: t('venueEvents.gross'), value: formatPrice(event.grossHKD) },
  ];

  return (
    <Card>
      <EventHeading event={event} />
      <Row justify="space-between" wraps>
        <SaleStateTag event={event} />
        {canCancel && <EventRemovalButton event={event} />}
      </Row>
      <Divider />
      <Row justify="space-between" wraps>
        {statistics.map(({ label, value }) => (
          <Column key={label} accessible>
            <AppText variant="label" color="contentSecondary">
              {label}
            </AppText>
            <AppText variant="title">{value}</AppText>
          </Column>
        ))}
      </Row>
      {event.entryTypes.map(({ id, name, priceHKD, soldCount, quota }) => (
        <CountBar
          key={id}
          label={joinDetails(name, formatTicketPrice(priceHKD))}
          count={soldCount}
          maxCount={quota}
        />
      ))}
    </Card>
  );
}
