import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { STEM_NAMES } from '../../src/practice/library/track';
import { encodeWav } from '../practice/encodeWav';
import { generateSong } from '../practice/generatedSong';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'analyze-audio-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function analyzeFile(name: string, bytes: Uint8Array) {
  const inputPath = join(directory, name);
  writeFileSync(inputPath, bytes);
  const npmArguments = ['run', '--silent', 'analyze:audio', '--', inputPath];
  return spawnSync('npm', [...npmArguments, '--output-directory', directory], {
    cwd: join(__dirname, '../../..'),
    encoding: 'utf8',
  });
}

test('the stem files add up to the input', () => {
  const left = generateSong(1).mixture;
  const input = encodeWav([left, left.map((sample) => sample / 2)]);
  const readSamples = (wav: Buffer) =>
    new Float32Array(new Uint8Array(wav.subarray(-2 * left.byteLength)).buffer);

  analyzeFile('海旁 DEMO.WAV', input);

  const stems = STEM_NAMES.map((stem) => readSamples(readFileSync(join(directory, `${stem}.wav`))));
  const errors = readSamples(input).map((sample, index) =>
    Math.abs(stems.reduce((rest, stem) => rest - stem[index]!, sample)),
  );
  expect(errors.reduce((first, second) => Math.max(first, second))).toBeLessThan(1e-4);
});

test('a damaged file exits with its cause and writes nothing', () => {
  const { status, stderr } = analyzeFile('song.mp3', Buffer.from('not audio'));

  expect({ status, stderr }).toEqual({
    status: 1,
    stderr: expect.stringContaining('cannot be decoded'),
  });
  expect(readdirSync(directory)).toEqual(['song.mp3']);
});
