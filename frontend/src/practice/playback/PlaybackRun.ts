import type { PlaybackContext } from '../../services/player';
import type { ModelSession, PracticeFiles } from '../../services/practice';
import type { TimeRange } from '../chords/bars';
import { type PcmSource, readPcm } from '../library/pcm';
import type { Track } from '../library/track';
import { AudioGraph, type Levels } from './AudioGraph';
import { type Click, listCountInClicks, listStreamClicks } from './clicks';
import { type ChunkRenderer, createDirectRenderer } from './directRenderer';
import { convertToFrame, createStreamReader, getTrackFrame, type Stream } from './stream';
import { createStretchRenderer } from './stretchRenderer';

/** Playback survives a stall of the JavaScript thread that is shorter than this. */
const LOOKAHEAD_FRAME_COUNT = convertToFrame(1.5);
/** An instruction for an earlier time may reach the audio thread too late. */
export const MIN_LEAD_FRAME_COUNT = convertToFrame(0.03);
const UNDERRUN_LEAD_FRAME_COUNT = convertToFrame(0.1);

export interface PlaybackResources {
  context: PlaybackContext;
  files: Pick<PracticeFiles, 'readBytes'>;
  getStretchModel(): Promise<ModelSession>;
}

/** Everything that decides which sample sounds at which time. */
export interface PlaybackPlan {
  track: Pick<Track, 'id' | 'frameCount'>;
  sources: readonly PcmSource[];
  clicks: Click[];
  speed: number;
  loop: TimeRange | null;
}

interface RunStart {
  trackFrame: number;
  clockFrame: number;
  countInBeatCount: number;
  levels: Levels;
}

/**
 * Plays one plan from one position. Output frames count from the first sample of music, and output
 * frame n plays stream frame n × speed.
 */
export class PlaybackRun {
  private readonly context: PlaybackContext;
  private readonly graph: AudioGraph;
  private readonly stream: Stream;
  private readonly renderChunk: ChunkRenderer;
  private countInClicks: Click[];
  /** The clock frame of output frame 0. An underrun postpones it. */
  private originClockFrame: number;
  /** The output frames that are scheduled relative to the current originClockFrame. */
  private scheduled = { startFrame: -Infinity, endFrame: 0 };
  private pendingSchedule: Promise<void> | null = null;
  private isStopped = false;

  constructor(
    { context, files, getStretchModel }: PlaybackResources,
    private readonly plan: PlaybackPlan,
    start: RunStart,
  ) {
    const { track, sources, clicks, speed } = plan;
    const stream = createStream(plan, start.trackFrame);
    const readers = sources.map((source) =>
      createStreamReader(stream, (...range) => readPcm(files, track, source, ...range)),
    );
    const listBeatFrames = (startFrame: number, endFrame: number) =>
      listStreamClicks(clicks, stream, startFrame, endFrame).map(({ frame }) => frame);

    this.context = context;
    this.stream = stream;
    this.graph = new AudioGraph(context, sources, start.levels);
    this.renderChunk =
      speed === 1
        ? createDirectRenderer(readers)
        : createStretchRenderer(readers, { speed, getModel: getStretchModel, listBeatFrames });
    this.countInClicks = listCountInClicks(clicks, stream.startFrame, start.countInBeatCount);
    this.originClockFrame = start.clockFrame - this.getNextOutputFrame();
  }

  /** Tops the schedule up to the lookahead. Overlapping calls share one pass. */
  scheduleAhead(): Promise<void> {
    this.pendingSchedule ??= this.scheduleChunks().finally(() => (this.pendingSchedule = null));
    return this.pendingSchedule;
  }

  setLevels(levels: Levels): void {
    this.graph.setLevels(levels);
  }

  getTrackFrame(clockFrame: number): number {
    return getTrackFrame(this.stream, Math.max(0, this.getStreamFrame(clockFrame)));
  }

  /** Returns the track frame from which another run continues with no click repeated or skipped. */
  stopAt(clockFrame: number): number {
    this.isStopped = true;
    this.graph.stopSources(clockFrame, this.getStreamFrame(clockFrame));
    return this.getTrackFrame(clockFrame);
  }

  private getStreamFrame(clockFrame: number): number {
    const { startFrame, endFrame } = this.scheduled;
    const outputFrame = clockFrame - this.originClockFrame;
    return this.convertToStreamFrame(Math.max(startFrame, Math.min(endFrame, outputFrame)));
  }

  private convertToStreamFrame(outputFrame: number): number {
    return Math.ceil(outputFrame * this.plan.speed);
  }

  private convertToOutputFrame(streamFrame: number): number {
    return Math.round(streamFrame / this.plan.speed);
  }

  /** Returns the first output frame that is not scheduled. It is negative before a count-in. */
  private getNextOutputFrame(): number {
    const [firstClick] = this.countInClicks;
    return firstClick ? this.convertToOutputFrame(firstClick.frame) : this.scheduled.endFrame;
  }

  private getLeadFrameCount(): number {
    const clockFrame = convertToFrame(this.context.currentTime);
    return this.originClockFrame + this.getNextOutputFrame() - clockFrame;
  }

  private async scheduleChunks(): Promise<void> {
    this.graph.releaseSourcesBefore(convertToFrame(this.context.currentTime));
    while (this.getLeadFrameCount() < LOOKAHEAD_FRAME_COUNT) {
      const channels = await this.renderChunk(this.graph.getSourceGains());
      if (this.isStopped) return;
      this.recoverFromUnderrun();
      this.scheduleChunk(channels);
    }
  }

  /** A late chunk postpones the music and the clicks together, so neither skips anything. */
  private recoverFromUnderrun(): void {
    const leadFrameCount = this.getLeadFrameCount();
    if (leadFrameCount >= MIN_LEAD_FRAME_COUNT) return;
    this.originClockFrame += UNDERRUN_LEAD_FRAME_COUNT - leadFrameCount;
    this.scheduled.startFrame = this.getNextOutputFrame();
  }

  private scheduleChunk(channels: ArrayLike<number>[]): void {
    const startFrame = this.scheduled.endFrame;
    const endFrame = startFrame + channels[0]!.length;
    const clicks = listStreamClicks(
      this.plan.clicks,
      this.stream,
      this.convertToStreamFrame(startFrame),
      this.convertToStreamFrame(endFrame),
    );

    this.graph.scheduleChunk(channels, this.originClockFrame + startFrame);
    for (const click of [...this.countInClicks, ...clicks]) {
      const clockFrame = this.originClockFrame + this.convertToOutputFrame(click.frame);
      this.graph.scheduleClick(click, clockFrame);
    }
    this.countInClicks = [];
    this.scheduled.endFrame = endFrame;
  }
}

/** A position outside the loop moves to the start of the loop. */
function createStream({ track, loop }: PlaybackPlan, trackFrame: number): Stream {
  if (!loop) return { startFrame: trackFrame, endFrame: track.frameCount, loopStartFrame: null };
  const loopStartFrame = convertToFrame(loop.startSec);
  const endFrame = convertToFrame(loop.endSec);
  const isInLoop = trackFrame >= loopStartFrame && trackFrame < endFrame;
  return { startFrame: isInLoop ? trackFrame : loopStartFrame, endFrame, loopStartFrame };
}
