import { type DiagramStyle, drawLabel } from './diagramStyle';
import type { Fretboard } from './fretboard';

const LEFT = 34;
const RIGHT = 172;
const TOP = 24;
const BOTTOM = 156;
const MARKER_Y = 10;
const NOTE_RADIUS = 11.5;
const MIN_FRET_COUNT = 4;
/** A shape that ends at or below this fret is drawn from the nut. */
const MAX_OPEN_POSITION_FRET = 5;

export function drawFretboard(fretboard: Fretboard, style: DiagramStyle): string[] {
  const { stringNames, notes, mutedStringIndices, barre } = fretboard;
  const frets = notes.map(({ fret }) => fret).filter((fret) => fret > 0);
  const lastFret = Math.max(1, ...frets);
  const firstFret = lastFret <= MAX_OPEN_POSITION_FRET ? 1 : Math.min(...frets);
  const fretCount = Math.max(MIN_FRET_COUNT, lastFret - firstFret + 1);
  const fretHeight = (BOTTOM - TOP) / fretCount;
  const getX = (index: number) => LEFT + ((RIGHT - LEFT) * index) / (stringNames.length - 1);
  const getY = (fret: number) => TOP + (fret - firstFret + 0.5) * fretHeight;

  function drawNote({ stringIndex, fret, label, isSecondary }: Fretboard['notes'][number]) {
    const x = getX(stringIndex);
    const color = isSecondary ? style.secondaryNoteColor : style.noteColor;
    if (fret === 0) {
      const stroke = `stroke="${label ? color : style.textColor}" stroke-width="${label ? 3 : 1.6}"`;
      return `<circle cx="${x}" cy="${MARKER_Y}" r="5.5" fill="none" ${stroke}/>`;
    }
    if (fret === barre?.fret && stringIndex !== barre.firstStringIndex) return '';
    const y = getY(fret);
    const text = style.hasLabels ? drawLabel(label, x, y, 12.5, style.noteLabelColor) : '';
    return `<circle cx="${x}" cy="${y}" r="${NOTE_RADIUS}" fill="${color}"/>${text}`;
  }

  const gridPath = [
    ...stringNames.map((_, index) => `M${getX(index)} ${TOP}V${BOTTOM}`),
    ...Array.from(
      { length: fretCount + 1 },
      (_, row) => `M${LEFT} ${TOP + row * fretHeight}H${RIGHT}`,
    ),
  ];
  return [
    drawStroke(gridPath.join(''), style.lineColor, 1.2),
    firstFret === 1
      ? drawStroke(`M${LEFT} ${TOP}H${RIGHT}`, style.nutColor, 5)
      : drawLabel(String(firstFret), 10, getY(firstFret), 18, style.textColor),
    ...mutedStringIndices.map((index) =>
      drawStroke(`M${getX(index) - 4.5} ${MARKER_Y - 4.5}l9 9m0 -9l-9 9`, style.textColor, 1.6),
    ),
    barre
      ? drawStroke(
          `M${getX(barre.firstStringIndex)} ${getY(barre.fret)}H${getX(barre.lastStringIndex)}`,
          style.noteColor,
          2 * NOTE_RADIUS,
        )
      : '',
    ...notes.map(drawNote),
    ...(style.hasLabels ? stringNames : []).map((name, index) =>
      drawLabel(name, getX(index), BOTTOM + 15, 11.5, style.textColor),
    ),
  ];
}

function drawStroke(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
}
