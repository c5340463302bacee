import { Note } from 'tonal';

import { type ChordParts, listClosePosition } from './chordNames';
import { DIAGRAM_WIDTH, type DiagramStyle, drawLabel } from './diagramStyle';

const BLACK_KEY_CHROMAS = [1, 3, 6, 8, 10];
/** From C or from F, this many white keys hold any chord in close position. */
const WHITE_KEY_COUNT = 11;
const KEY_WIDTH = (DIAGRAM_WIDTH - 2) / WHITE_KEY_COUNT;
const TOP = 34;
const WHITE_KEY = { width: KEY_WIDTH, height: 108, labelY: TOP + 122 };
const BLACK_KEY = { width: 0.68 * KEY_WIDTH, height: 66, labelY: TOP - 13 };

interface PianoKey {
  centreX: number;
  isBlack: boolean;
  /** Has a value if the key is pressed. */
  note: string | undefined;
}

export function listPianoKeys(chord: ChordParts): PianoKey[] {
  const bassPitch = Note.chroma(chord.bass);
  const tones = listClosePosition(chord);
  const keys = [];
  let pitch = bassPitch < Note.chroma('F') ? 0 : Note.chroma('F');
  for (let whiteCount = 0; whiteCount < WHITE_KEY_COUNT; pitch++) {
    const isBlack = BLACK_KEY_CHROMAS.includes(pitch % 12);
    const note = tones.find(({ semitones }) => bassPitch + semitones === pitch)?.note;
    keys.push({ centreX: 1 + (whiteCount + (isBlack ? 0 : 0.5)) * KEY_WIDTH, isBlack, note });
    if (!isBlack) whiteCount++;
  }
  return keys;
}

export function drawKeyboard(chord: ChordParts, style: DiagramStyle): string[] {
  function drawKey({ centreX, isBlack, note }: PianoKey) {
    const { width, height, labelY } = isBlack ? BLACK_KEY : WHITE_KEY;
    const keyColor = isBlack ? style.blackKeyColor : style.whiteKeyColor;
    const paint = `fill="${note ? style.noteColor : keyColor}" stroke="${style.blackKeyColor}"`;
    const key = `<rect x="${centreX - width / 2}" y="${TOP}" width="${width}" height="${height}" rx="2.5" ${paint} stroke-width="1.5"/>`;
    if (!note) return key;
    // The dot marks a pressed key in a diagram without colour.
    const dot = `<circle cx="${centreX}" cy="${TOP + height - width}" r="${0.3 * width}" fill="${style.blackKeyColor}"/>`;
    return (
      key + dot + (style.hasLabels ? drawLabel(note, centreX, labelY, 12, style.textColor) : '')
    );
  }

  const keys = listPianoKeys(chord);
  return [...keys.filter((key) => !key.isBlack), ...keys.filter((key) => key.isBlack)].map(drawKey);
}
