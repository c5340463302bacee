import type { ModelSession } from '../../services/practice';
import { PCM_CHANNELS } from '../library/pcm';
import { type ChunkRenderer, readChannels } from './directRenderer';
import { type FrameReader, splitChannels } from './stream';

// The dimensions of stretch.onnx.
const WINDOW_SIZE = 4096;
const HOP_SIZE = 1024;
const WINDOW_COUNT = 16;
const SEGMENT_SIZE = HOP_SIZE + WINDOW_SIZE;
const TAIL_SIZE = WINDOW_SIZE - HOP_SIZE;

/** Within this many output frames of a beat, the read position departs from the uniform one. */
const BEAT_RADIUS = 1.5 * WINDOW_SIZE;
/** Chunks are rendered ahead, so a muted stem must stay coherent in case it is unmuted. */
const MIN_ANALYSIS_GAIN = 0.1;

type VocoderOutputs = Record<'audio' | 'nextPhases' | 'nextTail', { data: Float32Array }>;

interface StretchOptions {
  speed: number;
  getModel(): Promise<ModelSession>;
  /** Returns the stream frames of the beats in a range of stream frames. */
  listBeatFrames(startFrame: number, endFrame: number): number[];
}

/** Renders at any speed with the pitch kept. JavaScript only copies blocks of samples. */
export function createStretchRenderer(
  readers: FrameReader[],
  options: StretchOptions,
): ChunkRenderer {
  const channelCount = readers.length * PCM_CHANNELS.length;
  let phases: Float32Array = new Float32Array(WINDOW_SIZE / 2);
  let tail: Float32Array = new Float32Array(channelCount * TAIL_SIZE);
  // The overlap-add is incomplete for its first TAIL_SIZE frames, so they precede the output.
  let outputFrame = -TAIL_SIZE;

  return async (sourceGains) => {
    const centreFrames = Array.from({ length: WINDOW_COUNT }, (_, index) =>
      findReadFrame(outputFrame + index * HOP_SIZE + WINDOW_SIZE / 2, options),
    );
    const gains = sourceGains.flatMap((gain) =>
      PCM_CHANNELS.map(() => Math.max(gain, MIN_ANALYSIS_GAIN)),
    );
    const model = await options.getModel();
    const { audio, nextPhases, nextTail } = await model.run<VocoderOutputs>({
      segments: {
        data: readSegments(readers, centreFrames),
        dims: [channelCount, WINDOW_COUNT, SEGMENT_SIZE],
      },
      gains: { data: Float32Array.from(gains), dims: [channelCount] },
      phases: { data: phases, dims: [phases.length] },
      tail: { data: tail, dims: [channelCount, TAIL_SIZE] },
    });

    const skippedCount = Math.max(0, -outputFrame);
    phases = nextPhases.data;
    tail = nextTail.data;
    outputFrame += WINDOW_COUNT * HOP_SIZE;
    return splitChannels(audio.data, channelCount).map((channel) => channel.subarray(skippedCount));
  };
}

/**
 * Returns the stream frame to play at outputFrame. Windows that contain a beat advance at normal
 * speed, so its attack stays sharp and coincides with the click. Their neighbours compensate.
 */
function findReadFrame(outputFrame: number, { speed, listBeatFrames }: StretchOptions): number {
  const uniformFrame = outputFrame * speed;
  const radius = BEAT_RADIUS * speed;
  let readFrame = uniformFrame;
  for (const beatFrame of listBeatFrames(uniformFrame - radius, uniformFrame + radius)) {
    const offset = outputFrame - beatFrame / speed;
    const distance = Math.abs(offset);
    readFrame += (1 - speed) * Math.sign(offset) * Math.min(distance, (BEAT_RADIUS - distance) / 2);
  }
  return Math.round(readFrame);
}

function readSegments(readers: FrameReader[], centreFrames: number[]): Int16Array {
  const firstCentreFrame = Math.min(...centreFrames);
  const offsets = centreFrames.map((frame) => frame - firstCentreFrame);
  const channels = readChannels(
    readers,
    firstCentreFrame - WINDOW_SIZE / 2 - HOP_SIZE,
    Math.max(...offsets) + SEGMENT_SIZE,
  );

  const segments = new Int16Array(channels.length * WINDOW_COUNT * SEGMENT_SIZE);
  channels
    .flatMap((channel) => offsets.map((offset) => channel.subarray(offset, offset + SEGMENT_SIZE)))
    .forEach((segment, index) => segments.set(segment, index * SEGMENT_SIZE));
  return segments;
}
