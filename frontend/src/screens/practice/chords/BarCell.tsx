import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../constants/theme';
import { findRange } from '../../../practice/chords/bars';
import type { ChartBar } from '../../../practice/chords/chart';
import { formatChord } from '../../../practice/chords/chordNames';
import { usePlayer } from '../../../store/playerStore';
import { joinDetails } from '../../../utils/text';

/** Longer text uses a smaller font. */
const MAX_HEADING_LENGTH = 5;

interface BarCellProps {
  bar: ChartBar;
  onPress: (bar: ChartBar) => void;
  onLongPress: (bar: ChartBar) => void;
}

export default function BarCell({ bar, onPress, onLongPress }: BarCellProps) {
  const { t } = useTranslation();
  const isCurrent = usePlayer(
    ({ chart, positionSec }) => findRange(chart.bars, positionSec) === bar,
  );
  const loop = usePlayer((player) => player.loop);
  const isLooped = loop !== null && bar.startSec >= loop.startSec && bar.endSec <= loop.endSec;
  const text = bar.chords.map(({ name }) => formatChord(name)).join('  ');
  const isLong = text.length > MAX_HEADING_LENGTH;

  return (
    <Touchable
      aria-label={joinDetails(t('player.bar', { first: bar.number }), text)}
      aria-selected={isCurrent}
      onPress={() => onPress(bar)}
      onLongPress={() => onLongPress(bar)}
      style={[styles.cell, isLooped && styles.looped, isCurrent && styles.current]}
    >
      <Row justify="space-between" style={styles.corners}>
        <AppText variant="micro" color={isCurrent ? 'onAccent' : 'contentTertiary'}>
          {bar.number}
        </AppText>
        <AppText variant="micro" color={isCurrent ? 'onAccent' : 'accent'}>
          {bar.startSec === loop?.startSec && 'A'}
          {bar.endSec === loop?.endSec && 'B'}
        </AppText>
      </Row>
      <AppText
        variant={isLong ? 'labelStrong' : 'heading'}
        color={isCurrent ? 'onAccent' : 'contentPrimary'}
        align="center"
        numberOfLines={Math.min(2, bar.chords.length)}
        adjustsFontSizeToFit
        style={[isLong && styles.longText, bar.chords.length > 2 && styles.denseText]}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingTop: spacing.small,
    borderRadius: radii.field,
    backgroundColor: colors.backgroundCard,
  },
  // Two lines stay clear of the bar number, whatever the locale's line height.
  longText: { lineHeight: 14, marginTop: 6 },
  denseText: { fontSize: 10 },
  looped: { backgroundColor: colors.accentContainer },
  current: { backgroundColor: colors.accent },
  corners: { position: 'absolute', top: 2, left: 7, right: 7 },
});
