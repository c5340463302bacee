import type { AnalysisServices } from '../../services/practice';
import { classifyError } from '../library/errors';
import { ANALYSIS_STAGES, type AnalysisStage, type StageState, type Track } from '../library/track';
import { runStage } from './runStage';
import { MIN_SEPARATION_MEMORY_BYTES } from './separateStems';

export interface AnalysisProgress {
  stage: 'queued' | AnalysisStage;
  /** From 0 to 1, within the stage. */
  fraction: number;
}

interface AnalysisOptions {
  signal: AbortSignal;
  onProgress(progress: AnalysisProgress): void;
  /** Throws if the changes cannot be stored. */
  saveChanges(changes: Partial<Track>): void;
}

/** False once only the stems are missing and the phone has reported too little memory for them. */
export function canAnalyzeTrack({ stages }: Track, totalMemoryBytes: number): boolean {
  const lacksMemory =
    stages.stems === 'needsMemory' && totalMemoryBytes < MIN_SEPARATION_MEMORY_BYTES;
  return stages.music !== 'done' || (stages.stems !== 'done' && !lacksMemory);
}

/**
 * Runs each stage that is not done, and resolves to the final state of every stage. A stage that
 * fails does not stop the next one.
 */
export async function analyzeTrack(
  services: AnalysisServices,
  track: Track,
  { signal, onProgress, saveChanges }: AnalysisOptions,
): Promise<Track['stages']> {
  let { stages } = track;

  function saveStage(stage: AnalysisStage, state: StageState, results: Partial<Track> = {}) {
    stages = { ...stages, [stage]: state };
    saveChanges({ ...results, stages, sizeBytes: services.files.getSizeBytes(track.id) });
  }

  const releaseWakeLock = services.keepAwake?.();
  for (const stage of ANALYSIS_STAGES) {
    if (stages[stage] === 'done' || signal.aborted) continue;
    const reportProgress = (fraction: number) => {
      if (signal.aborted) throw new Error(`stage=${stage} was cancelled`);
      onProgress({ stage, fraction });
    };

    try {
      saveStage(stage, 'running');
      reportProgress(0);
      saveStage(stage, 'done', await runStage(services, track, stage, reportProgress));
    } catch (error) {
      try {
        saveStage(stage, signal.aborted ? 'none' : getFailureState(error));
      } catch {
        // Storage is full. The returned stages still carry the failure to the screen.
      }
    }
  }
  releaseWakeLock?.();
  return stages;
}

function getFailureState(error: unknown): StageState {
  const code = classifyError(error);
  if (code === 'needsMemory' || code === 'needsStorage') return code;
  console.warn('Analysis failed', error);
  return 'failed';
}
