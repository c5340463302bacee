import {
  calculateDifferences,
  calculateLogOdds,
  calculateMedian,
  calculateSum,
  findLocalMax,
} from '../../statistics';
import { BEAT_FRAME_RATE, PEAK_RADIUS_FRAMES } from './activations';
import { findBeatPath } from './beatPath';

/** A beat adds to a path's score above this probability and subtracts from it below. */
const NEUTRAL_PROBABILITY = 0.22;
const PROBABILITY_UNCERTAINTY = 0.02;
/** The centre of the log-normal tempo prior: the tempo at which listeners prefer to tap. */
const PREFERRED_BPM = 120;
const TEMPO_PRIOR_COST_PER_SEC = 2;
const OTHER_TEMPO_COST_PER_SEC = 1.5;
const SAME_TEMPO_OCTAVES = 0.3;
/** A path follows eighth notes if every other beat has under this fraction of the probability. */
const MAX_OFFBEAT_RATIO = 0.68;
const MIN_EIGHTH_NOTE_BPM = 116;
/** Beats are compared in short groups, because one extra beat swaps the strong and the weak ones. */
const GROUP_BEAT_COUNT = 8;

/** Returns the frame of each beat, at one metrical level throughout. */
export function findBeatFrames(probabilities: Float32Array): number[] {
  const neutralScore = calculateLogOdds(NEUTRAL_PROBABILITY, PROBABILITY_UNCERTAINTY);
  const scores = probabilities.map(
    (value) => calculateLogOdds(value, PROBABILITY_UNCERTAINTY) - neutralScore,
  );
  const firstPath = findBeatPath(scores, calculateTempoPriorCost);
  const firstPeriod = findPrevailingPeriod(firstPath);
  const followsEighthNotes =
    convertToBpm(firstPeriod) >= MIN_EIGHTH_NOTE_BPM &&
    measureOffbeatRatio(probabilities, firstPath) < MAX_OFFBEAT_RATIO;
  const beatPeriod = followsEighthNotes ? 2 * firstPeriod : firstPeriod;

  // The second search keeps a sparse verse and a busy chorus at one metrical level. A real tempo
  // change outweighs its cost, because the prevailing tempo would miss most beats there.
  return findBeatPath(scores, (period) => {
    if (isSameTempo(period, beatPeriod)) return 0;
    if (followsEighthNotes && isSameTempo(period, firstPeriod)) return Infinity;
    return (OTHER_TEMPO_COST_PER_SEC * period) / BEAT_FRAME_RATE + calculateTempoPriorCost(period);
  });
}

function convertToBpm(periodFrames: number): number {
  return (60 * BEAT_FRAME_RATE) / periodFrames;
}

function isSameTempo(firstPeriod: number, secondPeriod: number): boolean {
  return Math.abs(Math.log2(firstPeriod / secondPeriod)) <= SAME_TEMPO_OCTAVES;
}

function calculateTempoPriorCost(periodFrames: number): number {
  const octaves = Math.log2(convertToBpm(periodFrames) / PREFERRED_BPM);
  return (TEMPO_PRIOR_COST_PER_SEC * periodFrames * octaves ** 2) / BEAT_FRAME_RATE;
}

function findPrevailingPeriod(path: number[]): number {
  // Each interval is repeated once per frame, so the median is weighted by duration.
  return calculateMedian(
    calculateDifferences(path).flatMap((interval) => new Array<number>(interval).fill(interval)),
  );
}

/** Returns the probability at the weaker alternate beats of path, relative to the stronger ones. */
function measureOffbeatRatio(probabilities: Float32Array, path: number[]): number {
  const peaks = path.map((frame) => findLocalMax(probabilities, frame, PEAK_RADIUS_FRAMES));
  let weakSum = 0;
  let strongSum = 0;
  for (let end = GROUP_BEAT_COUNT; end <= peaks.length; end += GROUP_BEAT_COUNT) {
    const group = peaks.slice(end - GROUP_BEAT_COUNT, end);
    const sums = [0, 1].map((parity) =>
      calculateSum(group.filter((_, index) => index % 2 === parity)),
    );
    weakSum += Math.min(...sums);
    strongSum += Math.max(...sums);
  }
  return strongSum > 0 ? weakSum / strongSum : 1;
}
