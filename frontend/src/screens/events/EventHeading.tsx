import { StyleSheet } from 'react-native';

import type { EventSummary } from '../../api/generated';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import IconText from '../../components/IconText';
import RemotePhoto from '../../components/RemotePhoto';
import Row from '../../components/Row';
import { radii, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/text';

export default function EventHeading({ event }: { event: EventSummary }) {
  const { formatPeriod } = useFormatters();
  const isLargeText = useIsLargeText();

  return (
    <Row gap={spacing.compact}>
      {!isLargeText && <RemotePhoto photo={event.photo} style={styles.photo} />}
      <Column grows gap={2}>
        <AppText variant="heading">{event.title}</AppText>
        <IconText icon="calendar-outline">{formatPeriod(event)}</IconText>
        <IconText icon="location-outline">{joinDetails(event.venue.name, event.roomName)}</IconText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: 64, height: 64, borderRadius: radii.button },
});
