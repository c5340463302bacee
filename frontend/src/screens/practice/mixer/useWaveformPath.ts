import { useMemo } from 'react';

import { isInRange, type TimeRange } from '../../../practice/chords/bars';
import { PEAKS_PER_SEC, summarizePeaks } from '../../../practice/library/peaks';
import { usePlayer } from '../../../store/playerStore';
import { usePeaks } from '../library/usePeaks';
import { type TimeScale, WAVEFORM_HEIGHT } from './timeScale';

const BAR_PITCH = 3.6;
const MAX_BAR_HEIGHT = 0.8 * WAVEFORM_HEIGHT;

/** Returns a function that gives the SVG path of the waveform's visible bars within a range. */
export function useWaveformPath(scale: TimeScale): (range: TimeRange) => string {
  const peaks = usePeaks(usePlayer(({ track }) => track));

  return useMemo(() => {
    const startSec = Math.max(0, scale.startSec);
    const visiblePeaks = peaks.subarray(startSec * PEAKS_PER_SEC, scale.endSec * PEAKS_PER_SEC);
    const durationSec = visiblePeaks.length / PEAKS_PER_SEC;
    const barCount = Math.ceil((durationSec * scale.pointsPerSec) / BAR_PITCH);
    const bars = summarizePeaks(visiblePeaks, barCount).map((level, index) => {
      const timeSec = startSec + ((index + 0.5) * durationSec) / barCount;
      const height = Math.round(level * MAX_BAR_HEIGHT);
      const x = scale.getX(timeSec).toFixed(1);
      return { timeSec, path: `M${x} ${(WAVEFORM_HEIGHT - height) / 2}v${height}` };
    });
    return (range) => bars.map((bar) => (isInRange(range, bar.timeSec) ? bar.path : '')).join('');
  }, [peaks, scale]);
}
