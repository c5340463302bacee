import { PCM_SAMPLE_RATE } from '../../library/pcm';
import { computeActivations, type MusicAnalysisInput } from './activations';
import { decodeMusic, type MusicAnalysis } from './decodeMusic';

export type { MusicAnalysis, MusicAnalysisInput };

/** Finds the beats, bars, tempo, key and chords of a mixture. It needs no stems. */
export async function analyzeMusic(input: MusicAnalysisInput): Promise<MusicAnalysis> {
  return decodeMusic(await computeActivations(input), input.frameCount / PCM_SAMPLE_RATE);
}
