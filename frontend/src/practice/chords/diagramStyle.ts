/** The view box of every chord diagram. */
export const DIAGRAM_WIDTH = 190;
export const DIAGRAM_HEIGHT = 180;

/** React Native reads only the first family. Browsers and the PDF skip it. */
export const SVG_FONT_FAMILY = 'System, -apple-system, Roboto, Helvetica, Arial, sans-serif';

export interface DiagramStyle {
  lineColor: string;
  nutColor: string;
  textColor: string;
  noteColor: string;
  secondaryNoteColor: string;
  noteLabelColor: string;
  whiteKeyColor: string;
  blackKeyColor: string;
  /** Finger numbers, note names and string names. A small diagram omits them. */
  hasLabels: boolean;
}

/** Draws text that is centred on x and y. text must not come from the user. */
export function drawLabel(text: string, x: number, y: number, size: number, color: string): string {
  const font = `font-family="${SVG_FONT_FAMILY}" font-size="${size}" font-weight="700"`;
  return `<text x="${x}" y="${y + 0.36 * size}" ${font} text-anchor="middle" fill="${color}">${text}</text>`;
}
