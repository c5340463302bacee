import { type Activations, BEAT_FRAME_RATE } from './activations';
import { decodeBars } from './bars';
import { calculateBpm, decodeBeats } from './beats';
import { spellChord } from './chordNames';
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

export function decodeMusic(activations: Activations, durationSec: number): MusicAnalysis {
  if (durationSec < MIN_DURATION_SEC) {
    return { bpm: null, beatsPerBar: null, beats: [], downbeats: [], key: null, chords: [] };
  }

  const beats = decodeBeats(
    activations.beat.subarray(0, Math.floor(durationSec * BEAT_FRAME_RATE)),
  );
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
