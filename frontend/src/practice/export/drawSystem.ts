import { calculateSum } from '../statistics';
import { DEFAULT_KEY } from '../chords/chart';
import { formatChord, parseKey } from '../chords/chordNames';
import { NO_CHORD } from '../chords/corrections';
import { type Measure, MEASURES_PER_SYSTEM, type Score } from './score';

// The top staff line is at y = 0.
const SYSTEM_WIDTH = 720;
const STAFF_SPACE = 8;
const STAFF_HEIGHT = 4 * STAFF_SPACE;
const CLEF_WIDTH = 36;
const ACCIDENTAL_WIDTH = 8;
const TIME_SIGNATURE_WIDTH = 20;
const MEASURE_PADDING = 12;
const CHORD_FONT_SIZE = 21;
/** An upper estimate of a bold character's width, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.66;
const CHORD_GAP = 8;
const MIN_BEAT_WIDTH = 28;

/** Accidental positions are in half spaces below the top line. */
const TREBLE_CLEF = {
  drawing: `<path class="glyph" d="M15.5 27.5C9.5 24 12 16.3 18 16.3C27 16.3 28 32 17 32C5 32 2 19 11 11.5C17 6.5 22 2 20.5 -7C20 -11 18 -11 16 -7C13.5 -2 14 2 15 8L21 37C22.5 45 13 47 11.5 41"/><circle cx="13.5" cy="39.5" r="3"/>`,
  sharps: [0, 3, -1, 2, 5, 1, 4],
  flats: [4, 1, 5, 2, 6, 3, 7],
};
const BASS_CLEF = {
  drawing: `<path d="M5 8C5 -3 22 -3 22 9C22 19 12 25 4.5 28C12 23 17.5 18 17.5 9C17.5 -1 8 -1 6.5 6Z"/><circle cx="8.2" cy="8" r="3.2"/><circle cx="26" cy="4" r="1.7"/><circle cx="26" cy="12" r="1.7"/>`,
  sharps: [2, 5, 1, 4, 7, 3, 6],
  flats: [6, 3, 7, 4, 8, 5, 9],
};
const SHARP_PATH = 'm2 -10v21m3 -22v21m-5 -12l7 -2.5v-1l-7 2.5zm0 7.5l7 -2.5v-1l-7 2.5z';
const FLAT_PATH = 'm1 -14v19c9 -6 5 -12 0 -7c4 -4 7 1 0 7';

/** Returns one line of the lead sheet as SVG. The page's style sheet defines its classes. */
export function drawSystem(score: Score, system: Measure[]): string {
  const { chart, instrument } = score;
  // A chord that is held over is named again only on a new line.
  const measures = system.map((measure, index) => ({
    ...measure,
    chords: measure.chords.filter(
      ({ isChange, name }) => isChange || (index === 0 && name !== NO_CHORD),
    ),
  }));
  const clef = instrument === 'bass' ? BASS_CLEF : TREBLE_CLEF;
  const { fifths } = parseKey(chart.key ?? DEFAULT_KEY);
  const accidentals = (fifths > 0 ? clef.sharps : clef.flats).slice(0, Math.abs(fifths));
  const keySignature = accidentals.map((position, index) => {
    const origin = `M${CLEF_WIDTH + index * ACCIDENTAL_WIDTH} ${(position * STAFF_SPACE) / 2}`;
    return `<path class="line" d="${origin}${fifths > 0 ? SHARP_PATH : FLAT_PATH}"/>`;
  });

  let x = CLEF_WIDTH + accidentals.length * ACCIDENTAL_WIDTH;
  const scale = calculateScale(measures, SYSTEM_WIDTH - x, chart.beatsPerBar);
  const drawings = measures.map((measure) => {
    const beatXs = [x + getIndent(measure)];
    for (const width of listBeatWidths(measure)) beatXs.push(beatXs.at(-1)! + scale * width);
    const drawing = drawMeasure(measure, x, beatXs, Math.min(1, scale) * CHORD_FONT_SIZE);
    x = beatXs.at(-1)!;
    return drawing;
  });
  const staffLines = [0, 1, 2, 3, 4].map((index) => `M0 ${index * STAFF_SPACE}H${x}`);
  return [
    `<svg class="system" viewBox="-1 -42 ${SYSTEM_WIDTH + 2} 96">`,
    `<path class="line" d="${staffLines.join('')}"/>`,
    clef.drawing,
    ...keySignature,
    ...drawings,
    '</svg>',
  ].join('');
}

function getIndent({ newMetre }: Measure): number {
  return MEASURE_PADDING + (newMetre ? TIME_SIGNATURE_WIDTH : 0);
}

/** Returns each beat's width before scaling. Beats widen to fit the chord symbol above them. */
function listBeatWidths({ beatCount, chords }: Measure): number[] {
  const widths = Array<number>(beatCount).fill(MIN_BEAT_WIDTH);
  chords.forEach(({ name, beatIndex }, index) => {
    const endIndex = chords[index + 1]?.beatIndex ?? beatCount;
    const width = formatChord(name).length * CHARACTER_WIDTH * CHORD_FONT_SIZE + CHORD_GAP;
    widths.fill(Math.max(MIN_BEAT_WIDTH, width / (endIndex - beatIndex)), beatIndex, endIndex);
  });
  return widths;
}

/** A last system with fewer measures is not stretched to the full width. */
function calculateScale(measures: Measure[], width: number, beatsPerBar: number): number {
  const missingCount = Math.max(0, MEASURES_PER_SYSTEM - measures.length);
  const fixedWidth = calculateSum(measures.map(getIndent)) + missingCount * MEASURE_PADDING;
  const missingWidth = missingCount * beatsPerBar * MIN_BEAT_WIDTH;
  return (width - fixedWidth) / (calculateSum(measures.flatMap(listBeatWidths)) + missingWidth);
}

/** beatXs has the position of each beat, and then that of the bar line. */
function drawMeasure(measure: Measure, x: number, beatXs: number[], fontSize: number): string {
  const { number, newMetre, chords, isLast } = measure;
  const endX = beatXs.at(-1)!;
  const symbols = chords.map(
    ({ name, beatIndex }) =>
      `<text class="chord" x="${beatXs[beatIndex]}" y="-13" font-size="${fontSize}">${formatChord(name)}</text>`,
  );
  const slashes = beatXs
    .slice(0, -1)
    .map((beatX) => `M${beatX} ${3 * STAFF_SPACE}h3.5l10 ${-2 * STAFF_SPACE}h-3.5z`);
  return [
    number > 0 ? `<text class="number" x="${x}" y="-4">${number}</text>` : '',
    newMetre ? `<text class="metre" x="${x + 12}" y="15.5">${newMetre}</text>` : '',
    newMetre ? `<text class="metre" x="${x + 12}" y="31.5">4</text>` : '',
    ...symbols,
    `<path d="${slashes.join('')}"/>`,
    `<path class="line" d="M${isLast ? endX - 7 : endX} 0v${STAFF_HEIGHT}"/>`,
    isLast ? `<path d="M${endX} 0v${STAFF_HEIGHT}h-4V0z"/>` : '',
  ].join('');
}
