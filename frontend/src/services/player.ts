/** The device services of the practice player. None of them uses the network. */
export interface PlayerServices {
  /** onInterruption reports a phone call, another app's audio or removed headphones. */
  openAudioOutput(sampleRate: number, onInterruption: () => void): AudioOutput;
  microphone: Microphone;
  /** Writes text to a temporary file and opens the share sheet. */
  shareText(fileName: string, mimeType: string, text: string): Promise<void>;
  /** Prints html to an A4 PDF file and opens the share sheet. */
  sharePdf(fileName: string, html: string): Promise<void>;
}

export interface AudioOutput {
  context: PlaybackContext;
  /** Takes the audio focus, starts the clock and keeps the screen awake. */
  activate(): Promise<void>;
  deactivate(): Promise<void>;
  close(): Promise<void>;
}

export interface Microphone {
  /** Prompts the user if the system allows it. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Delivers mono buffers of about 100 ms. Resolves to the function that stops the capture. */
  startCapture(onBuffer: (samples: Float32Array, sampleRate: number) => void): Promise<() => void>;
}

/** The subset of Web Audio that the scheduler uses. Phones, browsers and Node all provide it. */
export interface PlaybackContext {
  readonly currentTime: number;
  readonly destination: PlaybackNode;
  createGain(): PlaybackGain;
  createBufferSource(): PlaybackSource;
  createBuffer(channelCount: number, frameCount: number, sampleRate: number): PlaybackBuffer;
}

export interface PlaybackNode {
  connect(destination: PlaybackNode): unknown;
}

export interface PlaybackGain extends PlaybackNode {
  readonly gain: {
    value: number;
    setValueAtTime(value: number, timeSec: number): unknown;
    linearRampToValueAtTime(value: number, endSec: number): unknown;
    setTargetAtTime(target: number, startSec: number, timeConstantSec: number): unknown;
  };
}

export interface PlaybackSource extends PlaybackNode {
  buffer: PlaybackBuffer | null;
  start(timeSec: number): void;
  stop(timeSec: number): void;
}

export interface PlaybackBuffer {
  getChannelData(channelIndex: number): Float32Array;
}
