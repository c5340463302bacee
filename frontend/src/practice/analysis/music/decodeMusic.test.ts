import { Chord, Note } from 'tonal';

import {
  type Activations,
  BASS_CLASS_COUNT,
  BEAT_FRAME_RATE,
  CHORD_CLASS_COUNT,
  CHORD_FRAME_RATE,
  NO_CHORD_CLASS,
} from './activations';
import { CHORD_SYMBOLS } from './chordVocabulary';
import { decodeMusic } from './decodeMusic';
import { calculateDifferences } from '../../statistics';

const DURATION_SEC = 40;

/** Returns the outputs for audible sound with no pulse and no chord. */
function createActivations(): Activations {
  const frameCount = DURATION_SEC * CHORD_FRAME_RATE;
  const activations = {
    beat: new Float32Array(DURATION_SEC * BEAT_FRAME_RATE),
    downbeat: new Float32Array(DURATION_SEC * BEAT_FRAME_RATE),
    chord: new Float32Array(frameCount * CHORD_CLASS_COUNT),
    bass: new Float32Array(frameCount * BASS_CLASS_COUNT),
    power: new Float32Array(frameCount).fill(0.01),
  };
  setChord(activations, 'N', 0, DURATION_SEC);
  return activations;
}

function setChord({ chord, bass }: Activations, name: string, startSec: number, endSec: number) {
  const [root, symbol, bassNote] = Chord.tokenize(name);
  const chordClass = root ? 12 * CHORD_SYMBOLS.indexOf(symbol) + Note.chroma(root) : NO_CHORD_CLASS;
  const bassClass = root ? Note.chroma(bassNote || root) : 12;
  for (let frame = startSec * CHORD_FRAME_RATE; frame < endSec * CHORD_FRAME_RATE; frame++) {
    chord.subarray(frame * CHORD_CLASS_COUNT).fill(-4, 0, CHORD_CLASS_COUNT)[chordClass] = 0;
    bass.subarray(frame * BASS_CLASS_COUNT).fill(-4, 0, BASS_CLASS_COUNT)[bassClass] = 0;
  }
}

function listBeats(bpm: number, startSec = 0, endSec = DURATION_SEC): number[] {
  const length = Math.floor(((endSec - startSec) * bpm) / 60);
  return Array.from({ length }, (_, index) => startSec + (index * 60) / bpm);
}

function addPulses(probabilities: Float32Array, timesSec: number[], peak = 0.9) {
  for (const centre of timesSec.map((timeSec) => timeSec * BEAT_FRAME_RATE)) {
    for (let frame = Math.max(0, Math.round(centre) - 4); frame < centre + 4; frame++) {
      probabilities[frame] = peak * Math.exp(-0.3 * (frame - centre) ** 2);
    }
  }
}

function decodePulses(beats: number[], downbeats: number[] = []) {
  const activations = createActivations();
  addPulses(activations.beat, beats);
  addPulses(activations.downbeat, downbeats);
  return decodeMusic(activations, DURATION_SEC);
}

/** Decodes space-separated chords that last two seconds each. */
function decodeProgression(progression: string) {
  const activations = createActivations();
  const names = progression.split(' ');
  names.forEach((name, index) => setChord(activations, name, 2 * index, 2 * index + 2));
  const { key, chords } = decodeMusic(activations, 2 * names.length);
  return { key, progression: chords.map(({ name }) => name).join(' ') };
}

describe('beats', () => {
  test.each([56, 72, 97.5, 133, 200])('a clear pulse at %d BPM gives that tempo', (bpm) => {
    expect(decodePulses(listBeats(bpm)).bpm).toBeCloseTo(bpm, 0);
  });

  test('beat times are finer than the 20 ms frames', () => {
    const expected = listBeats(97, 1.007);

    expect(decodePulses(expected).beats).toEqual(expected.map((time) => expect.closeTo(time, 2)));
  });

  test('the grid covers only the part of the track that has a pulse', () => {
    expect(decodePulses(listBeats(120, 10, 30)).beats).toEqual(listBeats(120, 10, 30));
  });

  test('the grid continues through a break', () => {
    const { beats } = decodePulses([...listBeats(120, 1, 17), ...listBeats(120, 21)]);

    expect(beats).toEqual(listBeats(120, 1));
  });

  test('the grid follows a tempo change', () => {
    const { beats } = decodePulses([...listBeats(90, 0, 20), ...listBeats(125, 20)]);

    expect(calculateDifferences(beats).at(5)).toBeCloseTo(60 / 90, 2);
    expect(calculateDifferences(beats).at(-5)).toBeCloseTo(60 / 125, 2);
  });

  test('accented off-beats in one section do not double its tempo', () => {
    const activations = createActivations();
    addPulses(activations.beat, listBeats(80, 1));
    addPulses(activations.beat, listBeats(80, 25.375), 0.6);

    expect(decodeMusic(activations, DURATION_SEC).beats).toHaveLength(listBeats(80, 1).length);
  });

  test.each([
    [0.5, 76],
    [0.75, 152],
  ])('a pulse at 76 BPM with off-beats of probability %d gives %i BPM', (probability, expected) => {
    const activations = createActivations();
    addPulses(activations.beat, listBeats(152, 1), probability);
    addPulses(activations.beat, listBeats(76, 1));

    expect(decodeMusic(activations, DURATION_SEC).bpm).toBeCloseTo(expected, 0);
  });

  test('a slow song keeps its tempo through a chorus of even eighth notes', () => {
    const activations = createActivations();
    addPulses(activations.beat, listBeats(150), 0.45);
    addPulses(activations.beat, [...listBeats(75), ...listBeats(150, 16, 26)]);

    expect(decodeMusic(activations, DURATION_SEC).beats).toHaveLength(listBeats(75).length);
  });

  test('an equal probability in every frame, as noise has, gives no tempo', () => {
    const activations = createActivations();
    activations.beat.fill(0.3);

    expect(decodeMusic(activations, DURATION_SEC).bpm).toBeNull();
  });

  test('beats that the model predicts in silence are dropped', () => {
    const activations = createActivations();
    addPulses(activations.beat, listBeats(120, 1));
    activations.power.fill(0, 19.8 * CHORD_FRAME_RATE);

    expect(decodeMusic(activations, DURATION_SEC).beats).toEqual(listBeats(120, 1, 20));
  });

  test('a few isolated onsets give no tempo', () => {
    expect(decodePulses([3, 11.3, 24.1])).toMatchObject({ bpm: null, beats: [], downbeats: [] });
  });
});

describe('bars', () => {
  const beats = listBeats(120, 1);

  test.each([3, 4])('a downbeat every %i beats gives that metre after a pickup', (beatsPerBar) => {
    const downbeats = beats.filter((_, index) => index % beatsPerBar === 1);

    expect(decodePulses(beats, downbeats)).toMatchObject({ beatsPerBar, downbeats });
  });

  test('a bar of two beats shifts the later downbeats', () => {
    const downbeats = beats.filter((_, index) => index % 4 === (index <= 40 ? 0 : 2));

    expect(decodePulses(beats, downbeats)).toMatchObject({ beatsPerBar: 4, downbeats });
  });

  test('unaccented beats are grouped in fours', () => {
    expect(decodePulses(beats).beatsPerBar).toBe(4);
  });

  test('chord changes mark the downbeats of unaccented beats', () => {
    const activations = createActivations();
    addPulses(activations.beat, beats);
    const changes = listBeats(30, 2.5, 38.5);
    changes.forEach((time, index) => setChord(activations, index % 2 ? 'C' : 'G', time, time + 2));

    expect(decodeMusic(activations, DURATION_SEC).downbeats).toEqual([...changes, 38.5]);
  });
});

describe('chords', () => {
  test.each(CHORD_SYMBOLS)('the chord A%s keeps its name', (symbol) => {
    expect(decodeProgression(`C A${symbol} C`).progression).toBe(`C A${symbol} C`);
  });

  test('a bass note other than the root gives a slash chord', () => {
    expect(decodeProgression('G D/F# Em Em7/D').progression).toBe('G D/F# Em Em7/D');
  });

  test('a bass note outside the chord is ignored', () => {
    expect(decodeProgression('G C/F# G').progression).toBe('G C G');
  });

  test('a change just before a downbeat moves to the downbeat', () => {
    const activations = createActivations();
    addPulses(activations.beat, listBeats(120));
    addPulses(activations.downbeat, listBeats(30));
    setChord(activations, 'C', 3.9, DURATION_SEC);

    expect(decodeMusic(activations, DURATION_SEC).chords.at(-1)).toEqual({ t: 4, name: 'C' });
  });

  test('a brief misdetection does not interrupt a chord', () => {
    const activations = createActivations();
    setChord(activations, 'C', 0, DURATION_SEC);
    setChord(activations, 'F', 5, 5.3);

    expect(decodeMusic(activations, DURATION_SEC).chords).toEqual([{ t: 0, name: 'C' }]);
  });

  test('silence has no chord and no key, whatever the model outputs', () => {
    const activations = createActivations();
    setChord(activations, 'C', 0, DURATION_SEC);
    activations.power.fill(0);

    expect(decodeMusic(activations, DURATION_SEC)).toMatchObject({ key: null, chords: [] });
  });

  test.each([
    ['D# G# A#7 Cm D#', 'Eb Ab Bb7 Cm Eb'],
    ['E Dbm Gbm7 B/Eb E', 'E C#m F#m7 B/D# E'],
    ['C Dbdim7 Dm G A# C', 'C C#dim7 Dm G Bb C'],
  ])('%s is spelled for its key as %s', (progression, expected) => {
    expect(decodeProgression(progression).progression).toBe(expected);
  });
});

test.each([
  ['C G Am F C', 'C major'],
  ['Am Dm E7 Am', 'A minor'],
  ['Cm7 F7 Bbmaj7 Bbmaj7', 'Bb major'],
  ['F#m D A E F#m', 'F# minor'],
  ['E7 E7 A7 E7 B7 A7 E7', 'E major'],
])('%s is in %s', (progression, expected) => {
  expect(decodeProgression(progression).key).toBe(expected);
});

test('a one-second clip has no chord', () => {
  const activations = createActivations();
  setChord(activations, 'C', 0, 1);

  expect(decodeMusic(activations, 1).chords).toEqual([]);
});
