import type { PlaybackBuffer, PlaybackContext } from '../../services/player';
import type { Analysis } from '../chords/corrections';
import { countUpTo } from '../chords/search';
import { PCM_SAMPLE_RATE } from '../library/pcm';
import { convertToFrame, listPasses, type Stream } from './stream';

export const CLICK_SOUNDS = {
  downbeat: { frequencyHz: 1760, amplitude: 0.7 },
  beat: { frequencyHz: 1175, amplitude: 0.45 },
};
const CLICK_FRAME_COUNT = convertToFrame(0.04);

export type ClickSound = keyof typeof CLICK_SOUNDS;

export interface Click {
  frame: number;
  sound: ClickSound;
}

/** Returns one click per beat, in track frames. */
export function listTrackClicks({
  beats,
  downbeats,
}: Pick<Analysis, 'beats' | 'downbeats'>): Click[] {
  const downbeatSet = new Set(downbeats);
  return beats.map((beat) => ({
    frame: convertToFrame(beat),
    sound: downbeatSet.has(beat) ? 'downbeat' : 'beat',
  }));
}

function countClicksBefore(clicks: Click[], frame: number): number {
  return countUpTo(clicks, Math.ceil(frame) - 1, (click) => click.frame);
}

/** Returns the clicks in a half-open range of stream frames, in stream frames. */
export function listStreamClicks(
  trackClicks: Click[],
  stream: Stream,
  startFrame: number,
  endFrame: number,
): Click[] {
  return listPasses(stream, startFrame, endFrame).flatMap((pass) =>
    trackClicks
      .slice(
        countClicksBefore(trackClicks, pass.trackFrame + pass.startOffset),
        countClicksBefore(trackClicks, pass.trackFrame + pass.endOffset),
      )
      .map(({ frame, sound }) => ({ frame: pass.streamFrame + frame - pass.trackFrame, sound })),
  );
}

/**
 * Returns clicks at negative stream frames that lead evenly into the beats after startFrame. They
 * have the accents of those beats, so a count-in to beat 3 is heard as 3, 4, 1, 2.
 */
export function listCountInClicks(
  trackClicks: Click[],
  startFrame: number,
  beatCount: number,
): Click[] {
  if (trackClicks.length < 2) return [];
  const nextIndex = Math.min(countClicksBefore(trackClicks, startFrame), trackClicks.length - 2);
  const nextFrame = trackClicks[nextIndex]!.frame;
  const period = trackClicks[nextIndex + 1]!.frame - nextFrame;
  const phase = (((nextFrame - startFrame) % period) + period) % period;
  return Array.from({ length: beatCount }, (_, index) => ({
    frame: phase - (beatCount - index) * period,
    sound: trackClicks[nextIndex + index]?.sound ?? 'beat',
  }));
}

export function createClickBuffer(context: PlaybackContext, sound: ClickSound): PlaybackBuffer {
  const { frequencyHz, amplitude } = CLICK_SOUNDS[sound];
  const buffer = context.createBuffer(1, CLICK_FRAME_COUNT, PCM_SAMPLE_RATE);
  const samples = buffer.getChannelData(0);
  for (let index = 0; index < CLICK_FRAME_COUNT; index++) {
    const envelope = amplitude * (1 - index / CLICK_FRAME_COUNT) ** 3;
    samples[index] = envelope * Math.sin((2 * Math.PI * frequencyHz * index) / PCM_SAMPLE_RATE);
  }
  return buffer;
}
