import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { EventResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import DateBlock from '../../components/DateBlock';
import RemotePhoto from '../../components/RemotePhoto';
import Row from '../../components/Row';
import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatTime } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/text';
import SaleStateTag from './SaleStateTag';
import { useEventFormatters } from './useEventFormatters';

export default function EventCard({ event }: { event: EventResponse }) {
  const { formatLowestPrice, formatVenue } = useEventFormatters();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const hasDateBlock = !useIsLargeText();
  const startLabel = hasDateBlock ? formatTime(event.start) : formatDateTime(event.start);

  return (
    <Card padding={0} gap={0} onPress={() => navigation.navigate('Event', { eventId: event.id })}>
      <RemotePhoto photo={event.photo} isLarge style={styles.photo} />
      <Row gap={spacing.compact} style={styles.details}>
        {hasDateBlock && <DateBlock date={event.start} />}
        <Column grows gap={2}>
          <AppText variant="heading">{event.title}</AppText>
          <AppText variant="caption" color="contentSecondary">
            {joinDetails(startLabel, formatVenue(event))}
          </AppText>
          <Row justify="space-between" wraps>
            <AppText variant="price" color="accent">
              {formatLowestPrice(event)}
            </AppText>
            <SaleStateTag event={event} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { height: 136 },
  details: { padding: spacing.compact },
});
