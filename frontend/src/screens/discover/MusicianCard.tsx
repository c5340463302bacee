import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ProviderCard } from '../../api/generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import ProviderName from '../../components/ProviderName';
import RemotePhoto from '../../components/RemotePhoto';
import Row from '../../components/Row';
import { radii, spacing } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { formatTime } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import FromPrice from './FromPrice';
import RatingLine from './RatingLine';

export interface ResultCardProps {
  provider: ProviderCard;
  onPress: () => void;
}

export default function MusicianCard({ provider, onPress }: ResultCardProps) {
  const { t } = useTranslation();
  const { formatCategories, formatRelativeDay } = useFormatters();
  const photoWidth = useIsNarrow() ? 64 : 96;
  const [nextStart] = provider.nextStarts;
  const availabilityColor = nextStart ? 'statusSuccess' : 'contentTertiary';

  return (
    <Card padding={spacing.compact} onPress={onPress}>
      <Row gap={spacing.compact} stacksOnLargeText>
        <RemotePhoto photo={provider.photo} style={[styles.photo, { width: photoWidth }]} />
        <Column grows gap={3}>
          <ProviderName provider={provider} />
          <AppText variant="caption" color="contentSecondary">
            {formatCategories(provider)}
          </AppText>
          <RatingLine provider={provider} />
          <Row gap={spacing.tiny} justify="space-between" wraps>
            <Row gap={6}>
              <Icon name="ellipse" size={9} color={availabilityColor} />
              <AppText variant="captionStrong" color={availabilityColor}>
                {nextStart
                  ? `${formatRelativeDay(nextStart)} ${formatTime(nextStart)}`
                  : t('slots.fullyBooked')}
              </AppText>
            </Row>
            <FromPrice provider={provider} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1, borderRadius: radii.button },
});
