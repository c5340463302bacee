import { formatChord, parseChord } from '../chords/chordNames';
import { drawDiagram } from '../chords/diagrams';
import { type DiagramStyle, SVG_FONT_FAMILY } from '../chords/diagramStyle';
import { drawSystem } from './drawSystem';
import { listSystems, type Score } from './score';
import { createElement, serializeElement } from './xml';

const PRINT_DIAGRAM_STYLE: DiagramStyle = {
  lineColor: '#000',
  nutColor: '#000',
  textColor: '#000',
  noteColor: '#000',
  secondaryNoteColor: '#666',
  noteLabelColor: '#fff',
  whiteKeyColor: '#fff',
  blackKeyColor: '#000',
  hasLabels: true,
};
/** A pressed key must differ from both black and white keys. */
const PRINT_KEYBOARD_STYLE: DiagramStyle = { ...PRINT_DIAGRAM_STYLE, noteColor: '#bbb' };

const STYLE_SHEET = `
@page { size: A4; margin: 14mm; @bottom-center { content: counter(page); font: 9pt sans-serif; } }
body { margin: 0; font-family: ${SVG_FONT_FAMILY}; color: #000; background: #fff; }
header { text-align: center; }
h1 { margin: 0; font-size: 24pt; overflow-wrap: anywhere; }
p { margin: 2mm 0 5mm; font-size: 11pt; }
.diagrams { margin-bottom: 2mm; text-align: center; }
figure { display: inline-block; width: 13%; margin: 0 0.6% 2mm; break-inside: avoid; }
figcaption { font-size: 11pt; font-weight: 700; }
svg { display: block; width: 100%; }
.system { break-inside: avoid; overflow: visible; }
.line, .glyph { fill: none; stroke: #000; stroke-width: 0.9; }
.glyph { stroke-width: 1.9; stroke-linecap: round; }
.chord { font-weight: 700; }
.number { font-size: 9px; text-anchor: middle; fill: #444; }
.metre { font: 700 22px 'Times New Roman', serif; text-anchor: middle; }
`;

interface LeadSheetText {
  /** The key, metre, tempo and instrument, in the user's language. */
  subtitle: string;
  /** Selects Traditional or Simplified glyphs for Chinese text. */
  languageTag: string;
}

/** Returns a printable HTML page that loads no font, script or image. */
export function createLeadSheet(score: Score, { subtitle, languageTag }: LeadSheetText): string {
  const { title, chart, instrument } = score;
  const style = instrument === 'piano' ? PRINT_KEYBOARD_STYLE : PRINT_DIAGRAM_STYLE;
  const names = new Set(chart.bars.flatMap((bar) => bar.chords.map(({ name }) => name)));
  const diagrams = [...names].map((name) => {
    const chord = parseChord(name);
    const caption = `<figcaption>${formatChord(name)}</figcaption>`;
    return chord ? `<figure>${caption}${drawDiagram(chord, instrument, style)}</figure>` : '';
  });
  const heading = [createElement('h1', title), createElement('p', subtitle)];

  return `<!DOCTYPE html>
<html lang="${languageTag}">
<head>
<meta charset="utf-8">
${serializeElement(createElement('title', title))}
<style>${STYLE_SHEET}</style>
</head>
<body>
${serializeElement(createElement('header', heading))}
<div class="diagrams">${diagrams.join('')}</div>
${listSystems(chart)
  .map((measures) => drawSystem(score, measures))
  .join('\n')}
</body>
</html>`;
}
