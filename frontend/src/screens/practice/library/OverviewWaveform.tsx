import { useMemo } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { colors } from '../../../constants/theme';
import { readPeaks, summarizePeaks } from '../../../practice/library/peaks';
import type { Track } from '../../../practice/library/track';
import { useServices } from '../../../services/context';

const BAR_COUNT = 72;
const BAR_PITCH = 4.5;
const BAR_WIDTH = 2.5;
const WIDTH = BAR_COUNT * BAR_PITCH;
const HEIGHT = 32;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 28;

interface OverviewWaveformProps {
  track: Track;
  positionSec: number;
}

export default function OverviewWaveform({ track, positionSec }: OverviewWaveformProps) {
  const { files } = useServices().practice;
  const { id, frameCount, durationSec } = track;
  const levels = useMemo(
    () => summarizePeaks(readPeaks(files, { id, frameCount }), BAR_COUNT),
    [files, id, frameCount],
  );
  const playheadX = Math.min(1, positionSec / durationSec) * (WIDTH - BAR_WIDTH);

  return (
    <Svg
      aria-hidden
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="none"
    >
      {levels.map((level, index) => {
        const x = index * BAR_PITCH;
        const height = Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT);
        const fill = x < playheadX ? colors.accent : colors.outlineControl;
        return (
          <Rect
            key={x}
            x={x}
            y={(HEIGHT - height) / 2}
            width={BAR_WIDTH}
            height={height}
            rx={1}
            fill={fill}
          />
        );
      })}
      <Rect x={playheadX} width={BAR_WIDTH} height={HEIGHT} rx={1} fill={colors.contentPrimary} />
    </Svg>
  );
}
