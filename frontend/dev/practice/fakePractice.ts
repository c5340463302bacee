import type { PracticeServices } from '../../src/services/practice';
import { createMemoryFiles } from './memoryFiles';

/** For component tests: an empty library, a picker that the user closes, and no decoder or models. */
export function createFakePracticeServices(
  overrides: Partial<PracticeServices> = {},
): PracticeServices {
  return {
    files: createMemoryFiles({ readPickedFile: async () => new Uint8Array() }),
    decoder: {
      probeDurationSec: async () => null,
      decodeFile: (path) => Promise.reject(new Error(`no decoder for path=${path}`)),
    },
    loadModel: (name) => Promise.reject(new Error(`no model for name=${name}`)),
    pickAudioFile: async () => null,
    playPreview: () => () => {},
    totalMemoryBytes: 4e9,
    ...overrides,
  };
}
