import { PCM_SAMPLE_RATE } from '../library/pcm';
import type { Levels } from './AudioGraph';
import {
  MIN_LEAD_FRAME_COUNT,
  type PlaybackPlan,
  type PlaybackResources,
  PlaybackRun,
} from './PlaybackRun';
import { convertToFrame } from './stream';

/** The time allowed for rendering the first chunk of a run. */
export const START_LEAD_FRAME_COUNT = convertToFrame(0.1);

/**
 * The only code that puts sound on the audio clock. At most one run is active, and each change of
 * plan ends it on the frame where its successor starts.
 */
export class Scheduler {
  private run: PlaybackRun | null = null;

  constructor(
    private readonly resources: PlaybackResources,
    private plan: PlaybackPlan,
    private levels: Levels,
  ) {}

  /** Also seeks, if playback is in progress. Nothing sounds until scheduleAhead is called. */
  startPlayback(positionSec: number, countInBeatCount = 0): void {
    this.stopPlayback();
    const clockFrame = this.getClockFrame() + START_LEAD_FRAME_COUNT;
    this.startRun(convertToFrame(positionSec), clockFrame, countInBeatCount);
  }

  /** Returns the position to resume from, or null if playback was not in progress. */
  stopPlayback(): number | null {
    if (!this.run) return null;
    const trackFrame = this.run.stopAt(this.getClockFrame() + MIN_LEAD_FRAME_COUNT);
    this.run = null;
    return trackFrame / PCM_SAMPLE_RATE;
  }

  setPlan(plan: PlaybackPlan): void {
    this.plan = plan;
    if (!this.run) return;
    const clockFrame = this.getClockFrame() + START_LEAD_FRAME_COUNT;
    this.startRun(this.run.stopAt(clockFrame), clockFrame, 0);
  }

  setLevels(levels: Levels): void {
    this.levels = levels;
    this.run?.setLevels(levels);
  }

  /** Call this after startPlayback and setPlan, and then several times a second. */
  async scheduleAhead(): Promise<void> {
    await this.run?.scheduleAhead();
  }

  /** Returns null if playback is not in progress. */
  getPositionSec(): number | null {
    return this.run && this.run.getTrackFrame(this.getClockFrame()) / PCM_SAMPLE_RATE;
  }

  private startRun(trackFrame: number, clockFrame: number, countInBeatCount: number): void {
    const start = { trackFrame, clockFrame, countInBeatCount, levels: this.levels };
    this.run = new PlaybackRun(this.resources, this.plan, start);
  }

  private getClockFrame(): number {
    return convertToFrame(this.resources.context.currentTime);
  }
}
