/** The device services that importing and analysing a track need. None of them uses the network. */
export interface AnalysisServices {
  files: PracticeFiles;
  decoder: AudioDecoder;
  loadModel(name: ModelName): Promise<ModelSession>;
  totalMemoryBytes: number;
  /** Stops the screen lock from suspending an analysis, until the returned function is called. */
  keepAwake?(): () => void;
}

export interface PracticeServices extends AnalysisServices {
  /** Resolves to null if the user closes the picker. */
  pickAudioFile(): Promise<PickedAudioFile | null>;
  /** Plays an imported file from the start, and returns a function that stops it. */
  playPreview(path: string, onEnd: () => void): () => void;
}

export interface PickedAudioFile {
  name: string;
  uri: string;
}

/**
 * A private directory that is excluded from cloud backups. Paths are relative to it, because iOS
 * moves the app's container on every update.
 */
export interface PracticeFiles {
  listDirectories(): string[];
  createDirectory(path: string): void;
  /** Stores the picked file at path and leaves no temporary copy. */
  importFile(file: PickedAudioFile, path: string): Promise<void>;
  /** Returns null if the file does not exist. */
  readText(path: string): string | null;
  /** After a crash, readText returns either the old text or the new text. */
  writeText(path: string, text: string): void;
  /** Returns an array that owns its buffer, and is shorter than length at the end of the file. */
  readBytes(path: string, offset: number, length: number): Uint8Array<ArrayBuffer>;
  /** Creates the file if it does not exist. */
  appendBytes(path: string, bytes: Uint8Array): void;
  moveFile(path: string, newPath: string): void;
  /** Removes a file or a directory tree, if it exists. */
  removePath(path: string): void;
  /** Returns the size of a file or a directory tree. */
  getSizeBytes(path: string): number;
  getFreeBytes(): number;
}

export interface AudioDecoder {
  /** Reads the duration without decoding. Resolves to null if the file does not state one. */
  probeDurationSec(path: string): Promise<number | null>;
  decodeFile(path: string, sampleRate: number): Promise<DecodedAudio>;
}

export interface DecodedAudio {
  channelCount: number;
  frameCount: number;
  readChannel(channelIndex: number, startFrame: number, frameCount: number): Float32Array;
}

export type ModelName = 'pcm' | 'music' | 'separation' | 'stretch';

export type TensorData = Float32Array | Int16Array;

export interface ModelSession {
  /** The caller names the types of the graph's outputs in Outputs. */
  run<Outputs extends Record<string, { data: TensorData }>>(
    feeds: Record<string, { data: TensorData; dims: number[] }>,
  ): Promise<Outputs>;
  release(): Promise<void>;
}
