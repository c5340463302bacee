import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import PhotoLabel from '../../components/PhotoLabel';
import ProviderName from '../../components/ProviderName';
import RemotePhoto from '../../components/RemotePhoto';
import Row from '../../components/Row';
import StatusTag from '../../components/StatusTag';
import { spacing } from '../../constants/theme';
import { formatTime } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/text';
import FromPrice from './FromPrice';
import type { ResultCardProps } from './MusicianCard';
import RatingLine from './RatingLine';

export default function VenueCard({ provider, onPress }: ResultCardProps) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const { rooms, nextStarts } = provider;
  const roomDetails =
    rooms &&
    joinDetails(
      t('discover.roomCount', { count: rooms.count }),
      rooms.minCapacity === rooms.maxCapacity
        ? t('common.people', { count: rooms.maxCapacity })
        : t('discover.capacityRange', { min: rooms.minCapacity, max: rooms.maxCapacity }),
    );

  return (
    <Card padding={0} gap={0} onPress={onPress}>
      <RemotePhoto photo={provider.photo} isLarge style={styles.photo} />
      {provider.instantBooking && <PhotoLabel icon="flash" label={t('discover.instant')} />}
      <Column gap={2} style={styles.details}>
        <Row justify="space-between" wraps style={{ rowGap: 0 }}>
          <ProviderName provider={provider} variant="heading" />
          <FromPrice provider={provider} />
        </Row>
        <RatingLine provider={provider} details={roomDetails} />
        <Row gap={6} wraps style={styles.times}>
          {nextStarts.map((start) => (
            <StatusTag key={start} tone="success" label={formatTime(start)} />
          ))}
          <AppText variant="label" color="contentSecondary">
            {nextStarts[0] ? formatRelativeDay(nextStarts[0]) : t('slots.fullyBooked')}
          </AppText>
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { height: 136 },
  details: { padding: spacing.compact, paddingTop: 10 },
  times: { marginTop: 6 },
});
