import { DEFAULT_KEY } from '../chords/chart';
import { formatSymbol, parseKey } from '../chords/chordNames';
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
const CHARACTER_WIDTH = 0.68;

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
export function drawSystem(score: Score, measures: Measure[]): string {
  const { chart, instrument } = score;
  const clef = instrument === 'bass' ? BASS_CLEF : TREBLE_CLEF;
  const { fifths } = parseKey(chart.key ?? DEFAULT_KEY);
  const accidentals = (fifths > 0 ? clef.sharps : clef.flats).slice(0, Math.abs(fifths));
  const keySignature = accidentals.map((position, index) => {
    const origin = `M${CLEF_WIDTH + index * ACCIDENTAL_WIDTH} ${(position * STAFF_SPACE) / 2}`;
    return `<path class="line" d="${origin}${fifths > 0 ? SHARP_PATH : FLAT_PATH}"/>`;
  });

  let x = CLEF_WIDTH + accidentals.length * ACCIDENTAL_WIDTH;
  const beatWidth = calculateBeatWidth(measures, SYSTEM_WIDTH - x, chart.beatsPerBar);
  const drawings = measures.map((measure, index) => {
    const startX = x;
    x += getIndent(measure) + measure.beatCount * beatWidth;
    return `<g transform="translate(${startX})">${drawMeasure(measure, beatWidth, index === 0)}</g>`;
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

/** A last system with fewer measures is not stretched to the full width. */
function calculateBeatWidth(measures: Measure[], width: number, beatsPerBar: number): number {
  const missingCount = Math.max(0, MEASURES_PER_SYSTEM - measures.length);
  const indents = measures.reduce((sum, measure) => sum + getIndent(measure), 0);
  const beatCount = measures.reduce((sum, measure) => sum + measure.beatCount, 0);
  return (
    (width - indents - missingCount * MEASURE_PADDING) / (beatCount + missingCount * beatsPerBar)
  );
}

function drawMeasure(measure: Measure, beatWidth: number, startsSystem: boolean): string {
  const { number, beatCount, newMetre, isLast } = measure;
  const getBeatX = (beatIndex: number) => getIndent(measure) + beatIndex * beatWidth;
  const endX = getBeatX(beatCount);
  // A chord that is held over is named again on a new line.
  const chords = measure.chords.filter(
    ({ isChange, name }) => isChange || (startsSystem && name !== NO_CHORD),
  );

  const symbols = chords.map(({ name, beatIndex }, index) => {
    const text = formatSymbol(name);
    const next = chords[index + 1];
    const width = (next ? getBeatX(next.beatIndex) : endX + MEASURE_PADDING) - getBeatX(beatIndex);
    const size = Math.min(CHORD_FONT_SIZE, width / (text.length * CHARACTER_WIDTH));
    return `<text class="chord" x="${getBeatX(beatIndex) - 1}" y="-13" font-size="${size}">${text}</text>`;
  });
  const slashes = Array.from(
    { length: beatCount },
    (_, index) => `M${getBeatX(index)} ${3 * STAFF_SPACE}h3.5l10 ${-2 * STAFF_SPACE}h-3.5z`,
  );
  return [
    number > 0 ? `<text class="number" y="-4">${number}</text>` : '',
    newMetre ? `<text class="metre" x="12" y="15.5">${newMetre}</text>` : '',
    newMetre ? '<text class="metre" x="12" y="31.5">4</text>' : '',
    ...symbols,
    `<path d="${slashes.join('')}"/>`,
    `<path class="line" d="M${isLast ? endX - 7 : endX} 0v${STAFF_HEIGHT}"/>`,
    isLast ? `<path d="M${endX} 0v${STAFF_HEIGHT}h-4V0z"/>` : '',
  ].join('');
}
