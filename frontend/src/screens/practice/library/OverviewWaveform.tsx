import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../../constants/theme';
import { summarizePeaks } from '../../../practice/library/peaks';
import type { Track } from '../../../practice/library/track';
import { usePeaks } from './usePeaks';

const BAR_PITCH = 4;
const BAR_STROKE = { strokeWidth: 2.25, strokeLinecap: 'round' } as const;
const HEIGHT = 32;
const MAX_BAR_HEIGHT = 24;

interface OverviewWaveformProps {
  track: Track;
  positionSec: number;
}

export default function OverviewWaveform({ track, positionSec }: OverviewWaveformProps) {
  const [width, setWidth] = useState(0);
  const peaks = usePeaks(track);
  const barCount = Math.floor(width / BAR_PITCH);
  const bars = useMemo(
    () =>
      summarizePeaks(peaks, barCount).map((level, index) => drawBar(index, level * MAX_BAR_HEIGHT)),
    [peaks, barCount],
  );
  const playedCount = Math.round(Math.min(1, positionSec / track.durationSec) * (barCount - 1));

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.waveform}
    >
      <Svg width="100%" height={HEIGHT}>
        <Path d={bars.slice(0, playedCount).join('')} stroke={colors.accent} {...BAR_STROKE} />
        <Path d={bars.slice(playedCount).join('')} stroke={colors.outlineControl} {...BAR_STROKE} />
        <Path
          d={drawBar(playedCount, HEIGHT - BAR_PITCH)}
          stroke={colors.contentPrimary}
          {...BAR_STROKE}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}

function drawBar(index: number, height: number): string {
  return `M${(index + 0.5) * BAR_PITCH} ${(HEIGHT - height) / 2}v${Math.max(1, height)}`;
}

const styles = StyleSheet.create({
  waveform: { height: HEIGHT },
});
