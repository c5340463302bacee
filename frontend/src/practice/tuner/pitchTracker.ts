import { PitchDetector } from 'pitchy';

// The search runs on decimated samples, because its FFT is slow without a JIT. At about 12 kHz,
// SEARCH_LENGTH samples hold more than two periods of the lowest frequency.
const SEARCH_SAMPLE_RATE = 12_000;
const SEARCH_LENGTH = 1024;
const MIN_FREQUENCY_HZ = 28;
const HIGH_FREQUENCY_HZ = 600;
const MAX_FREQUENCY_HZ = 2200;
const MIN_CLARITY = 0.88;
/** RMS, about -66 dBFS. */
const MIN_VOLUME = 0.0005;
/** Refinement measures whole periods over about this lag, which divides its error by their count. */
const REFINEMENT_LAG_SEC = 0.01;
const MAX_REFINEMENT_STEPS = 8;
const ATTACK_AMPLITUDE_RATIO = 1.5;
const DECAYED_AMPLITUDE_RATIO = 0.3;
const HARMONIC_TOLERANCE = 0.05;

/** Takes consecutive buffers of any length, and returns the current frequency in Hz or null. */
export type PitchTracker = (samples: Float32Array, sampleRate: number) => number | null;

export function createPitchTracker(): PitchTracker {
  const detector = PitchDetector.forFloat32Array(SEARCH_LENGTH);
  detector.minVolumeAbsolute = MIN_VOLUME;
  const filterDecay = createDecayFilter();
  let recentSamples = new Float32Array(0);

  return (samples, sampleRate) => {
    const factor = Math.ceil(sampleRate / SEARCH_SAMPLE_RATE);
    if (recentSamples.length !== factor * SEARCH_LENGTH)
      recentSamples = new Float32Array(factor * SEARCH_LENGTH);
    const newSamples = samples.subarray(-recentSamples.length);
    recentSamples.set(recentSamples.subarray(newSamples.length));
    recentSamples.set(newSamples, recentSamples.length - newSamples.length);

    const decimated = decimateSamples(recentSamples, factor);
    const [coarseHz, clarity] = detector.findPitch(decimated, sampleRate / factor);
    const isPitched =
      clarity >= MIN_CLARITY && coarseHz >= MIN_FREQUENCY_HZ && coarseHz <= MAX_FREQUENCY_HZ;
    const frequencyHz = isPitched ? refineFrequency(recentSamples, sampleRate, coarseHz) : null;
    return filterDecay(frequencyHz, Math.max(...decimated));
  };
}

/**
 * As a note dies away, an overtone or a sympathetic string can outlast it. The filter drops such a
 * frequency until the amplitude rises again.
 */
function createDecayFilter(): (frequencyHz: number | null, amplitude: number) => number | null {
  let noteHz = 0;
  let peakAmplitude = 0;
  let previousAmplitude = 0;

  return (frequencyHz, amplitude) => {
    const isAttack = amplitude > ATTACK_AMPLITUDE_RATIO * previousAmplitude;
    peakAmplitude = isAttack ? amplitude : Math.max(peakAmplitude, amplitude);
    previousAmplitude = amplitude;
    if (frequencyHz === null) return null;

    const ratio = Math.max(frequencyHz / noteHz, noteHz / frequencyHz);
    const isHarmonic = ratio > 1.5 && Math.abs(ratio - Math.round(ratio)) < HARMONIC_TOLERANCE;
    if (isHarmonic && amplitude < DECAYED_AMPLITUDE_RATIO * peakAmplitude) return null;
    noteHz = frequencyHz;
    return frequencyHz;
  };
}

function refineFrequency(samples: Float32Array, sampleRate: number, coarseHz: number): number {
  const estimatedHz = correctSubharmonic(samples, sampleRate, coarseHz);
  const period = refineLag(samples, sampleRate / estimatedHz);
  const periodCount = Math.ceil(REFINEMENT_LAG_SEC * estimatedHz);
  const lag = periodCount === 1 ? period : refineLag(samples, periodCount * period);
  return (periodCount * sampleRate) / lag;
}

/** A high note's period can fall between two decimated samples, so the search finds a multiple. */
function correctSubharmonic(samples: Float32Array, sampleRate: number, coarseHz: number): number {
  const measureDifferenceAt = (lag: number) =>
    measureDifference(samples, Math.round(lag), SEARCH_LENGTH);
  const candidatesHz = [4, 3, 2]
    .map((multiple) => multiple * coarseHz)
    .filter((frequencyHz) => frequencyHz > HIGH_FREQUENCY_HZ && frequencyHz <= MAX_FREQUENCY_HZ);
  const isPeriodicAt = (lag: number) =>
    measureDifferenceAt(lag) < (1 - MIN_CLARITY) * measureDifferenceAt(0.4 * lag);
  return candidatesHz.find((frequencyHz) => isPeriodicAt(sampleRate / frequencyHz)) ?? coarseHz;
}

/** Averages each group of factor samples, and removes the microphone's constant offset. */
function decimateSamples(samples: Float32Array, factor: number): Float32Array {
  const output = new Float32Array(SEARCH_LENGTH);
  let total = 0;
  for (let index = 0; index < SEARCH_LENGTH; index++) {
    let sum = 0;
    for (let offset = 0; offset < factor; offset++) sum += samples[index * factor + offset]!;
    output[index] = sum / factor;
    total += sum;
  }
  return output.map((sample) => sample - total / samples.length);
}

function measureDifference(samples: Float32Array, lag: number, length: number): number {
  let sum = 0;
  for (let index = 0; index < length; index++) {
    const difference = samples[index]! - samples[index + lag]!;
    sum += difference * difference;
  }
  return sum;
}

/** Returns the lag near estimatedLag at which the samples repeat best, to a fraction of a sample. */
function refineLag(samples: Float32Array, estimatedLag: number): number {
  let lag = Math.round(estimatedLag);
  const length = samples.length - lag - MAX_REFINEMENT_STEPS - 1;
  const measureDifferenceAt = (offset: number) => measureDifference(samples, lag + offset, length);
  let [before, centre, after] = [
    measureDifferenceAt(-1),
    measureDifferenceAt(0),
    measureDifferenceAt(1),
  ];

  for (let step = 0; step < MAX_REFINEMENT_STEPS; step++) {
    if (centre < before && centre <= after) {
      return lag + (before - after) / (2 * (before - 2 * centre + after));
    }
    const isRising = before < after;
    lag += isRising ? -1 : 1;
    [before, centre, after] = isRising
      ? [measureDifferenceAt(-1), before, centre]
      : [centre, after, measureDifferenceAt(1)];
  }
  return estimatedLag;
}
