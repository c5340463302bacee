import {
  type Activations,
  BASS_CLASS_COUNT,
  CHORD_CLASS_COUNT,
  CHORD_FRAME_RATE,
  NO_CHORD_CLASS,
  SILENCE_POWER,
  sumFrames,
} from './activations';
import { type ChordSegment, getChordPitchClasses } from './chordVocabulary';
import { findMaxIndex } from '../../statistics';

// Costs of a chord change, in log probability.
const DOWNBEAT_CHANGE_COST = 2;
const BEAT_CHANGE_COST = 5;
const OFFBEAT_CHANGE_COST = 11;
/** Replaces the model's scores in silent frames. It is mild, so a chord lasts through a short rest. */
const SILENCE_SCORES = new Float32Array(CHORD_CLASS_COUNT).fill(-1, 0, NO_CHORD_CLASS);
/** Mean log probability by which another chord tone must beat the root to be named as the bass. */
const INVERSION_MARGIN = 0.7;

interface ChangePoint {
  timeSec: number;
  cost: number;
}

/** Returns, per frame, the time and the cost of a chord change. Changes on the grid are cheaper. */
function listChangePoints(frameCount: number, beats: number[], downbeats: number[]): ChangePoint[] {
  const changePoints = Array.from({ length: frameCount }, (_, frame) => ({
    timeSec: frame / CHORD_FRAME_RATE,
    cost: OFFBEAT_CHANGE_COST,
  }));
  const downbeatSet = new Set(downbeats);
  for (const timeSec of beats) {
    const cost = downbeatSet.has(timeSec) ? DOWNBEAT_CHANGE_COST : BEAT_CHANGE_COST;
    changePoints[Math.ceil(timeSec * CHORD_FRAME_RATE)] = { timeSec, cost };
  }
  return changePoints.slice(0, frameCount);
}

/** Viterbi search for each frame's chord class. */
function findChordPath({ chord, power }: Activations, changePoints: ChangePoint[]): number[] {
  const scores = new Float64Array(CHORD_CLASS_COUNT);
  const previousClasses = new Uint8Array(chord.length);
  changePoints.forEach(({ cost }, frame) => {
    const row = frame * CHORD_CLASS_COUNT;
    const frameScores = power[frame]! < SILENCE_POWER ? SILENCE_SCORES : chord.subarray(row);
    const bestClass = findMaxIndex(scores);
    const changeScore = scores[bestClass]! - cost;
    for (let chordClass = 0; chordClass < CHORD_CLASS_COUNT; chordClass++) {
      const isChange = changeScore > scores[chordClass]!;
      previousClasses[row + chordClass] = isChange ? bestClass : chordClass;
      scores[chordClass] =
        (isChange ? changeScore : scores[chordClass]!) + frameScores[chordClass]!;
    }
  });

  const path = [];
  let chordClass = findMaxIndex(scores);
  for (let frame = changePoints.length - 1; frame >= 0; frame--) {
    path.push(chordClass);
    chordClass = previousClasses[frame * CHORD_CLASS_COUNT + chordClass]!;
  }
  return path.reverse();
}

function findInversion(
  bass: Float32Array,
  chordClass: number,
  startFrame: number,
  endFrame: number,
) {
  const sums = sumFrames(bass, BASS_CLASS_COUNT, startFrame, endFrame);
  const pitchClasses = getChordPitchClasses(chordClass);
  const scores = pitchClasses.map((pitchClass) => sums[pitchClass]! / (endFrame - startFrame));
  scores[0]! += INVERSION_MARGIN;
  return findMaxIndex(scores);
}

/** Returns consecutive segments that cover the track from 0 to `durationSec`. */
export function decodeChords(
  activations: Activations,
  { durationSec, beats, downbeats }: { durationSec: number; beats: number[]; downbeats: number[] },
): ChordSegment[] {
  const changePoints = listChangePoints(
    Math.floor(durationSec * CHORD_FRAME_RATE),
    beats,
    downbeats,
  );
  const path = findChordPath(activations, changePoints);
  const startFrames = [...path.keys()].filter((frame) => path[frame] !== path[frame - 1]);
  return startFrames.map((startFrame, index) => {
    const endFrame = startFrames[index + 1] ?? path.length;
    const chordClass = path[startFrame]!;
    return {
      startSec: changePoints[startFrame]!.timeSec,
      endSec: changePoints[endFrame]?.timeSec ?? durationSec,
      chordClass,
      inversion:
        chordClass === NO_CHORD_CLASS
          ? 0
          : findInversion(activations.bass, chordClass, startFrame, endFrame),
    };
  });
}
