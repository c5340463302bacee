/** Renders the app's scheduler with node-web-audio-api, so that tests can measure its samples. */
import { setTimeout as sleep } from 'node:timers/promises';

import { OfflineAudioContext } from 'node-web-audio-api';

import { PCM_SAMPLE_RATE } from '../../src/practice/library/pcm';
import { type Levels, MUSIC_GAIN } from '../../src/practice/playback/AudioGraph';
import type { PlaybackPlan } from '../../src/practice/playback/PlaybackRun';
import { Scheduler, START_LEAD_FRAME_COUNT } from '../../src/practice/playback/Scheduler';
import { convertToFrame } from '../../src/practice/playback/stream';
import type { PracticeFiles } from '../../src/services/practice';
import { loadNodeModel } from './nodeModels';

/** node-web-audio-api registers suspensions on another thread, and does not report completion. */
const REGISTRATION_DELAY_MS = 300;

interface RenderOptions {
  files: PracticeFiles;
  plan: PlaybackPlan;
  levels: Levels;
  durationSec: number;
  /** What the user does, by the time on the audio clock. */
  actions: Record<number, (scheduler: Scheduler) => void>;
  tickIntervalSec?: number;
}

/**
 * The track must be silent in its right channel, which then holds only the clicks. Frame 0 of the
 * result is where a playback that was started at time 0 becomes audible.
 */
export async function renderPlayback(options: RenderOptions) {
  const { files, plan, levels, durationSec, actions, tickIntervalSec = 1 } = options;
  const frameCount = START_LEAD_FRAME_COUNT + convertToFrame(durationSec);
  const context = new OfflineAudioContext(2, frameCount, PCM_SAMPLE_RATE);
  const model = await loadNodeModel('stretch');
  const resources = { context, files, getStretchModel: async () => model };
  const scheduler = new Scheduler(resources, plan, levels);

  const tickCount = Math.ceil(durationSec / tickIntervalSec);
  const ticks = Array.from({ length: tickCount }, (_, index) => index * tickIntervalSec);
  const steps = [...new Set([...ticks, ...Object.keys(actions).map(Number)])].map(
    async (timeSec) => {
      await context.suspend(timeSec);
      try {
        actions[timeSec]?.(scheduler);
        await scheduler.scheduleAhead();
      } finally {
        await context.resume();
      }
    },
  );
  await sleep(REGISTRATION_DELAY_MS + steps.length);
  const [buffer] = await Promise.all([context.startRendering(), ...steps]);
  await model.release();

  const music = buffer.getChannelData(0).subarray(START_LEAD_FRAME_COUNT);
  const clicks = buffer.getChannelData(1).subarray(START_LEAD_FRAME_COUNT);
  for (let frame = 0; frame < music.length; frame++) {
    music[frame] = (music[frame]! - clicks[frame]!) / MUSIC_GAIN;
  }
  return { music, clicks };
}
