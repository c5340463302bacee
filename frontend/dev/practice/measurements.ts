import { PCM_SAMPLE_RATE } from '../../src/practice/library/pcm';
import type { Signal } from './syntheticTrack';

// Jest resolves each use of a global through its sandbox, which is slow in a per-sample loop.
const { abs, cos, hypot, max, PI, sin } = Math;

const ONSET_THRESHOLD = 0.005;
/** A sound ends after this many frames below ONSET_THRESHOLD. */
const SILENCE_FRAME_COUNT = 100;

export function createTone(frequencyHz: number, amplitude = 0.2): Signal {
  return (frame) => amplitude * sin((2 * PI * frequencyHz * frame) / PCM_SAMPLE_RATE);
}

export function sliceSeconds(samples: Float32Array, startSec: number, endSec: number) {
  return samples.subarray(startSec * PCM_SAMPLE_RATE, endSec * PCM_SAMPLE_RATE);
}

/** Returns the amplitude of one frequency, through a Hann window. */
export function measureTone(samples: Float32Array, frequencyHz: number): number {
  let [real, imaginary] = [0, 0];
  samples.forEach((sample, frame) => {
    const weighted = sample * sin((PI * frame) / samples.length) ** 2;
    const phase = (2 * PI * frequencyHz * frame) / PCM_SAMPLE_RATE;
    real += weighted * cos(phase);
    imaginary += weighted * sin(phase);
  });
  return (4 * hypot(real, imaginary)) / samples.length;
}

/** Returns the largest difference between samples and expected. */
export function measureError(samples: Float32Array, expected: Signal = () => 0): number {
  return samples.reduce((error, sample, frame) => max(error, abs(sample - expected(frame))), 0);
}

export function measureLargestStep(samples: Float32Array): number {
  return measureError(samples.subarray(1), (frame) => samples[frame]!);
}

/** Returns each burst of sound between silences. */
export function findSounds(samples: Float32Array) {
  const sounds: { startFrame: number; peakFrame: number; peak: number }[] = [];
  let lastFrame = -Infinity;
  for (let frame = 0; frame < samples.length; frame++) {
    const peak = abs(samples[frame]!);
    if (peak < ONSET_THRESHOLD) continue;
    if (frame - lastFrame > SILENCE_FRAME_COUNT) {
      sounds.push({ startFrame: frame, peakFrame: frame, peak });
    } else if (peak > sounds.at(-1)!.peak) {
      Object.assign(sounds.at(-1)!, { peakFrame: frame, peak });
    }
    lastFrame = frame;
  }
  return sounds;
}
