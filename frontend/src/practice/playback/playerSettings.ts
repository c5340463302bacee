import { z } from 'zod';

import type { PracticeFiles } from '../../services/practice';
import { correctionsSchema, NO_CORRECTIONS, timeRangeSchema } from '../chords/corrections';
import { INSTRUMENTS } from '../chords/diagrams';
import { STEM_NAMES, type StemName } from '../library/track';
import type { Levels } from './AudioGraph';

const FORMAT_VERSION = 1;

export const MIN_SPEED_PERCENT = 50;
export const MAX_SPEED_PERCENT = 150;
export const MAX_TRANSPOSE_SEMITONES = 6;
export const MAX_CAPO_FRET = 9;

const volumeSchema = z.number().min(0).max(1);
const stemMixSchema = z.object({ volume: volumeSchema, isMuted: z.boolean(), isSolo: z.boolean() });
export type StemMix = z.infer<typeof stemMixSchema>;

const settingsSchema = z.object({
  mix: z.record(z.enum(STEM_NAMES), stemMixSchema),
  speedPercent: z.number().min(MIN_SPEED_PERCENT).max(MAX_SPEED_PERCENT),
  /** Kept while isLooping is false, so that the loop can be switched back on. */
  loopRange: timeRangeSchema.nullable(),
  isLooping: z.boolean(),
  isMetronomeOn: z.boolean(),
  metronomeVolume: volumeSchema,
  hasCountIn: z.boolean(),
  instrument: z.enum(INSTRUMENTS),
  transposeSemitones: z.int(),
  capoFret: z.int(),
  corrections: correctionsSchema,
});
export type PlayerSettings = z.infer<typeof settingsSchema>;

const recordSchema = z.object({ version: z.literal(FORMAT_VERSION), settings: settingsSchema });

const FULL_VOLUME: StemMix = { volume: 1, isMuted: false, isSolo: false };

export const DEFAULT_SETTINGS: PlayerSettings = {
  mix: { vocals: FULL_VOLUME, drums: FULL_VOLUME, bass: FULL_VOLUME, other: FULL_VOLUME },
  speedPercent: 100,
  loopRange: null,
  isLooping: false,
  isMetronomeOn: false,
  metronomeVolume: 0.75,
  hasCountIn: false,
  instrument: 'guitar',
  transposeSemitones: 0,
  capoFret: 0,
  corrections: NO_CORRECTIONS,
};

function getRecordPath(trackId: string): string {
  return `${trackId}/player.json`;
}

/** Returns the defaults if the record is missing, damaged or of another version. */
export function loadPlayerSettings(files: PracticeFiles, trackId: string): PlayerSettings {
  try {
    return recordSchema.parse(JSON.parse(files.readText(getRecordPath(trackId)) ?? '')).settings;
  } catch {
    return DEFAULT_SETTINGS;
  }
}

export function savePlayerSettings(
  files: PracticeFiles,
  trackId: string,
  settings: PlayerSettings,
): void {
  files.writeText(getRecordPath(trackId), JSON.stringify({ version: FORMAT_VERSION, settings }));
}

/** While any stem is soloed, exactly the soloed stems sound. */
export function isStemAudible(mix: PlayerSettings['mix'], stem: StemName): boolean {
  return STEM_NAMES.some((name) => mix[name].isSolo) ? mix[stem].isSolo : !mix[stem].isMuted;
}

/** A gain is the square of its volume, so that equal fader movements sound about equal. */
export function calculateLevels({ mix, isMetronomeOn, metronomeVolume }: PlayerSettings): Levels {
  const calculateGain = (stem: StemName) => (isStemAudible(mix, stem) ? mix[stem].volume ** 2 : 0);
  return {
    mixture: 1,
    vocals: calculateGain('vocals'),
    drums: calculateGain('drums'),
    bass: calculateGain('bass'),
    other: calculateGain('other'),
    metronome: isMetronomeOn ? metronomeVolume ** 2 : 0,
    countIn: metronomeVolume ** 2,
  };
}
