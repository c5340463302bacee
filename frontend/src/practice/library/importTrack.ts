import type { DecodedAudio, PickedAudioFile, AnalysisServices } from '../../services/practice';
import { storeMixture } from '../analysis/storeMixture';
import {
  AUDIO_FORMATS,
  detectAudioFormat,
  estimateChannelCount,
  HEADER_LENGTH,
  splitFileName,
} from './audioFormat';
import { assertFreeStorage, classifyError, PracticeError } from './errors';
import { PCM_BYTES_PER_FRAME, PCM_SAMPLE_RATE } from './pcm';
import { normalizeTitle, type Track } from './track';
import { saveTrack } from './trackStorage';

export const MAX_DURATION_SEC = 15 * 60;
/** Lossy encoders pad the audio with a few frames. */
const DURATION_TOLERANCE_SEC = 0.5;

/** The phone's decoder holds the whole file as float32 twice: interleaved and planar. */
const DECODER_BYTES_PER_SAMPLE = 8;
const MAX_DECODER_MEMORY_FRACTION = 0.4;
/** Typical of FLAC, the only format whose files may omit their duration. */
const FALLBACK_BYTES_PER_SEC = 100_000;

/** Stores a picked file as a playable track. If it rejects, no file is left behind. */
export async function importTrack(
  services: AnalysisServices,
  file: PickedAudioFile,
): Promise<Track> {
  const { files } = services;
  const importedAt = Date.now();
  const id = `${importedAt.toString(36)}-${Math.random().toString(36).slice(2, 8)}`;

  try {
    files.createDirectory(id);
    const sourcePath = await storeSource(services, file, id);
    const decoded = await decodeSource(services, sourcePath);
    assertFreeStorage(files, decoded.frameCount * PCM_BYTES_PER_FRAME);
    await storeMixture(services, id, decoded);

    const track: Track = {
      id,
      title: normalizeTitle(splitFileName(file.name).baseName) || normalizeTitle(file.name),
      sourcePath,
      durationSec: decoded.frameCount / PCM_SAMPLE_RATE,
      frameCount: decoded.frameCount,
      sizeBytes: files.getSizeBytes(id),
      importedAt,
      practisedAt: null,
      resumePoint: { positionSec: 0, loopBars: null, bpm: null },
      stages: { music: 'none', stems: 'none' },
      bpm: null,
      beatsPerBar: null,
      beats: [],
      downbeats: [],
      key: null,
      chords: [],
    };
    saveTrack(files, track);
    return track;
  } catch (error) {
    files.removePath(id);
    throw error;
  }
}

/** Returns a path whose extension matches the file's contents. */
async function storeSource(
  { files }: AnalysisServices,
  file: PickedAudioFile,
  trackId: string,
): Promise<string> {
  const path = `${trackId}/source`;
  await files.importFile(file, path);
  const header = files.readBytes(path, 0, HEADER_LENGTH);
  const format = detectAudioFormat(header, splitFileName(file.name).extension);
  if (!format) {
    const message = `name=${file.name} is not one of ${AUDIO_FORMATS.join(', ')}`;
    throw new PracticeError('unsupportedFormat', message);
  }
  files.moveFile(path, `${path}.${format}`);
  return `${path}.${format}`;
}

async function decodeSource(services: AnalysisServices, path: string): Promise<DecodedAudio> {
  const statedDurationSec = await services.decoder.probeDurationSec(path);
  if (statedDurationSec !== null) assertDuration(statedDurationSec);
  assertDecoderMemory(services, path, statedDurationSec);

  const decoded = await services.decoder.decodeFile(path, PCM_SAMPLE_RATE).catch((error) => {
    const code = classifyError(error) === 'needsMemory' ? 'needsMemory' : 'damagedFile';
    throw new PracticeError(code, `path=${path} cannot be decoded: ${String(error)}`);
  });
  if (decoded.frameCount === 0) throw new PracticeError('damagedFile', `path=${path} has no audio`);
  assertDuration(decoded.frameCount / PCM_SAMPLE_RATE);
  return decoded;
}

function assertDuration(durationSec: number): void {
  if (durationSec > MAX_DURATION_SEC + DURATION_TOLERANCE_SEC) {
    const message = `durationSec=${durationSec} exceeds ${MAX_DURATION_SEC / 60} minutes`;
    throw new PracticeError('tooLong', message);
  }
}

/** A failed allocation in the decoder ends the process, so this must be checked beforehand. */
function assertDecoderMemory(
  { files, totalMemoryBytes }: AnalysisServices,
  path: string,
  statedDurationSec: number | null,
): void {
  const durationSec = statedDurationSec ?? files.getSizeBytes(path) / FALLBACK_BYTES_PER_SEC;
  const channelCount = estimateChannelCount(files.readBytes(path, 0, HEADER_LENGTH));
  const peakBytes = durationSec * PCM_SAMPLE_RATE * channelCount * DECODER_BYTES_PER_SAMPLE;
  if (peakBytes > totalMemoryBytes * MAX_DECODER_MEMORY_FRACTION) {
    const message = `decoding needs peakBytes=${peakBytes} of totalMemoryBytes=${totalMemoryBytes}`;
    throw new PracticeError('needsMemory', message);
  }
}
