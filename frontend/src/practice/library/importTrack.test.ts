import { encodeWav } from '../../../dev/practice/encodeWav';
import { createTestLibrary } from '../../../dev/practice/testLibrary';
import { classifyError } from './errors';
import { MAX_DURATION_SEC } from './importTrack';
import { PCM_SAMPLE_RATE } from './pcm';
import { PEAKS_PER_SEC, readPeaks } from './peaks';

const createLevel = (level: number, length = PCM_SAMPLE_RATE) =>
  new Float32Array(length).fill(level);
const WAV = encodeWav([createLevel(0.5)]);

test.each([
  ['觀塘海旁 Demo.WAV', '觀塘海旁 Demo'],
  ['  take  2.final.wav', 'take 2.final'],
  ['Cafe\u0301.wav', 'Café'],
  ['no extension', 'no extension'],
])('the file "%s" gets the title "%s"', async (name, title) => {
  expect(await createTestLibrary().importBytes(name, WAV)).toMatchObject({ title });
});

test('a WAV file named .mp3 is decoded as WAV', async () => {
  const { sourcePath } = await createTestLibrary().importBytes('download.mp3', WAV);

  expect(sourcePath).toMatch(/\.wav$/);
});

test('another sample rate keeps its duration', async () => {
  const wav = encodeWav([createLevel(0.5, 96_000)], 96_000);

  expect((await createTestLibrary().importBytes('song.wav', wav)).durationSec).toBeCloseTo(1);
});

test.each([
  ['mono', [0.5], [0.5, 0.5]],
  ['stereo', [0.5, -0.25], [0.5, -0.25]],
  ['the centre of 5.1', [0, 0, 1, 0, 0, 0], [0.29, 0.29]],
])('%s is stored as stereo', async (_, levels, expectedLevels) => {
  const { importBytes, readChannels } = createTestLibrary();

  const track = await importBytes('song.wav', encodeWav(levels.map((level) => createLevel(level))));

  const lastFrame = readChannels(track, 'mixture').map((channel) => channel.at(-1));
  expect(lastFrame).toEqual(expectedLevels.map((level) => expect.closeTo(level)));
});

test('peaks follow the level across blocks', async () => {
  const { importBytes, services } = createTestLibrary();
  const samples = createLevel(0.2, 7 * PCM_SAMPLE_RATE).fill(-1, 6 * PCM_SAMPLE_RATE);

  const track = await importBytes('song.wav', encodeWav([samples]));

  const expected = new Uint8Array(7 * PEAKS_PER_SEC).fill(51).fill(255, 6 * PEAKS_PER_SEC);
  expect(readPeaks(services.files, track)).toEqual(expected);
});

test('a stated duration of exactly 15 minutes is accepted', async () => {
  const { importBytes, services, store } = createTestLibrary();
  services.decoder.probeDurationSec = async () => MAX_DURATION_SEC;

  await importBytes('song.wav', WAV);

  expect(store.getState().tracks).toHaveLength(1);
});

describe('a refused import names the cause and leaves nothing behind', () => {
  async function getOutcome(library = createTestLibrary(), name = 'song.wav', bytes = WAV) {
    const code = await library.importBytes(name, bytes).catch(classifyError);
    return { code, directories: library.services.files.listDirectories() };
  }

  test.each([
    ['song.ogg', 'OggS', 'unsupportedFormat'],
    ['page.mp3', '<html>Not found</html>', 'damagedFile'],
    ['empty.flac', '', 'damagedFile'],
  ])('%s containing "%s" is %s', async (name, text, code) => {
    const outcome = await getOutcome(createTestLibrary(), name, Buffer.from(text));

    expect(outcome).toEqual({ code, directories: [] });
  });

  test('a stated duration over 15 minutes', async () => {
    const library = createTestLibrary();
    library.services.decoder.probeDurationSec = async () => MAX_DURATION_SEC + 1;

    expect(await getOutcome(library)).toEqual({ code: 'tooLong', directories: [] });
  });

  test('a file that would exhaust memory while decoding', async () => {
    const library = createTestLibrary({ totalMemoryBytes: 0.5e9 });
    library.services.decoder.probeDurationSec = async () => MAX_DURATION_SEC;

    expect(await getOutcome(library)).toEqual({ code: 'needsMemory', directories: [] });
  });

  test('a decoder that runs out of memory', async () => {
    const library = createTestLibrary();
    library.services.decoder.decodeFile = () => Promise.reject('std::bad_alloc');

    expect(await getOutcome(library)).toEqual({ code: 'needsMemory', directories: [] });
  });

  test('a disk that is nearly full', async () => {
    const library = createTestLibrary();
    library.services.files.getFreeBytes = () => 1e6;

    expect(await getOutcome(library)).toEqual({ code: 'needsStorage', directories: [] });
  });

  test('a disk that fills up during the import', async () => {
    const library = createTestLibrary();
    library.services.files.appendBytes = () => {
      throw new Error('write failed: ENOSPC (No space left on device)');
    };

    expect(await getOutcome(library)).toEqual({ code: 'needsStorage', directories: [] });
  });
});
