import { Note } from 'tonal';

import { DEFAULT_KEY } from '../chords/chart';
import { formatChord, parseChord, parseKey } from '../chords/chordNames';
import { listSystems, type Measure, type Score } from './score';
import { createElement, serializeElement, type XmlElement } from './xml';

const PROLOG = `<?xml version="1.0" encoding="UTF-8" standalone="no"?>
<!DOCTYPE score-partwise PUBLIC "-//Recordare//DTD MusicXML 4.0 Partwise//EN" "http://www.musicxml.org/dtds/partwise.dtd">`;

/** Slashes sit on middleLine. */
const TREBLE_CLEF = { sign: 'G', line: 2, middleLine: { step: 'B', octave: 4, fifthsFromF: 6 } };
const BASS_CLEF = { sign: 'F', line: 4, middleLine: { step: 'D', octave: 3, fifthsFromF: 3 } };

const PARTS = {
  guitar: { sound: 'pluck.guitar', midiProgram: 26, clef: TREBLE_CLEF },
  piano: { sound: 'keyboard.piano', midiProgram: 1, clef: TREBLE_CLEF },
  bass: { sound: 'pluck.bass.electric', midiProgram: 34, clef: BASS_CLEF },
};

const HARMONIES: Record<string, { kind: string; addedDegree?: number }> = {
  '': { kind: 'major' },
  m: { kind: 'minor' },
  '7': { kind: 'dominant' },
  maj7: { kind: 'major-seventh' },
  m7: { kind: 'minor-seventh' },
  m7b5: { kind: 'half-diminished' },
  dim: { kind: 'diminished' },
  dim7: { kind: 'diminished-seventh' },
  sus2: { kind: 'suspended-second' },
  sus4: { kind: 'suspended-fourth' },
  aug: { kind: 'augmented' },
  '6': { kind: 'major-sixth' },
  m6: { kind: 'minor-sixth' },
  '9': { kind: 'dominant-ninth' },
  add9: { kind: 'major', addedDegree: 9 },
  '7sus4': { kind: 'suspended-fourth', addedDegree: 7 },
  '5': { kind: 'power' },
};

/** Returns a MusicXML 4.0 chord chart: one slash per beat, with each chord symbol on its beat. */
export function createMusicXml(score: Score): string {
  const measures = listSystems(score.chart).flatMap((system, systemIndex) =>
    system.map((measure, index) =>
      createMeasure(score, measure, {
        isFirst: index === 0 && systemIndex === 0,
        startsSystem: index === 0 && systemIndex > 0,
      }),
    ),
  );
  const encoding = createElement('encoding', [createElement('software', 'Harbour Jam')]);
  const children = [
    createElement('work', [createElement('work-title', score.title)]),
    createElement('identification', [encoding]),
    createElement('part-list', [createScorePart(score)]),
    createElement('part', measures, { id: 'P1' }),
  ];
  const root = createElement('score-partwise', children, { version: '4.0' });
  return `${PROLOG}\n${serializeElement(root)}\n`;
}

function createScorePart({ instrument, instrumentName }: Score): XmlElement {
  const { sound, midiProgram } = PARTS[instrument];
  const description = [
    createElement('instrument-name', instrumentName),
    createElement('instrument-sound', sound),
  ];
  const children = [
    createElement('part-name', instrumentName),
    createElement('score-instrument', description, { id: 'P1-I1' }),
    createElement('midi-instrument', [createElement('midi-program', midiProgram)], { id: 'P1-I1' }),
  ];
  return createElement('score-part', children, { id: 'P1' });
}

function createMeasure(
  score: Score,
  { number, beatCount, newMetre, chords, isLast }: Measure,
  { isFirst, startsSystem }: { isFirst: boolean; startsSystem: boolean },
): XmlElement {
  const time = newMetre === null ? null : createTimeSignature(newMetre);
  const beats = Array.from({ length: beatCount }, (_, index) => {
    const chord = chords.find(({ beatIndex, isChange }) => isChange && beatIndex === index);
    return [chord ? createHarmony(chord.name) : null, createSlash(score)];
  });
  const children = [
    startsSystem && createElement('print', [], { 'new-system': 'yes' }),
    ...(isFirst ? createOpening(score, time) : [time && createElement('attributes', [time])]),
    ...beats.flat(),
    isLast && createElement('barline', [createElement('bar-style', 'light-heavy')]),
  ];
  return createElement(
    'measure',
    children,
    number === 0 ? { number, implicit: 'yes' } : { number },
  );
}

function createTimeSignature(beatCount: number): XmlElement {
  return createElement('time', [createElement('beats', beatCount), createElement('beat-type', 4)]);
}

function createOpening({ chart, instrument, capoText }: Score, time: XmlElement | null) {
  const { fifths, mode } = parseKey(chart.key ?? DEFAULT_KEY);
  const { sign, line } = PARTS[instrument].clef;
  return [
    createElement('attributes', [
      createElement('divisions', 1),
      createElement('key', [createElement('fifths', fifths), createElement('mode', mode)]),
      time,
      createElement('clef', [createElement('sign', sign), createElement('line', line)]),
    ]),
    chart.bpm === null ? null : createTempo(Math.round(chart.bpm)),
    capoText ? createDirection(createElement('words', capoText), null) : null,
  ];
}

function createTempo(bpm: number): XmlElement {
  const marking = [createElement('beat-unit', 'quarter'), createElement('per-minute', bpm)];
  const sound = createElement('sound', [], { tempo: bpm });
  return createDirection(createElement('metronome', marking), sound);
}

function createDirection(content: XmlElement, sound: XmlElement | null): XmlElement {
  const children = [createElement('direction-type', [content]), sound];
  return createElement('direction', children, { placement: 'above' });
}

/** The pitch only positions the slash. It is silent, and follows the key to need no accidental. */
function createSlash({ chart, instrument }: Score): XmlElement {
  const { step, octave, fifthsFromF } = PARTS[instrument].clef.middleLine;
  const alter = Math.ceil((parseKey(chart.key ?? DEFAULT_KEY).fifths - fifthsFromF) / 7);
  const children = [
    createElement('pitch', [
      createElement('step', step),
      alter !== 0 && createElement('alter', alter),
      createElement('octave', octave),
    ]),
    createElement('duration', 1),
    createElement('voice', 1),
    createElement('type', 'quarter'),
    createElement('stem', 'none'),
    createElement('notehead', 'slash'),
  ];
  return createElement('note', children, { dynamics: 0 });
}

function createHarmony(name: string): XmlElement {
  const chord = parseChord(name);
  // MuseScore 3 prints the placeholder root of a harmony of kind "none", so this is plain text.
  if (!chord) return createDirection(createElement('words', formatChord(name)), null);
  const { kind, addedDegree } = HARMONIES[chord.symbol]!;
  return createElement('harmony', [
    createChordNote('root', chord.root),
    createElement('kind', kind, { text: chord.symbol }),
    chord.bass !== chord.root && createChordNote('bass', chord.bass),
    addedDegree ? createAddedDegree(addedDegree) : null,
  ]);
}

function createChordNote(role: 'root' | 'bass', note: string): XmlElement {
  const { letter, alt } = Note.get(note);
  return createElement(role, [
    createElement(`${role}-step`, letter),
    alt !== 0 && createElement(`${role}-alter`, alt),
  ]);
}

/** The kind's text already shows the degree, so it is not printed again. */
function createAddedDegree(degree: number): XmlElement {
  const children = [
    createElement('degree-value', degree),
    createElement('degree-alter', 0),
    createElement('degree-type', 'add'),
  ];
  return createElement('degree', children, { 'print-object': 'no' });
}
