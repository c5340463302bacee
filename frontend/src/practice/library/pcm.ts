/**
 * Audio is stored as one file of raw little-endian int16 samples per source and channel, so any
 * range is a single read. The four stems add up to the mixture exactly.
 */
import type { PracticeFiles } from '../../services/practice';
import { STEM_NAMES, type StemName, type Track } from './track';

export const PCM_SAMPLE_RATE = 44_100;
export const PCM_CHANNELS = ['left', 'right'] as const;
/** The sample value of amplitude 1. A stem can peak above its mixture, so 6 dB stay free. */
export const PCM_FULL_SCALE = 16_384;
const BYTES_PER_SAMPLE = Int16Array.BYTES_PER_ELEMENT;
export const PCM_BYTES_PER_FRAME = PCM_CHANNELS.length * BYTES_PER_SAMPLE;

export type PcmSource = 'mixture' | StemName;

export function listChannelPaths(trackId: string, source: PcmSource): string[] {
  return PCM_CHANNELS.map((channel) => `${trackId}/${source}.${channel}.pcm`);
}

/** Returns frameCount left samples, then frameCount right samples, zero outside the track. */
export function readPcm(
  files: Pick<PracticeFiles, 'readBytes'>,
  track: Pick<Track, 'id' | 'frameCount'>,
  source: PcmSource,
  startFrame: number,
  frameCount: number,
): Int16Array {
  const samples = new Int16Array(PCM_CHANNELS.length * frameCount);
  const firstFrame = Math.max(0, startFrame);
  const readCount = Math.min(track.frameCount, startFrame + frameCount) - firstFrame;
  if (readCount <= 0) return samples;

  listChannelPaths(track.id, source).forEach((path, channelIndex) => {
    const bytes = files.readBytes(
      path,
      firstFrame * BYTES_PER_SAMPLE,
      readCount * BYTES_PER_SAMPLE,
    );
    samples.set(new Int16Array(bytes.buffer), channelIndex * frameCount + firstFrame - startFrame);
  });
  return samples;
}

/** Appends frames startFrame to endFrame of samples, which is laid out as readPcm returns it. */
export function appendPcm(
  files: Pick<PracticeFiles, 'appendBytes'>,
  trackId: string,
  source: PcmSource,
  samples: Int16Array,
  { startFrame = 0, endFrame = Infinity } = {},
): void {
  const frameCount = samples.length / PCM_CHANNELS.length;
  listChannelPaths(trackId, source).forEach((path, channelIndex) => {
    const channel = samples.subarray(channelIndex * frameCount, (channelIndex + 1) * frameCount);
    const range = channel.subarray(startFrame, endFrame);
    files.appendBytes(path, new Uint8Array(range.buffer, range.byteOffset, range.byteLength));
  });
}

export function removeStems(files: PracticeFiles, trackId: string): void {
  const paths = STEM_NAMES.flatMap((stem) => listChannelPaths(trackId, stem));
  paths.forEach((path) => files.removePath(path));
}
