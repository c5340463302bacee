import type {
  PlaybackBuffer,
  PlaybackContext,
  PlaybackGain,
  PlaybackNode,
  PlaybackSource,
} from '../../services/player';
import { PCM_CHANNELS, PCM_FULL_SCALE, PCM_SAMPLE_RATE, type PcmSource } from '../library/pcm';
import { type Click, type ClickSound, createClickBuffer } from './clicks';

/** Leaves room for the click above a song that is mastered to full scale. */
export const MUSIC_GAIN = 0.6;
/** A level change is 99% complete after 5 time constants. */
const SMOOTHING_TIME_CONSTANT_SEC = 0.004;
const FADE_OUT_SEC = 0.005;
/** react-native-audio-api truncates a time to a frame, so a quotient must not round down. */
const FRAME_EPSILON = 1e-5;

export type Levels = Record<PcmSource | 'metronome' | 'countIn', number>;

interface ScheduledSource {
  source: PlaybackSource;
  clockFrame: number;
}

/** The nodes of one PlaybackRun. Clock frames count samples on the context's clock. */
export class AudioGraph {
  private readonly music: PlaybackGain;
  private readonly gains = new Map<keyof Levels, PlaybackGain>();
  private readonly clickBuffers: Partial<Record<ClickSound, PlaybackBuffer>> = {};
  private chunks: (ScheduledSource & { frameCount: number })[] = [];
  private clicks: (ScheduledSource & Click)[] = [];

  constructor(
    private readonly context: PlaybackContext,
    private readonly sources: readonly PcmSource[],
    private levels: Levels,
  ) {
    this.music = this.createGain(MUSIC_GAIN / PCM_FULL_SCALE, context.destination);
    for (const name of sources) {
      this.gains.set(name, this.createGain(levels[name], this.music));
    }
    for (const name of ['metronome', 'countIn'] as const) {
      this.gains.set(name, this.createGain(levels[name], context.destination));
    }
  }

  getSourceGains(): number[] {
    return this.sources.map((name) => this.levels[name]);
  }

  setLevels(levels: Levels): void {
    this.gains.forEach(({ gain }, name) => {
      if (levels[name] === this.levels[name]) return;
      gain.setTargetAtTime(levels[name], this.context.currentTime, SMOOTHING_TIME_CONSTANT_SEC);
    });
    this.levels = levels;
  }

  scheduleChunk(channels: ArrayLike<number>[], clockFrame: number): void {
    const frameCount = channels[0]!.length;
    this.sources.forEach((name, sourceIndex) => {
      const buffer = this.context.createBuffer(PCM_CHANNELS.length, frameCount, PCM_SAMPLE_RATE);
      for (const index of PCM_CHANNELS.keys()) {
        buffer.getChannelData(index).set(channels[sourceIndex * PCM_CHANNELS.length + index]!);
      }
      this.chunks.push({ ...this.startSource(buffer, name, clockFrame), frameCount });
    });
  }

  /** click.frame is a stream frame, and is negative in the count-in. */
  scheduleClick(click: Click, clockFrame: number): void {
    const { frame, sound } = click;
    const buffer = (this.clickBuffers[sound] ??= createClickBuffer(this.context, sound));
    const name = frame < 0 ? 'countIn' : 'metronome';
    this.clicks.push({ ...this.startSource(buffer, name, clockFrame), ...click });
  }

  /** Drops the references to sources that need no stopping, so that their buffers are freed. */
  releaseSourcesBefore(clockFrame: number): void {
    this.chunks = this.chunks.filter((chunk) => chunk.clockFrame + chunk.frameCount > clockFrame);
    this.clicks = this.clicks.filter((click) => click.clockFrame >= clockFrame);
  }

  /** Fades the music out at clockFrame, and cancels the clicks from streamFrame on. */
  stopSources(clockFrame: number, streamFrame: number): void {
    const timeSec = clockFrame / PCM_SAMPLE_RATE;
    this.music.gain.setValueAtTime(MUSIC_GAIN / PCM_FULL_SCALE, timeSec);
    this.music.gain.linearRampToValueAtTime(0, timeSec + FADE_OUT_SEC);
    for (const { source } of this.chunks) source.stop(timeSec + FADE_OUT_SEC);
    for (const { source, frame } of this.clicks) {
      if (frame >= streamFrame) source.stop(this.context.currentTime);
    }
  }

  private createGain(level: number, destination: PlaybackNode): PlaybackGain {
    const node = this.context.createGain();
    node.gain.value = level;
    node.connect(destination);
    return node;
  }

  private startSource(
    buffer: PlaybackBuffer,
    name: keyof Levels,
    clockFrame: number,
  ): ScheduledSource {
    const source = this.context.createBufferSource();
    source.buffer = buffer;
    source.connect(this.gains.get(name)!);
    source.start((clockFrame + FRAME_EPSILON) / PCM_SAMPLE_RATE);
    return { source, clockFrame };
  }
}
