import {
  type Activations,
  BEAT_FRAME_RATE,
  CHORD_CLASS_COUNT,
  CHORD_FRAME_RATE,
  PEAK_RADIUS_FRAMES,
  sumFrames,
} from './activations';
import { calculateLogOdds, calculateMean, findLocalMax, findMaxIndex } from '../../statistics';

const CHORD_CONTEXT_FRAMES = 6;
// The following are in log odds.
const CHORD_CHANGE_WEIGHT = 2;
const DOWNBEAT_COST = 0.5;
const SHORT_BAR_COST = 10;
const TRIPLE_METRE_COST = 2;

export interface Bars {
  beatsPerBar: number | null;
  downbeats: number[];
}

/** Returns 0 to 1: how much better two chords fit the frames around `timeSec` than one chord. */
function measureChordChange(chordScores: Float32Array, timeSec: number): number {
  const frame = Math.ceil(timeSec * CHORD_FRAME_RATE);
  const before = sumFrames(
    chordScores,
    CHORD_CLASS_COUNT,
    Math.max(0, frame - CHORD_CONTEXT_FRAMES),
    frame,
  );
  const after = sumFrames(chordScores, CHORD_CLASS_COUNT, frame, frame + CHORD_CONTEXT_FRAMES);
  const unchanged = before.map((score, chordClass) => score + after[chordClass]!);
  const gain = Math.max(...before) + Math.max(...after) - Math.max(...unchanged);
  return 1 - Math.exp(-gain / CHORD_CONTEXT_FRAMES);
}

function scoreDownbeat(activations: Activations, timeSec: number): number {
  const frame = Math.round(timeSec * BEAT_FRAME_RATE);
  const beat = findLocalMax(activations.beat, frame, PEAK_RADIUS_FRAMES);
  const downbeat = findLocalMax(activations.downbeat, frame, PEAK_RADIUS_FRAMES);
  const probability = Math.min(1, (downbeat + 0.01) / (beat + 0.04));
  return (
    calculateLogOdds(probability, 0.02) +
    CHORD_CHANGE_WEIGHT * measureChordChange(activations.chord, timeSec)
  );
}

/** Viterbi search over each beat's position in its bar. Any bar may be cut short, at a cost. */
function findBarPositions(downbeatScores: number[], beatsPerBar: number) {
  let scores = new Array<number>(beatsPerBar).fill(0);
  const positionsBeforeDownbeat = downbeatScores.map((downbeatScore) => {
    const endScores = scores.map((score, position) =>
      position === beatsPerBar - 1 ? score : score - SHORT_BAR_COST,
    );
    const endPosition = findMaxIndex(endScores);
    scores = [endScores[endPosition]! + downbeatScore, ...scores.slice(0, -1)];
    return endPosition;
  });

  const positions = [];
  let position = findMaxIndex(scores);
  for (const endPosition of positionsBeforeDownbeat.reverse()) {
    positions.push(position);
    position = position === 0 ? endPosition : position - 1;
  }
  return { beatsPerBar, positions: positions.reverse(), score: Math.max(...scores) };
}

export function decodeBars(activations: Activations, beats: number[]): Bars {
  if (beats.length === 0) return { beatsPerBar: null, downbeats: [] };

  const scores = beats.map((beat) => scoreDownbeat(activations, beat));
  // Centred scores favour neither more nor fewer downbeats.
  const meanScore = calculateMean(scores);
  const centredScores = scores.map((score) => score - meanScore - DOWNBEAT_COST);
  const quadruple = findBarPositions(centredScores, 4);
  const triple = findBarPositions(centredScores, 3);
  const { beatsPerBar, positions } =
    triple.score > quadruple.score + TRIPLE_METRE_COST ? triple : quadruple;
  return { beatsPerBar, downbeats: beats.filter((_, index) => positions[index] === 0) };
}
