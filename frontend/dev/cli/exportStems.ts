import { execFile } from 'node:child_process';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { listChannelPaths, PCM_FULL_SCALE, PCM_SAMPLE_RATE } from '../../src/practice/library/pcm';
import { STEM_NAMES } from '../../src/practice/library/track';

const INPUT_ARGUMENTS = `-f s16le -ar ${PCM_SAMPLE_RATE} -ac 1 -i`.split(' ');
const STEREO_FILTER = `join=map=0.0-FL|1.0-FR,volume=${2 ** 15 / PCM_FULL_SCALE}`;

/** Writes STEM.wav files with float samples, because a stem can peak above full scale. */
export async function exportStems(
  libraryDirectory: string,
  trackId: string,
  outputDirectory: string,
): Promise<void> {
  await Promise.all(
    STEM_NAMES.map((stem) => {
      const paths = listChannelPaths(trackId, stem).map((path) => join(libraryDirectory, path));
      return promisify(execFile)('ffmpeg', [
        ...['-v', 'error', '-y'],
        ...paths.flatMap((path) => [...INPUT_ARGUMENTS, path]),
        ...['-filter_complex', STEREO_FILTER, '-c:a', 'pcm_f32le'],
        resolve(outputDirectory, `${stem}.wav`),
      ]);
    }),
  );
}
