import { type Activations, BEAT_FRAME_RATE, CHORD_FRAME_RATE, SILENCE_POWER } from './activations';
import { decodeBars } from './bars';
import { calculateBpm, decodeBeats } from './beats';
import { spellChord } from './spellChord';
import { decodeChords } from './chords';
import { estimateKey } from './key';

export interface MusicAnalysis {
  bpm: number | null;
  beatsPerBar: number | null;
  beats: number[];
  /** A subset of `beats`. */
  downbeats: number[];
  /** Tonic and mode, such as `Eb major` or `F# minor`. */
  key: string | null;
  /** Each chord lasts until the next. The name `N` means no chord. */
  chords: { t: number; name: string }[];
}

/** Shorter audio has too little context for either network. */
const MIN_DURATION_SEC = 2;

/** The networks predict beats in silence too, which would double the tempo of a click track. */
function maskSilentBeats({ beat, power }: Activations, durationSec: number): Float32Array {
  return beat.subarray(0, Math.floor(durationSec * BEAT_FRAME_RATE)).map((probability, frame) => {
    const boundary = Math.round((frame * CHORD_FRAME_RATE) / BEAT_FRAME_RATE);
    const localPower = (power[boundary - 1] ?? 0) + (power[boundary] ?? 0);
    return localPower < SILENCE_POWER ? 0 : probability;
  });
}

export function decodeMusic(activations: Activations, durationSec: number): MusicAnalysis {
  if (durationSec < MIN_DURATION_SEC) {
    return { bpm: null, beatsPerBar: null, beats: [], downbeats: [], key: null, chords: [] };
  }

  const beats = decodeBeats(maskSilentBeats(activations, durationSec));
  const { beatsPerBar, downbeats } = decodeBars(activations, beats);
  const segments = decodeChords(activations, { durationSec, beats, downbeats });
  const key = estimateKey(segments);
  return {
    bpm: calculateBpm(beats),
    beatsPerBar,
    beats,
    downbeats,
    key: key && `${key.tonic} ${key.mode}`,
    chords: key
      ? segments.map((segment) => ({ t: segment.startSec, name: spellChord(segment, key) }))
      : [],
  };
}
