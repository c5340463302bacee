import { findBassFretboard } from './bassShapes';
import type { ChordParts } from './chordNames';
import { DIAGRAM_HEIGHT, DIAGRAM_WIDTH, type DiagramStyle } from './diagramStyle';
import { drawFretboard } from './drawFretboard';
import { drawKeyboard } from './drawKeyboard';
import { findGuitarFretboard } from './guitarShapes';

export const INSTRUMENTS = ['guitar', 'piano', 'bass'] as const;
export type Instrument = (typeof INSTRUMENTS)[number];

const FRETBOARD_FINDERS = { guitar: findGuitarFretboard, bass: findBassFretboard };

/** Returns an SVG document. The screen and the PDF show the same drawing in their own styles. */
export function drawDiagram(
  chord: ChordParts,
  instrument: Instrument,
  style: DiagramStyle,
): string {
  const elements =
    instrument === 'piano'
      ? drawKeyboard(chord, style)
      : drawFretboard(FRETBOARD_FINDERS[instrument](chord), style);
  return `<svg viewBox="0 0 ${DIAGRAM_WIDTH} ${DIAGRAM_HEIGHT}">${elements.join('')}</svg>`;
}
