import type { PracticeFiles } from '../../services/practice';

export type PracticeErrorCode =
  'unsupportedFormat' | 'damagedFile' | 'tooLong' | 'needsMemory' | 'needsStorage' | 'failed';

export class PracticeError extends Error {
  constructor(
    readonly code: PracticeErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Native modules report these two causes only in text, and some reject with a plain string. */
export function classifyError(error: unknown): PracticeErrorCode {
  if (error instanceof PracticeError) return error.code;
  const text = String(error);
  if (/bad_alloc|failed to allocate|allocation failed|out of memory/i.test(text)) {
    return 'needsMemory';
  }
  return /ENOSPC|no space left|enough space|out of space/i.test(text) ? 'needsStorage' : 'failed';
}

/** Left free for the system and the rest of the app. */
const RESERVED_BYTES = 50e6;

export function assertFreeStorage(files: PracticeFiles, sizeBytes: number): void {
  const freeBytes = files.getFreeBytes();
  if (freeBytes < sizeBytes + RESERVED_BYTES) {
    throw new PracticeError(
      'needsStorage',
      `not enough storage for sizeBytes=${sizeBytes}: freeBytes=${freeBytes}`,
    );
  }
}
