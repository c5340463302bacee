import { Note } from 'tonal';

import { calculateMedian } from '../statistics';

/** Strings in their order across the neck. */
export const TUNINGS = {
  chromatic: [],
  guitar: ['E2', 'A2', 'D3', 'G3', 'B3', 'E4'],
  guitarDropD: ['D2', 'A2', 'D3', 'G3', 'B3', 'E4'],
  bass: ['E1', 'A1', 'D2', 'G2'],
  ukulele: ['G4', 'C4', 'E4', 'A4'],
  violin: ['G3', 'D4', 'A4', 'E5'],
} satisfies Record<string, string[]>;
export type TuningName = keyof typeof TUNINGS;

export const STANDARD_A4_HZ = 440;
export const MIN_A4_HZ = 415;
export const MAX_A4_HZ = 466;
export const IN_TUNE_CENTS = 5;
const A4_MIDI = 69;

// In buffers of 100 ms.
const MEDIAN_LENGTH = 3;
const TUNED_BUFFER_COUNT = 6;
const HOLD_BUFFER_COUNT = 15;
/**
 * Half a fifth, so that a string between two open pitches is never in tune. A pitch further than
 * this from every string is named chromatically.
 */
const MAX_STRING_DISTANCE_SEMITONES = 3.5;

export interface TunerOptions {
  strings: string[];
  /** Overrides the nearest string as the target. */
  selectedString: string | null;
  a4Hz: number;
}

export interface TunerReading {
  /** The target, with its octave, such as "C#3". */
  note: string;
  frequencyHz: number;
  targetHz: number;
  /** Negative if the pitch is flat. */
  cents: number;
  isInTune: boolean;
}

export interface TunerState {
  reading: TunerReading | null;
  tunedNotes: string[];
  recentHz: number[];
  inTuneCount: number;
  silentCount: number;
}

export const INITIAL_TUNER_STATE: TunerState = {
  reading: null,
  tunedNotes: [],
  recentHz: [],
  inTuneCount: 0,
  silentCount: 0,
};

export function createReading(frequencyHz: number, options: TunerOptions): TunerReading {
  const { strings, selectedString, a4Hz } = options;
  const midi = A4_MIDI + 12 * Math.log2(frequencyHz / a4Hz);
  const getDistance = (name: string) => Math.abs(Note.midi(name)! - midi);
  const [nearestString] = strings
    .filter((name) => getDistance(name) <= MAX_STRING_DISTANCE_SEMITONES)
    .sort((first, second) => getDistance(first) - getDistance(second));
  const note = selectedString ?? nearestString ?? Note.fromMidiSharps(Math.round(midi));
  const targetMidi = Note.midi(note)!;
  const cents = 100 * (midi - targetMidi);
  const targetHz = a4Hz * 2 ** ((targetMidi - A4_MIDI) / 12);
  const isInTune = Math.round(Math.abs(cents)) <= IN_TUNE_CENTS;
  return { note, frequencyHz, targetHz, cents, isInTune };
}

/** Takes the frequency of the next buffer. The last reading stays for a moment after a note ends. */
export function updateTunerState(
  state: TunerState,
  frequencyHz: number | null,
  options: TunerOptions,
): TunerState {
  if (frequencyHz === null) {
    if (state.silentCount > HOLD_BUFFER_COUNT) return state;
    const reading = state.silentCount < HOLD_BUFFER_COUNT ? state.reading : null;
    return { ...state, reading, recentHz: [], inTuneCount: 0, silentCount: state.silentCount + 1 };
  }

  const recentHz = [...state.recentHz, frequencyHz].slice(-MEDIAN_LENGTH);
  const reading = createReading(calculateMedian(recentHz), options);
  const inTuneCount = reading.isInTune
    ? 1 + (reading.note === state.reading?.note ? state.inTuneCount : 0)
    : 0;
  const wasTuned = state.tunedNotes.includes(reading.note);
  const isTuned = wasTuned
    ? Math.abs(reading.cents) <= 2 * IN_TUNE_CENTS
    : inTuneCount >= TUNED_BUFFER_COUNT;
  const otherNotes = state.tunedNotes.filter((note) => note !== reading.note);
  const tunedNotes = isTuned ? [...otherNotes, reading.note] : otherNotes;
  return { reading, tunedNotes, recentHz, inTuneCount, silentCount: 0 };
}
