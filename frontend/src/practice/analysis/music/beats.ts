import {
  calculateDifferences,
  calculateMean,
  calculateMedian,
  calculateSum,
  findLocalMax,
} from '../../statistics';
import { BEAT_FRAME_RATE, PEAK_RADIUS_FRAMES } from './activations';
import { findBeatFrames } from './tempo';

const MIN_BEAT_COUNT = 6;
/** The grid starts at the first beat with this probability and ends at the last. */
const MIN_BEAT_PROBABILITY = 0.15;
/** The mean probability at beats must exceed that of all frames by this much. Noise stays below. */
const MIN_PULSE_CONTRAST = 0.22;
const SMOOTHING_RADIUS_BEATS = 2;
const MAX_SMOOTHING_SEC = 0.025;

/** Returns the centroid of the probabilities around `frame`, in seconds. */
function interpolateBeatTime(probabilities: Float32Array, frame: number): number {
  const startFrame = Math.max(0, frame - PEAK_RADIUS_FRAMES);
  const weights = Array.from(
    probabilities.subarray(startFrame, frame + PEAK_RADIUS_FRAMES + 1),
    (probability) => probability ** 2 + 1e-4,
  );
  const offset =
    calculateSum(weights.map((weight, index) => weight * index)) / calculateSum(weights);
  return (startFrame + offset) / BEAT_FRAME_RATE;
}

/** Removes timing jitter, which a metronome makes audible, without flattening tempo changes. */
function smoothBeatTimes(beats: number[]): number[] {
  return beats.map((beat, index) => {
    const radius = Math.min(SMOOTHING_RADIUS_BEATS, index, beats.length - 1 - index);
    const shiftSec = calculateMean(beats.slice(index - radius, index + radius + 1)) - beat;
    return beat + Math.max(-MAX_SMOOTHING_SEC, Math.min(MAX_SMOOTHING_SEC, shiftSec));
  });
}

/** Returns beat times in seconds, or none if `probabilities` has no pulse. */
export function decodeBeats(probabilities: Float32Array): number[] {
  const getPeak = (frame: number) => findLocalMax(probabilities, frame, PEAK_RADIUS_FRAMES);
  const path = findBeatFrames(probabilities);
  const detected = path.filter((frame) => getPeak(frame) >= MIN_BEAT_PROBABILITY);
  if (detected.length < MIN_BEAT_COUNT) return [];

  const [firstFrame, lastFrame] = [detected[0]!, detected.at(-1)!];
  const background = calculateMean([...probabilities.subarray(firstFrame, lastFrame)]);
  if (calculateMean(detected.map(getPeak)) - background < MIN_PULSE_CONTRAST) return [];

  const beats = path
    .filter((frame) => frame >= firstFrame && frame <= lastFrame)
    .map((frame) => interpolateBeatTime(probabilities, frame));
  return smoothBeatTimes(beats).map((beat) => Math.round(beat * 1000) / 1000);
}

/** Returns the prevailing tempo, ignoring passages more than 10% from the median. */
export function calculateBpm(beats: number[]): number | null {
  if (beats.length < 2) return null;
  const intervalsSec = calculateDifferences(beats);
  const medianSec = calculateMedian(intervalsSec);
  const typicalSec = intervalsSec.filter((interval) => Math.abs(interval / medianSec - 1) < 0.1);
  return Math.round(600 / calculateMean(typicalSec)) / 10;
}
