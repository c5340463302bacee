import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import AppText from '../../../components/AppText';
import { colors, LARGE_FONT_SCALE } from '../../../constants/theme';
import { formatMinutesAndSeconds } from '../../../i18n/formatters';
import { type Bar, createFreeBar, type TimeRange } from '../../../practice/chords/bars';
import { usePlayer } from '../../../store/playerStore';
import { RULER_HEIGHT, type TimeScale, WAVEFORM_HEIGHT } from './timeScale';

const HEIGHT = RULER_HEIGHT + WAVEFORM_HEIGHT;
const DIVISION_SEC = 3;
/** An upper estimate, for leaving out a label that the card would clip. */
const CHARACTER_WIDTH = 8;

/** Marks bars and beats, or times on a track without bars. */
export default function BeatGrid({ scale, loop }: { scale: TimeScale; loop: TimeRange | null }) {
  const chart = usePlayer((player) => player.chart);
  const hasBars = chart.bars.length > 0;
  const bars = (hasBars ? chart.bars : listTimeDivisions(chart.durationSec)).filter(
    scale.isVisible,
  );
  const drawLines = (ranges: TimeRange[], top: number) =>
    ranges.map(({ startSec }) => `M${scale.getX(startSec)} ${top}V${HEIGHT}`).join('');
  const beats = bars.flatMap((bar) => bar.beats);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={scale.width} height={HEIGHT}>
        <Path d={drawLines(beats, RULER_HEIGHT)} stroke={colors.contentPrimary} opacity={0.08} />
        <Path d={drawLines(bars, 4)} stroke={colors.contentPrimary} opacity={0.3} />
      </Svg>
      {bars.map(({ number, startSec }) => {
        const isBesideHandle = startSec === loop?.startSec || startSec === loop?.endSec;
        const left = scale.getX(startSec) + (isBesideHandle ? 15 : 6);
        const label = hasBars ? String(number) : formatMinutesAndSeconds(startSec);
        if (left < 0 || left + CHARACTER_WIDTH * label.length > scale.width) return null;
        return (
          <AppText
            key={number}
            variant="micro"
            color="contentSecondary"
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
            style={[styles.number, { left }]}
          >
            {label}
          </AppText>
        );
      })}
    </View>
  );
}

function listTimeDivisions(durationSec: number): Bar[] {
  return Array.from({ length: Math.ceil(durationSec / DIVISION_SEC) }, (_, index) =>
    createFreeBar({ startSec: index * DIVISION_SEC, endSec: (index + 1) * DIVISION_SEC }, index, 1),
  );
}

const styles = StyleSheet.create({
  number: { position: 'absolute', top: 3, width: 40 },
});
