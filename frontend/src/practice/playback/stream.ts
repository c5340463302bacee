/**
 * A stream is the track as it is heard from one starting point, with the loop unrolled. Stream
 * frames only increase, so every time is computed from the start and no rounding error accumulates.
 */
import { PCM_CHANNELS, PCM_SAMPLE_RATE } from '../library/pcm';

/** 3 ms, which removes the pop at a cut and is too short to soften a drum hit. */
const FADE_FRAME_COUNT = 128;

/** In track frames. */
export interface Stream {
  startFrame: number;
  endFrame: number;
  /** Where playback continues after endFrame. Null ends the stream there. */
  loopStartFrame: number | null;
}

/** One uninterrupted range of the track. */
interface Pass {
  streamFrame: number;
  trackFrame: number;
  frameCount: number;
}

/** Returns planar stereo samples. */
export type FrameReader = (startFrame: number, frameCount: number) => Int16Array;

export function convertToFrame(timeSec: number): number {
  return Math.round(timeSec * PCM_SAMPLE_RATE);
}

/** Returns the pass that contains streamFrame, or null after the end of the stream. */
function findPass(stream: Stream, streamFrame: number): Pass | null {
  const { startFrame, endFrame, loopStartFrame } = stream;
  const firstFrameCount = endFrame - startFrame;
  if (streamFrame < firstFrameCount) {
    return { streamFrame: 0, trackFrame: startFrame, frameCount: firstFrameCount };
  }
  if (loopStartFrame === null) return null;

  const frameCount = endFrame - loopStartFrame;
  const offset = (streamFrame - firstFrameCount) % frameCount;
  return { streamFrame: streamFrame - offset, trackFrame: loopStartFrame, frameCount };
}

/** Returns each pass that overlaps a range of stream frames, with the offsets of the overlap. */
export function listPasses(stream: Stream, startFrame: number, endFrame: number) {
  const passes = [];
  let pass = findPass(stream, Math.max(0, startFrame));
  while (pass && pass.streamFrame < endFrame) {
    passes.push({
      ...pass,
      startOffset: Math.max(0, startFrame - pass.streamFrame),
      endOffset: Math.min(pass.frameCount, endFrame - pass.streamFrame),
    });
    pass = findPass(stream, pass.streamFrame + pass.frameCount);
  }
  return passes;
}

export function getTrackFrame(stream: Stream, streamFrame: number): number {
  const pass = findPass(stream, streamFrame);
  return pass ? pass.trackFrame + streamFrame - pass.streamFrame : stream.endFrame;
}

/** Returns a reader of stream frames that fades each pass in and out. */
export function createStreamReader(stream: Stream, readTrack: FrameReader): FrameReader {
  return (startFrame, frameCount) => {
    const samples = new Int16Array(PCM_CHANNELS.length * frameCount);
    for (const pass of listPasses(stream, startFrame, startFrame + frameCount)) {
      const { startOffset, endOffset } = pass;
      const block = readTrack(pass.trackFrame + startOffset, endOffset - startOffset);
      const targetOffset = pass.streamFrame + startOffset - startFrame;
      splitChannels(block, PCM_CHANNELS.length).forEach((channel, channelIndex) => {
        fadeEnds(channel, startOffset, pass.frameCount - endOffset);
        samples.set(channel, channelIndex * frameCount + targetOffset);
      });
    }
    return samples;
  };
}

function fadeEnds(channel: Int16Array, precedingCount: number, followingCount: number): void {
  const fadeInCount = Math.min(channel.length, FADE_FRAME_COUNT - precedingCount);
  for (let index = 0; index < fadeInCount; index++) {
    channel[index]! *= (precedingCount + index) / FADE_FRAME_COUNT;
  }
  const fadeOutCount = Math.min(channel.length, FADE_FRAME_COUNT - followingCount);
  for (let index = 0; index < fadeOutCount; index++) {
    channel[channel.length - 1 - index]! *= (followingCount + index) / FADE_FRAME_COUNT;
  }
}

/** Returns views of planar samples. */
export function splitChannels<Samples extends Int16Array | Float32Array>(
  samples: Samples,
  channelCount: number,
): Samples[] {
  const frameCount = samples.length / channelCount;
  return Array.from(
    { length: channelCount },
    (_, index) => samples.subarray(index * frameCount, (index + 1) * frameCount) as Samples,
  );
}
