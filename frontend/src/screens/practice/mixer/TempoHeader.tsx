import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../constants/theme';
import { findRangeIndex } from '../../../practice/chords/bars';
import { usePlayer } from '../../../store/playerStore';
import { joinDetails } from '../../../utils/text';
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
        aria-label={joinDetails(t('library.bpm', { bpm: Math.round(bpm) }), t('player.grid.title'))}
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

function BeatIndicator() {
  const { t } = useTranslation();
  const { bar, beatIndex } = usePlayer(({ chart, positionSec }) => {
    const bar = chart.bars[Math.max(0, findRangeIndex(chart.bars, positionSec))];
    return { bar, beatIndex: findRangeIndex(bar?.beats ?? [], positionSec) };
  });

  return (
    bar && (
      <Row gap={6} wraps>
        <AppText variant="caption" color="contentSecondary" isTabular>
          {joinDetails(
            t('player.bar', { first: bar.number }),
            beatIndex >= 0 && t('player.beat', { beat: beatIndex + 1 }),
          )}
        </AppText>
        {bar.beats.map((_, index) => (
          <View key={index} style={[styles.beat, index === beatIndex && styles.currentBeat]} />
        ))}
      </Row>
    )
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 14, paddingBottom: spacing.tiny },
  beat: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.outlineControl },
  currentBeat: { width: 20, backgroundColor: colors.accent },
});
