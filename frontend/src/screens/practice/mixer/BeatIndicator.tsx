import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import { colors, radii } from '../../../constants/theme';
import { findRangeIndex, getBeatNumber } from '../../../practice/chords/bars';
import { usePlayer } from '../../../store/playerStore';
import { joinDetails } from '../../../utils/text';

export default function BeatIndicator() {
  const { t } = useTranslation();
  const beatsPerBar = usePlayer(({ chart }) => chart.beatsPerBar);
  const { bar, beatIndex } = usePlayer(({ chart, positionSec }) => {
    const bar = chart.bars[Math.max(0, findRangeIndex(chart.bars, positionSec))];
    return { bar, beatIndex: findRangeIndex(bar?.beats ?? [], positionSec) };
  });

  if (!bar) return null;
  const beatNumber = beatIndex < 0 ? null : getBeatNumber(bar, beatIndex, beatsPerBar);
  const beatCount = getBeatNumber(bar, bar.beats.length - 1, beatsPerBar);
  return (
    <Row gap={6} wraps>
      <AppText variant="caption" color="contentSecondary" isTabular>
        {joinDetails(
          t('player.bar', { first: bar.number }),
          beatNumber !== null && t('player.beat', { beat: beatNumber }),
        )}
      </AppText>
      {Array.from({ length: beatCount }, (_, index) => (
        <View key={index} style={[styles.beat, index + 1 === beatNumber && styles.currentBeat]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  beat: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.outlineControl },
  currentBeat: { width: 20, backgroundColor: colors.accent },
});
