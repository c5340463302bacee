import { PCM_CHANNELS, PCM_SAMPLE_RATE } from '../library/pcm';
import { type FrameReader, splitChannels } from './stream';

const CHUNK_FRAME_COUNT = PCM_SAMPLE_RATE / 2;

/**
 * Each call returns the next chunk of output: the left and the right channel of each source, at
 * the scale of the stored PCM. sourceGains is the current mix, and is not applied to the samples.
 */
export type ChunkRenderer = (sourceGains: number[]) => Promise<(Int16Array | Float32Array)[]>;

export function readChannels(
  readers: FrameReader[],
  startFrame: number,
  frameCount: number,
): Int16Array[] {
  return readers.flatMap((readFrames) =>
    splitChannels(readFrames(startFrame, frameCount), PCM_CHANNELS.length),
  );
}

/** Renders at normal speed, with the samples unchanged. */
export function createDirectRenderer(readers: FrameReader[]): ChunkRenderer {
  let chunkIndex = 0;
  return async () => readChannels(readers, CHUNK_FRAME_COUNT * chunkIndex++, CHUNK_FRAME_COUNT);
}
