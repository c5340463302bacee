import { createAnalysis } from '../../../dev/practice/syntheticTrack';
import { getBeatNumber } from './bars';
import { type Chart, createChart, createChordEdit, findUpcomingChords } from './chart';
import { type Corrections, NO_CORRECTIONS } from './corrections';

const analysis = createAnalysis({ key: 'G major', bars: ['G', 'D/F#', 'Em7 C', 'F#m7b5'] });

const listBarChords = ({ bars }: Chart) =>
  bars.map(({ chords }) => chords.map(({ name }) => name).join(' '));
const listBarStarts = ({ bars }: Chart) => bars.map(({ number, startSec }) => [number, startSec]);
const correctChart = (changes: Partial<Corrections>) =>
  createChart(analysis, { corrections: { ...NO_CORRECTIONS, ...changes } });

describe('bars', () => {
  test('beats before the first downbeat are bar 0', () => {
    const chart = createChart({ ...analysis, downbeats: [0.5, 2.5, 4.5, 6.5] });

    expect(listBarStarts(chart).slice(0, 2)).toEqual([
      [0, 0],
      [1, 0.5],
    ]);
  });

  test('a pickup of one beat is beat 4', () => {
    const { bars } = createChart({ ...analysis, downbeats: [0.5, 2.5, 4.5, 6.5] });

    expect(getBeatNumber(bars[0]!, 0, 4)).toBe(4);
  });

  test('a chord change moves to its nearest beat', () => {
    const chart = createChart({
      ...analysis,
      chords: [
        { t: 0, name: 'G' },
        { t: 1.9, name: 'C' },
      ],
    });

    expect(listBarChords(chart)).toEqual(['G', 'C', 'C', 'C']);
  });

  test('music without beats gets one bar per chord', () => {
    const chart = createChart({ ...analysis, bpm: null, beats: [], downbeats: [] });

    expect(listBarChords(chart)).toEqual(['G', 'D/F#', 'Em7', 'C', 'F#m7b5']);
  });
});

describe('corrections', () => {
  test('half tempo keeps every other beat from the downbeat', () => {
    expect(correctChart({ tempoFactor: 0.5 })).toMatchObject({
      bpm: 60,
      beats: [0, 1, 2, 3, 4, 5, 6, 7],
      downbeats: [0, 4],
    });
  });

  test('half tempo starts its bars where the chords change', () => {
    const doubled = createAnalysis({ bars: ['G', 'C', 'C', 'Am', 'Am', 'F', 'F'] });

    const chart = createChart(doubled, { corrections: { ...NO_CORRECTIONS, tempoFactor: 0.5 } });

    expect(listBarChords(chart)).toEqual(['G', 'C', 'Am', 'F']);
  });

  test('double tempo adds a beat between each pair', () => {
    const { bpm, beats } = correctChart({ tempoFactor: 2 });

    expect([bpm, beats.slice(0, 3)]).toEqual([240, [0, 0.25, 0.5]]);
  });

  test('setting beat 1 moves every bar line to the nearest beat', () => {
    expect(correctChart({ downbeatSec: 5.1 }).downbeats).toEqual([1, 3, 5, 7]);
  });

  test('a new metre regroups the beats', () => {
    expect(correctChart({ beatsPerBar: 3 }).downbeats).toEqual([0, 1.5, 3, 4.5, 6, 7.5]);
  });

  test('a chord edit changes only its range', () => {
    const chordEdits = [{ name: 'Bm', ranges: [{ startSec: 2.5, endSec: 3 }] }];

    expect(listBarChords(correctChart({ chordEdits }))).toEqual([
      'G',
      'D/F# Bm D/F#',
      'Em7 C',
      'F#m7b5',
    ]);
  });

  test('a chord that is edited under a capo is stored at sounding pitch', () => {
    const chart = createChart(analysis, { capoFret: 5 });

    expect(createChordEdit(analysis, chart, [], 'A7').name).toBe('D7');
  });
});

describe('transposition', () => {
  test.each([
    [1, 'Ab major', ['Ab', 'Eb/G', 'Fm7 Db', 'Gm7b5']],
    [3, 'Bb major', ['Bb', 'F/A', 'Gm7 Eb', 'Am7b5']],
    [-3, 'E major', ['E', 'B/D#', 'C#m7 A', 'D#m7b5']],
    [6, 'Db major', ['Db', 'Ab/C', 'Bbm7 Gb', 'Cm7b5']],
  ])('%i semitones spells the chords for %s', (transposeSemitones, key, expected) => {
    const chart = createChart(analysis, { transposeSemitones });

    expect([chart.key, listBarChords(chart)]).toEqual([key, expected]);
  });

  test('a capo shows the shapes that sound in the original key', () => {
    expect(listBarChords(createChart(analysis, { capoFret: 7 }))).toEqual([
      'C',
      'G/B',
      'Am7 F',
      'Bm7b5',
    ]);
  });
});

describe('the next chord', () => {
  test('is counted down in beats', () => {
    expect(findUpcomingChords(createChart(analysis), null, 1.1)).toEqual({
      currentName: 'G',
      nextName: 'D/F#',
      beatCount: 2,
    });
  });

  test('at the end of a loop is the first chord of the loop', () => {
    const loop = { startSec: 0, endSec: 4 };

    expect(findUpcomingChords(createChart(analysis), loop, 3).nextName).toBe('G');
  });
});
