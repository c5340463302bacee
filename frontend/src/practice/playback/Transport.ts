import type { AudioOutput, PlayerServices } from '../../services/player';
import type { AnalysisServices, ModelSession } from '../../services/practice';
import { PCM_SAMPLE_RATE } from '../library/pcm';
import type { Levels } from './AudioGraph';
import type { PlaybackPlan } from './PlaybackRun';
import { Scheduler } from './Scheduler';

const TICK_INTERVAL_MS = 50;
/** The fade-out and the last click finish before the output is deactivated. */
export const DEACTIVATION_DELAY_MS = 200;

export type TransportServices = Pick<AnalysisServices, 'files' | 'loadModel'> &
  Pick<PlayerServices, 'openAudioOutput'>;

interface TransportListener {
  onPosition(positionSec: number): void;
  onInterruption(): void;
  onError(error: unknown): void;
}

/** Runs a Scheduler in real time, and owns its audio output, timer and stretch model. */
export class Transport {
  private readonly output: AudioOutput;
  private readonly scheduler: Scheduler;
  private stretchModel: Promise<ModelSession> | undefined;
  /** The start that waits for the output to become active. */
  private pendingStart: { positionSec: number } | null = null;
  private tickTimer: ReturnType<typeof setInterval> | undefined;
  private deactivationTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    { files, loadModel, openAudioOutput }: TransportServices,
    plan: PlaybackPlan,
    levels: Levels,
    private readonly listener: TransportListener,
  ) {
    this.output = openAudioOutput(PCM_SAMPLE_RATE, listener.onInterruption);
    const getStretchModel = () => (this.stretchModel ??= loadModel('stretch'));
    const resources = { context: this.output.context, files, getStretchModel };
    this.scheduler = new Scheduler(resources, plan, levels);
  }

  async startPlayback(positionSec: number, countInBeatCount: number): Promise<void> {
    clearTimeout(this.deactivationTimer);
    const start = (this.pendingStart = { positionSec });
    await this.output.activate();
    if (this.pendingStart !== start) return;

    this.pendingStart = null;
    this.scheduler.startPlayback(start.positionSec, countInBeatCount);
    this.scheduleAhead();
    this.tickTimer = setInterval(() => {
      this.scheduleAhead();
      this.listener.onPosition(this.scheduler.getPositionSec()!);
    }, TICK_INTERVAL_MS);
  }

  /** Returns the position to resume from, or null if playback had not started. */
  stopPlayback(): number | null {
    this.pendingStart = null;
    clearInterval(this.tickTimer);
    this.runAfterFadeOut(() => this.output.deactivate());
    return this.scheduler.stopPlayback();
  }

  /** Has no effect unless playback is in progress. */
  seekTo(positionSec: number): void {
    if (this.pendingStart) this.pendingStart.positionSec = positionSec;
    if (this.scheduler.getPositionSec() === null) return;
    this.scheduler.startPlayback(positionSec);
    this.scheduleAhead();
  }

  setPlan(plan: PlaybackPlan): void {
    this.scheduler.setPlan(plan);
    this.scheduleAhead();
  }

  setLevels(levels: Levels): void {
    this.scheduler.setLevels(levels);
  }

  close(): void {
    this.stopPlayback();
    this.runAfterFadeOut(async () => {
      await this.output.close();
      await (await this.stretchModel)?.release();
    });
  }

  private scheduleAhead(): void {
    this.scheduler.scheduleAhead().catch(this.listener.onError);
  }

  private runAfterFadeOut(release: () => Promise<void>): void {
    clearTimeout(this.deactivationTimer);
    this.deactivationTimer = setTimeout(
      () => release().catch((error) => console.warn('Releasing the audio output failed', error)),
      DEACTIVATION_DELAY_MS,
    );
  }
}
