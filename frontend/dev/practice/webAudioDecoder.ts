import type { AudioDecoder, PracticeFiles } from '../../src/services/practice';
import { wrapAudioBuffer } from '../../src/services/practiceAdapters';

/** Context is the browser's OfflineAudioContext, or node-web-audio-api's in tests. */
export function createWebAudioDecoder(
  files: PracticeFiles,
  Context: typeof OfflineAudioContext,
): AudioDecoder {
  return {
    probeDurationSec: async () => null,
    async decodeFile(path, sampleRate) {
      const { buffer } = files.readBytes(path, 0, files.getSizeBytes(path));
      return wrapAudioBuffer(await new Context(1, 1, sampleRate).decodeAudioData(buffer));
    },
  };
}
