import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { spacing } from '../../../constants/theme';
import { usePlayer } from '../../../store/playerStore';
import { joinDetails } from '../../../utils/text';
import { formatBpm } from '../library/labels';
import BeatIndicator from './BeatIndicator';
import BeatSheet from './BeatSheet';

export default function TempoHeader() {
  const { t } = useTranslation();
  const bpm = usePlayer(({ chart }) => chart.bpm);
  const [isCorrecting, setIsCorrecting] = useState(false);

  if (bpm === null) {
    return (
      <AppText variant="captionStrong" color="contentSecondary" style={styles.header}>
        {t('player.noTempo')}
      </AppText>
    );
  }
  return (
    <Row justify="space-between" wraps style={styles.header}>
      <Touchable
        aria-label={joinDetails(formatBpm(t, bpm), t('player.grid.title'))}
        hitSlop={spacing.small}
        onPress={() => setIsCorrecting(true)}
      >
        <Row gap={spacing.tiny} align="baseline">
          <AppText variant="headline">{Math.round(bpm)}</AppText>
          <AppText variant="label" color="contentSecondary">
            {t('player.bpm')}
          </AppText>
          <Icon name="create-outline" color="contentSecondary" />
        </Row>
      </Touchable>
      <BeatIndicator />
      {isCorrecting && <BeatSheet onClose={() => setIsCorrecting(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 14, paddingBottom: spacing.tiny },
});
