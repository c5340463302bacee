import type { PracticeFiles } from '../../services/practice';
import { PCM_SAMPLE_RATE } from './pcm';
import type { Track } from './track';

export const PEAKS_PER_SEC = 50;
export const FRAMES_PER_PEAK = PCM_SAMPLE_RATE / PEAKS_PER_SEC;

export function getPeaksPath(trackId: string): string {
  return `${trackId}/peaks.u8`;
}

/** Returns the mixture's peak amplitude, from 0 to 255, for every 1 / PEAKS_PER_SEC seconds. */
export function readPeaks(
  files: PracticeFiles,
  track: Pick<Track, 'id' | 'frameCount'>,
): Uint8Array {
  return files.readBytes(getPeaksPath(track.id), 0, Math.ceil(track.frameCount / FRAMES_PER_PEAK));
}

/**
 * Reduces peaks to barCount heights from 0 to 1. It averages, because the maxima of a mastered
 * song are all at full scale.
 */
export function summarizePeaks(peaks: Uint8Array, barCount: number): number[] {
  const peaksPerBar = peaks.length / barCount;
  const means = Array.from({ length: barCount }, (_, index) => {
    const bar = peaks.subarray(
      Math.floor(index * peaksPerBar),
      Math.ceil((index + 1) * peaksPerBar),
    );
    return bar.reduce((sum, peak) => sum + peak, 0) / Math.max(1, bar.length);
  });
  const maximum = Math.max(1, ...means);
  return means.map((mean) => mean / maximum);
}
