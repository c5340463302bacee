import { getHarmonies, parse } from 'musicxml-io';

import { createAnalysis } from '../../../dev/practice/syntheticTrack';
import { createTestPlayer } from '../../../dev/practice/testPlayer';
import { type Chart, createChart } from '../chords/chart';
import { EDITABLE_CHORD_SYMBOLS } from '../chords/chordNames';
import { createLeadSheet } from './leadSheet';
import { createMusicXml } from './musicXml';
import { createFileName, type Score } from './score';

const TITLE = '觀塘海旁 <Live> R&B';
const analysis = createAnalysis({
  bpm: 96,
  key: 'G minor',
  bars: ['Gm', 'Am7b5 D7/F#', 'Bbmaj7/D', 'N', 'Ebsus2'],
});

function createScore(chart: Chart, title = TITLE): Score {
  return { title, chart, instrument: 'guitar', instrumentName: '結他' };
}

const readExport = (chart: Chart, title?: string) =>
  parse(createMusicXml(createScore(chart, title)));
const readMeasures = (chart: Chart) => readExport(chart).parts[0]!.measures;

describe('acceptance check 12: an independent library reads the MusicXML export', () => {
  const score = readExport(createChart(analysis));
  const { measures } = score.parts[0]!;

  test('every chord symbol is present', () => {
    expect(getHarmonies(score).map(({ harmony }) => harmony)).toMatchObject([
      { root: { rootStep: 'G' }, kind: 'minor' },
      { root: { rootStep: 'A' }, kind: 'half-diminished' },
      { root: { rootStep: 'D' }, kind: 'dominant', bass: { bassStep: 'F', bassAlter: 1 } },
      { root: { rootStep: 'B', rootAlter: -1 }, kind: 'major-seventh', bass: { bassStep: 'D' } },
      { root: { rootStep: 'E', rootAlter: -1 }, kind: 'suspended-second' },
    ]);
  });

  test('each chord symbol is on its beat', () => {
    const beats = getHarmonies(score).map(
      ({ measureIndex, position }) => 4 * measureIndex + position,
    );

    expect(beats).toEqual([0, 4, 6, 8, 16]);
  });

  test('the title and the instrument keep Chinese text and markup characters', () => {
    expect(score).toMatchObject({ metadata: { workTitle: TITLE }, partList: [{ name: '結他' }] });
  });

  test('the key and the metre are set', () => {
    expect(measures[0]!.attributes).toMatchObject({
      key: { fifths: -2, mode: 'minor' },
      time: { beats: '4', beatType: 4 },
    });
  });

  test('the tempo is set', () => {
    expect(measures[0]!.entries[0]).toMatchObject({ type: 'direction', sound: { tempo: 96 } });
  });

  test('every beat has a slash', () => {
    const notes = measures.flatMap(({ entries }) => entries.filter(({ type }) => type === 'note'));

    expect(notes).toMatchObject(Array(20).fill({ duration: 1, notehead: { value: 'slash' } }));
  });
});

describe('MusicXML', () => {
  test('every chord type that the editor offers is exported', () => {
    const bars = EDITABLE_CHORD_SYMBOLS.map((symbol) => `C${symbol}`);

    expect(getHarmonies(readExport(createChart(createAnalysis({ bars }))))).toHaveLength(
      bars.length,
    );
  });

  test('a pickup is an implicit measure 0', () => {
    const downbeats = analysis.beats.filter((_, index) => index % 4 === 1);

    expect(readMeasures(createChart({ ...analysis, downbeats }))[0]).toMatchObject({
      number: '0',
      implicit: true,
    });
  });

  test('a short bar has a time signature of its own', () => {
    const downbeats = [0, 4, 6, 10, 14, 18].map((index) => analysis.beats[index]!);

    const metres = readMeasures(createChart({ ...analysis, downbeats })).map(
      ({ attributes }) => attributes?.time?.beats,
    );

    expect(metres).toEqual(['4', '2', '4', undefined, undefined, undefined]);
  });

  test('silence gives one measure without chords', () => {
    const chart = createChart({ ...createAnalysis({}), bpm: null, beatsPerBar: null, key: null });

    expect(readMeasures(chart).map(({ entries }) => entries.length)).toEqual([4]);
  });

  test('characters that XML forbids are dropped from the title', () => {
    expect(readExport(createChart(analysis), 'A\u0007\uD800🎸').metadata.workTitle).toBe('A🎸');
  });

  test('corrections survive a restart and reach the export', () => {
    const player = createTestPlayer(createAnalysis({ bars: ['C', 'C', 'C', 'C'] }));
    const chordEdits = [{ name: 'Dm', ranges: [{ startSec: 4, endSec: 8 }] }];
    player.getState().updateSettings({
      corrections: { tempoFactor: 0.5, downbeatSec: 1, beatsPerBar: 3, chordEdits },
    });

    player.reopenPlayer();

    const [pickup, , secondBar] = readMeasures(player.getState().chart);
    expect(pickup).toMatchObject({ number: '0', attributes: { time: { beats: '3' } } });
    expect(pickup!.entries[0]).toMatchObject({ sound: { tempo: 60 } });
    expect(secondBar!.entries[0]).toMatchObject({ root: { rootStep: 'D' }, kind: 'minor' });
  });
});

describe('the lead sheet', () => {
  const html = createLeadSheet(createScore(createChart(analysis)), {
    subtitle: 'G 小調',
    languageTag: 'zh-Hant',
  });

  test('keeps the title as text', () => {
    expect(html).toContain('<h1>觀塘海旁 &lt;Live&gt; R&amp;B</h1>');
    expect(html).not.toContain('<Live>');
  });

  test('has one diagram per chord', () => {
    expect(html.match(/(?<=<figcaption>)[^<]+/g)).toEqual([
      'Gm',
      'Am7b5',
      'D7/F#',
      'Bbmaj7/D',
      'Ebsus2',
    ]);
  });

  test('numbers every bar', () => {
    expect(html.match(/(?<=class="number"[^>]*>)\d+/g)).toEqual(['1', '2', '3', '4', '5']);
  });
});

test.each([
  ['海闊天空 & more', '海闊天空 & more.pdf'],
  ['../AC/DC: 100%?', 'AC DC 100.pdf'],
  ['???', 'chart.pdf'],
  ['歌'.repeat(100), `${'歌'.repeat(60)}.pdf`],
])('the title %s gives a valid file name', (title, expected) => {
  expect(createFileName(title, 'pdf')).toBe(expected);
});
