import type { ModelSession, PracticeFiles, AnalysisServices } from '../../services/practice';
import { assertFreeStorage, PracticeError } from '../library/errors';
import { appendPcm, PCM_BYTES_PER_FRAME, readPcm, removeStems } from '../library/pcm';
import { STEM_NAMES, type Track } from '../library/track';
import { runWithModel } from './runWithModel';

// separation.onnx reads CHUNK_FRAME_COUNT frames and separates the first STRIDE_FRAME_COUNT.
const CHUNK_FRAME_COUNT = 131 * 1024;
const STRIDE_FRAME_COUNT = 65 * 1024;
/** The graph fades in from its empty first state, so the first chunk starts before the track. */
const LEAD_IN_FRAME_COUNT = CHUNK_FRAME_COUNT - STRIDE_FRAME_COUNT;

/** A phone sold as 2 GB passes. The system ends an app that runs out, with no error to catch. */
export const MIN_SEPARATION_MEMORY_BYTES = 1.6e9;

type SeparatorOutputs = { stems: { data: Int16Array }; nextState: { data: Float32Array } };

/** Writes the track's four stems, or none of them. onProgress may throw to cancel. */
export async function separateStems(
  services: AnalysisServices,
  track: Track,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { files, totalMemoryBytes } = services;
  if (totalMemoryBytes < MIN_SEPARATION_MEMORY_BYTES) {
    throw new PracticeError(
      'needsMemory',
      `totalMemoryBytes=${totalMemoryBytes} is below ${MIN_SEPARATION_MEMORY_BYTES}`,
    );
  }
  // A run whose result could not be saved leaves its files.
  removeStems(files, track.id);
  assertFreeStorage(files, STEM_NAMES.length * track.frameCount * PCM_BYTES_PER_FRAME);

  try {
    await runWithModel(services, 'separation', (model) =>
      writeStems(model, files, track, onProgress),
    );
  } catch (error) {
    removeStems(files, track.id);
    throw error;
  }
}

async function writeStems(
  model: ModelSession,
  files: PracticeFiles,
  track: Track,
  onProgress: (fraction: number) => void,
): Promise<void> {
  let state: Float32Array = new Float32Array(1);

  for (let start = -LEAD_IN_FRAME_COUNT; start < track.frameCount; start += STRIDE_FRAME_COUNT) {
    const { stems, nextState } = await model.run<SeparatorOutputs>({
      mixture: { data: readLoopedChunk(files, track, start), dims: [2, CHUNK_FRAME_COUNT] },
      state: { data: state, dims: [state.length] },
    });
    state = nextState.data;

    const range = { startFrame: Math.max(0, -start), endFrame: track.frameCount - start };
    const stemLength = stems.data.length / STEM_NAMES.length;
    STEM_NAMES.forEach((stem, index) => {
      const samples = stems.data.subarray(index * stemLength, (index + 1) * stemLength);
      appendPcm(files, track.id, stem, samples, range);
    });
    onProgress(Math.min(1, (start + CHUNK_FRAME_COUNT) / (track.frameCount + LEAD_IN_FRAME_COUNT)));
  }
}

/** Loops the track beyond its ends, because padding with zeros skews the network's normalisation. */
function readLoopedChunk(files: PracticeFiles, track: Track, startFrame: number): Int16Array {
  const chunk = new Int16Array(2 * CHUNK_FRAME_COUNT);
  let trackFrame = ((startFrame % track.frameCount) + track.frameCount) % track.frameCount;
  let filledCount = 0;
  while (filledCount < CHUNK_FRAME_COUNT) {
    const frameCount = Math.min(CHUNK_FRAME_COUNT - filledCount, track.frameCount - trackFrame);
    const samples = readPcm(files, track, 'mixture', trackFrame, frameCount);
    chunk.set(samples.subarray(0, frameCount), filledCount);
    chunk.set(samples.subarray(frameCount), CHUNK_FRAME_COUNT + filledCount);
    filledCount += frameCount;
    trackFrame = 0;
  }
  return chunk;
}
