import { execFileSync, spawnSync } from 'node:child_process';

import type { AudioDecoder, PracticeFiles } from '../../src/services/practice';

const BYTES_PER_SAMPLE = Float32Array.BYTES_PER_ELEMENT;

/** node-web-audio-api cannot read an M4A file whose index follows its audio, so this runs FFmpeg. */
export function createFfmpegDecoder(files: PracticeFiles, rootDirectory: string): AudioDecoder {
  const options = { cwd: rootDirectory, encoding: 'utf8', stdio: 'pipe' } as const;

  function probeStream(path: string, field: 'duration' | 'channels'): number | null {
    const query = `-v error -select_streams a:0 -show_entries stream=${field} -of csv=p=0`;
    const { stdout, error } = spawnSync('ffprobe', [...query.split(' '), path], options);
    if (error) throw new Error(`FFmpeg must be installed: ${error.message}`);
    return parseFloat(stdout) || null;
  }

  return {
    probeDurationSec: async (path) => probeStream(path, 'duration'),

    async decodeFile(path, sampleRate) {
      const channelCount = probeStream(path, 'channels');
      if (channelCount === null) throw new Error('no audio stream');
      const getChannelPath = (channelIndex: number) => `${path}.${channelIndex}.f32`;
      const outputArguments = Array.from({ length: channelCount }, (_, index) => [
        ...`-map 0:a:0 -af pan=mono|c0=c${index} -ar ${sampleRate} -f f32le`.split(' '),
        getChannelPath(index),
      ]);
      execFileSync('ffmpeg', ['-v', 'fatal', '-i', path, ...outputArguments.flat()], options);

      return {
        channelCount,
        frameCount: files.getSizeBytes(getChannelPath(0)) / BYTES_PER_SAMPLE,
        readChannel(channelIndex, startFrame, frameCount) {
          const offset = startFrame * BYTES_PER_SAMPLE;
          const length = frameCount * BYTES_PER_SAMPLE;
          return new Float32Array(
            files.readBytes(getChannelPath(channelIndex), offset, length).buffer,
          );
        },
      };
    },
  };
}
