export const AUDIO_FORMATS = ['mp3', 'm4a', 'wav', 'flac'] as const;
export type AudioFormat = (typeof AUDIO_FORMATS)[number];

export const HEADER_LENGTH = 1024;

export function splitFileName(fileName: string): { baseName: string; extension: string } {
  const [, baseName = fileName, extension = ''] = /^(.+)\.(\w{2,4})\s*$/.exec(fileName) ?? [];
  return { baseName, extension: extension.toLowerCase() };
}

/**
 * The phone chooses its decoder by extension, and downloads often carry the wrong one, so a
 * container's signature takes precedence.
 */
export function detectAudioFormat(header: Uint8Array, extension: string): AudioFormat | null {
  const text = String.fromCharCode(...header);
  if (text.startsWith('WAVE', 8)) return 'wav';
  if (text.startsWith('fLaC')) return 'flac';
  if (/^ftyp(M4A |mp4\d|iso.|dash)/.test(text.slice(4))) return 'm4a';
  const namedFormat = AUDIO_FORMATS.find((format) => format === extension);
  return namedFormat ?? (text.startsWith('ID3') && extension !== 'aac' ? 'mp3' : null);
}

/** Reads WAV and FLAC headers, and assumes stereo otherwise. */
export function estimateChannelCount(header: Uint8Array): number {
  const text = String.fromCharCode(...header);
  // STREAMINFO stores the count minus one in bits 1 to 3 of byte 20.
  if (text.startsWith('fLaC')) return (((header[20] ?? 0) >> 1) & 0b111) + 1;
  const formatChunkIndex = text.startsWith('WAVE', 8) ? text.indexOf('fmt ') : -1;
  return formatChunkIndex < 0 ? 2 : (header[formatChunkIndex + 10] ?? 2);
}
