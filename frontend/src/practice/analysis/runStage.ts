import type { AnalysisServices } from '../../services/practice';
import { readPcm } from '../library/pcm';
import type { AnalysisStage, Track } from '../library/track';
import { analyzeMusic } from './music';
import { separateStems } from './separateStems';
import { runWithModel } from './runWithModel';

/**
 * Runs one stage on the stored mixture and returns the fields of the track that it found.
 * onProgress is called between chunks, and may throw to cancel.
 */
export async function runStage(
  services: AnalysisServices,
  track: Track,
  stage: AnalysisStage,
  onProgress: (fraction: number) => void,
): Promise<Partial<Track>> {
  if (stage === 'stems') {
    await separateStems(services, track, onProgress);
    return {};
  }
  return runWithModel(services, 'music', (model) =>
    analyzeMusic({
      frameCount: track.frameCount,
      readFrames: (startFrame, frameCount) =>
        readPcm(services.files, track, 'mixture', startFrame, frameCount),
      runModel: model.run,
      onProgress,
    }),
  );
}
