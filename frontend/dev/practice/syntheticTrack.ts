/** Tracks with exactly known samples, beats and chords, for tests and benchmarks of the player. */
import type { Analysis } from '../../src/practice/chords/corrections';
import { appendPcm, PCM_FULL_SCALE, type PcmSource } from '../../src/practice/library/pcm';
import { STEM_NAMES, type Track } from '../../src/practice/library/track';
import { convertToFrame } from '../../src/practice/playback/stream';
import type { PracticeFiles } from '../../src/services/practice';

interface GridOptions {
  bpm?: number;
  barCount?: number;
  key?: string;
  /** The chords of each bar, which share it equally: 'C G' changes on beat 3. */
  bars?: string[];
}

/** Returns a steady 4/4 grid from 0 s. */
export function createAnalysis({
  bpm = 120,
  key = 'C major',
  bars = [],
  barCount = bars.length,
}: GridOptions): Analysis {
  const getBeatSec = (beatIndex: number) => (beatIndex * 60) / bpm;
  const beats = Array.from({ length: 4 * barCount }, (_, index) => getBeatSec(index));
  const chords = bars.flatMap((bar, barIndex) =>
    bar
      .split(' ')
      .map((name, index, { length }) => ({ t: getBeatSec(4 * (barIndex + index / length)), name })),
  );
  const downbeats = beats.filter((_, index) => index % 4 === 0);
  const durationSec = getBeatSec(beats.length);
  return { durationSec, bpm, beatsPerBar: 4, beats, downbeats, key, chords };
}

/** Returns the record of a fully analysed track. */
export function createTrack(analysis: Analysis): Track {
  return {
    ...analysis,
    id: 'synthetic',
    frameCount: convertToFrame(analysis.durationSec),
    title: 'Synthetic',
    sourcePath: 'synthetic/source.wav',
    sizeBytes: 0,
    importedAt: 0,
    practisedAt: null,
    resumePoint: { positionSec: 0, loopBars: null, bpm: null },
    stages: { music: 'done', stems: 'done' },
  };
}

/** Returns the amplitude at a frame. */
export type Signal = (frame: number) => number;

/** Writes each signal to the left channel only. The track has stems unless a mixture is given. */
export function writeSyntheticTrack(
  files: PracticeFiles,
  analysis: Analysis,
  signals: Partial<Record<PcmSource, Signal>>,
): Track {
  const track = createTrack(analysis);
  const { id, frameCount } = track;
  files.createDirectory(id);
  for (const source of signals.mixture ? (['mixture'] as const) : STEM_NAMES) {
    const signal = signals[source];
    const samples = new Int16Array(2 * frameCount);
    for (let frame = 0; signal && frame < frameCount; frame++) {
      samples[frame] = PCM_FULL_SCALE * signal(frame);
    }
    appendPcm(files, id, source, samples);
  }

  return signals.mixture ? { ...track, stages: { music: 'done', stems: 'needsMemory' } } : track;
}
