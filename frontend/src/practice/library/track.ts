import { z } from 'zod';

export const STEM_NAMES = ['vocals', 'drums', 'bass', 'other'] as const;
export type StemName = (typeof STEM_NAMES)[number];

/** In the order that they run. `music` finds beats, bars, key and chords. */
export const ANALYSIS_STAGES = ['music', 'stems'] as const;
export type AnalysisStage = (typeof ANALYSIS_STAGES)[number];

const ANALYSIS_PROBLEMS = ['failed', 'needsStorage', 'interrupted', 'needsMemory'] as const;

const stageStateSchema = z.enum(['none', 'running', 'done', ...ANALYSIS_PROBLEMS]);
export type StageState = z.infer<typeof stageStateSchema>;

const resumePointSchema = z.object({
  positionSec: z.number(),
  /** Both bar numbers are inclusive. */
  loopBars: z.object({ first: z.number(), last: z.number() }).nullable(),
  /** The tempo after the user's corrections. */
  bpm: z.number().nullable(),
});
export type ResumePoint = z.infer<typeof resumePointSchema>;

/** Times in beats, downbeats and chords are seconds; timestamps are epoch milliseconds. */
export const trackSchema = z.object({
  /** Also the name of the track's directory in PracticeFiles. */
  id: z.string(),
  title: z.string(),
  /** The imported file, as a PracticeFiles path. */
  sourcePath: z.string(),
  durationSec: z.number(),
  frameCount: z.number(),
  sizeBytes: z.number(),
  importedAt: z.number(),
  practisedAt: z.number().nullable(),
  resumePoint: resumePointSchema,
  stages: z.object({ music: stageStateSchema, stems: stageStateSchema }),
  bpm: z.number().nullable(),
  beatsPerBar: z.number().nullable(),
  beats: z.array(z.number()),
  downbeats: z.array(z.number()),
  /** For example "Eb major" or "F# minor". */
  key: z.string().nullable(),
  /** A chord lasts until the next one. Names are tonal's, and "N" means no chord. */
  chords: z.array(z.object({ t: z.number(), name: z.string() })),
});
export type Track = z.infer<typeof trackSchema>;

export function findAnalysisProblem(track: Track): (typeof ANALYSIS_PROBLEMS)[number] | undefined {
  return ANALYSIS_PROBLEMS.find((problem) => Object.values(track.stages).includes(problem));
}

export const MAX_TITLE_LENGTH = 100;

/** Composes the decomposed accents of iOS file names, and cuts between code points. */
export function normalizeTitle(text: string): string {
  const characters = [...text.normalize('NFC').replace(/\s+/g, ' ').trim()];
  return characters.slice(0, MAX_TITLE_LENGTH).join('');
}
