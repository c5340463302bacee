import type { ModelSession } from '../../../services/practice';
import { PCM_SAMPLE_RATE } from '../../library/pcm';

export const BEAT_FRAME_RATE = 50;
export const CHORD_FRAME_RATE = 10;
/** A beat's probability peaks within this many frames of the beat. */
export const PEAK_RADIUS_FRAMES = 2;

/** A chord class is `12 * qualityIndex + rootPitchClass`, and the last class is no chord. */
export const NO_CHORD_CLASS = 132;
export const CHORD_CLASS_COUNT = NO_CHORD_CLASS + 1;
/** Twelve pitch classes, then no bass note. */
export const BASS_CLASS_COUNT = 13;
/** -70 dBFS. */
export const SILENCE_POWER = 1e-7;

// The graph has a fixed input length. Outputs within CONTEXT_SEC of either end are discarded.
const WINDOW_SEC = 40;
const CONTEXT_SEC = 4;
const STEP_SEC = WINDOW_SEC - 2 * CONTEXT_SEC;

const VALUES_PER_SECOND = {
  beat: BEAT_FRAME_RATE,
  downbeat: BEAT_FRAME_RATE,
  chord: CHORD_FRAME_RATE * CHORD_CLASS_COUNT,
  bass: CHORD_FRAME_RATE * BASS_CLASS_COUNT,
  power: CHORD_FRAME_RATE,
};

type OutputName = keyof typeof VALUES_PER_SECOND;

const OUTPUT_NAMES = Object.keys(VALUES_PER_SECOND) as OutputName[];

/**
 * The model's outputs for a whole track. `beat` and `downbeat` are probabilities, `chord` and `bass`
 * are frame-major weighted log probabilities, and `power` is the mean square of the samples.
 */
export type Activations = Record<OutputName, Float32Array>;

export interface MusicAnalysisInput {
  frameCount: number;
  /** Returns planar stereo at PCM_SAMPLE_RATE, with zeros outside the track. */
  readFrames(startFrame: number, frameCount: number): Int16Array;
  runModel: ModelSession['run'];
  onProgress?(fraction: number): void;
}

export async function computeActivations(input: MusicAnalysisInput): Promise<Activations> {
  const durationSec = input.frameCount / PCM_SAMPLE_RATE;
  const activations = Object.fromEntries(
    OUTPUT_NAMES.map((name) => [
      name,
      new Float32Array(Math.ceil(durationSec) * VALUES_PER_SECOND[name]),
    ]),
  ) as Activations;

  const windowFrameCount = WINDOW_SEC * PCM_SAMPLE_RATE;
  for (let startSec = 0; startSec < durationSec; startSec += STEP_SEC) {
    const data = input.readFrames((startSec - CONTEXT_SEC) * PCM_SAMPLE_RATE, windowFrameCount);
    const outputs = await input.runModel<Record<OutputName, { data: Float32Array }>>({
      audio: { data, dims: [2, windowFrameCount] },
    });
    const keptSec = Math.min(STEP_SEC, Math.ceil(durationSec) - startSec);
    for (const name of OUTPUT_NAMES) {
      const rate = VALUES_PER_SECOND[name];
      const kept = outputs[name].data.subarray(CONTEXT_SEC * rate, (CONTEXT_SEC + keptSec) * rate);
      activations[name].set(kept, startSec * rate);
    }
    input.onProgress?.(Math.min(1, (startSec + STEP_SEC) / durationSec));
  }
  return activations;
}

/** Returns the per-class sum of frame-major `values` from `startFrame` up to `endFrame`. */
export function sumFrames(
  values: Float32Array,
  classCount: number,
  startFrame: number,
  endFrame: number,
): Float32Array {
  const sums = new Float32Array(classCount);
  const endIndex = Math.min(values.length, endFrame * classCount);
  for (let index = startFrame * classCount; index < endIndex; index++) {
    sums[index % classCount]! += values[index]!;
  }
  return sums;
}
