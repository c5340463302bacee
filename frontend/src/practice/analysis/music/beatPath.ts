import { findMaxIndex } from '../../statistics';

/** Cost of a tempo change, per unit of natural-log tempo ratio. */
const TEMPO_CHANGE_COST = 60;
/** Beat periods in frames: 214 to 50 BPM. */
const MIN_PERIOD = 14;
const MAX_PERIOD = 60;
/** Cost of one beat interval that is a frame longer or shorter than the current period. */
const JITTER_COST = 0.3;

/**
 * Finds the beat frames with the highest total of `beatScores` minus the cost of tempo changes.
 *
 * This is the Viterbi algorithm over (beat frame, period) states, with periods in frames from
 * MIN_PERIOD to MAX_PERIOD. The path covers all of `beatScores`.
 */
export function findBeatPath(
  beatScores: Float32Array,
  getPeriodCost: (periodFrames: number) => number,
): number[] {
  const frameCount = beatScores.length;
  const periodCount = MAX_PERIOD - MIN_PERIOD + 1;
  const periods = Array.from({ length: periodCount }, (_, index) => MIN_PERIOD + index);
  const periodCosts = periods.map(getPeriodCost);
  const stepCosts = periods.map((period) => TEMPO_CHANGE_COST / period);
  // Per state: the best score of a path that leaves this beat at this period, and its previous state.
  const scores = new Float32Array(frameCount * periodCount);
  const previousStates = new Int32Array(frameCount * periodCount);

  function relaxState(state: number, neighbour: number, cost: number) {
    if (scores[neighbour]! - cost > scores[state]!) {
      scores[state] = scores[neighbour]! - cost;
      previousStates[state] = previousStates[neighbour]!;
    }
  }

  for (let frame = 0; frame < frameCount; frame++) {
    const row = frame * periodCount;
    for (let index = 0; index < periodCount; index++) {
      const exactState = row + index - (MIN_PERIOD + index) * periodCount;
      let bestState = exactState;
      let bestScore = exactState < 0 ? 0 : scores[exactState]!;
      if (exactState >= periodCount) {
        const earlier = exactState - periodCount;
        const later = exactState + periodCount;
        const jitteredState = scores[earlier]! > scores[later]! ? earlier : later;
        if (scores[jitteredState]! - JITTER_COST > bestScore) {
          bestState = jitteredState;
          bestScore = scores[jitteredState]! - JITTER_COST;
        }
      }
      scores[row + index] = bestScore + beatScores[frame]! - periodCosts[index]!;
      previousStates[row + index] = bestState;
      if (index > 0) relaxState(row + index, row + index - 1, stepCosts[index]!);
    }
    for (let index = periodCount - 1; index > 0; index--) {
      relaxState(row + index - 1, row + index, stepCosts[index]!);
    }
  }

  // A path may end at any state whose next beat would be past the last frame.
  const finalStates = periods.flatMap((period, index) =>
    Array.from(
      { length: Math.min(frameCount, period) },
      (_, offset) => (frameCount - 1 - offset) * periodCount + index,
    ),
  );
  const finalState = finalStates[findMaxIndex(finalStates.map((state) => scores[state]!))]!;
  const frames = [];
  for (let state = finalState; state >= 0; state = previousStates[state]!) {
    frames.push(Math.floor(state / periodCount));
  }
  return frames.reverse();
}
