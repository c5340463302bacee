import { encodeWav } from '../../../dev/practice/encodeWav';
import { generateSong } from '../../../dev/practice/generatedSong';
import { loadNodeModel } from '../../../dev/practice/nodeModels';
import { createTestLibrary } from '../../../dev/practice/testLibrary';
import { createLibraryStore, type LibraryStore } from '../library/libraryStore';
import { PCM_BYTES_PER_FRAME, PCM_SAMPLE_RATE } from '../library/pcm';
import { STEM_NAMES } from '../library/track';
import { canAnalyzeTrack } from './analyzeTrack';
import { MIN_SEPARATION_MEMORY_BYTES } from './separateStems';

const { mixture } = generateSong(3);

async function importSamples(samples = mixture, options = {}) {
  const library = createTestLibrary(options);
  const { id } = await library.importBytes('song.wav', encodeWav([samples]));
  const getStemBytes = () => 2 * library.services.files.getSizeBytes(`${id}/vocals.left.pcm`);
  return { ...library, id, getStemBytes };
}

function waitForFirstStemChunk(store: LibraryStore, trackId: string): Promise<void> {
  return new Promise((resolve) => {
    store.subscribe(({ progressByTrackId }) => {
      const progress = progressByTrackId[trackId];
      if (progress?.stage === 'stems' && progress.fraction > 0) resolve();
    });
  });
}

test('progress passes through the queue and both stages, then clears', async () => {
  const { store, id, analyzeTrack } = await importSamples();
  const stages = new Set<string | undefined>();
  store.subscribe(({ progressByTrackId }) => stages.add(progressByTrackId[id]?.stage));

  await analyzeTrack(id);

  expect([...stages]).toEqual(['queued', 'music', 'stems', undefined]);
});

test('a second track waits until the first is finished', async () => {
  const { store, id, analyzeTrack, importBytes } = await importSamples();
  const second = await importBytes('second.wav', encodeWav([mixture]));

  const analyses = Promise.all([analyzeTrack(id), analyzeTrack(second.id)]);
  await waitForFirstStemChunk(store, id);

  expect(store.getState().progressByTrackId[second.id]?.stage).toBe('queued');
  expect((await analyses).map(({ stages }) => stages.stems)).toEqual(['done', 'done']);
});

test('cancelling separation keeps beats and chords and removes the partial stems', async () => {
  const { store, id, analyzeTrack, getStemBytes } = await importSamples();
  const analysis = analyzeTrack(id);
  await waitForFirstStemChunk(store, id);

  store.getState().cancelAnalysis(id);

  expect((await analysis).stages).toEqual({ music: 'done', stems: 'none' });
  expect(getStemBytes()).toBe(0);
});

test('an analysis restarted right after a cancel finishes', async () => {
  const { store, id, analyzeTrack, getStemBytes } = await importSamples();
  void analyzeTrack(id);
  await waitForFirstStemChunk(store, id);

  store.getState().cancelAnalysis(id);
  await analyzeTrack(id);

  expect(getStemBytes()).toBe(mixture.length * PCM_BYTES_PER_FRAME);
});

test('deleting a track during its analysis leaves no files', async () => {
  const { store, services, id, analyzeTrack } = await importSamples();
  const analysis = analyzeTrack(id);
  await waitForFirstStemChunk(store, id);

  await Promise.all([store.getState().deleteTrack(id), analysis]);

  expect(services.files.listDirectories()).toEqual([]);
});

describe('after the app is closed during separation', () => {
  async function reopenLibrary() {
    const { services, id, analyzeTrack, getStemBytes } = await importSamples();
    await new Promise((onClosed) => {
      services.loadModel = async (name) => {
        const { run, release } = await loadNodeModel(name);
        // Once part of a stem is on disk, the old process never gets another result.
        const blockForever = () => new Promise<never>(() => onClosed(null));
        return { release, run: (feeds) => (getStemBytes() > 0 ? blockForever() : run(feeds)) };
      };
      void analyzeTrack(id);
    });
    return {
      id,
      getStemBytes,
      store: createLibraryStore({ ...services, loadModel: loadNodeModel }),
    };
  }

  test('the stage is reported as interrupted', async () => {
    const { store } = await reopenLibrary();

    expect(store.getState().tracks[0]?.stages).toEqual({ music: 'done', stems: 'interrupted' });
  });

  test('the partial stems are removed', async () => {
    const { getStemBytes } = await reopenLibrary();

    expect(getStemBytes()).toBe(0);
  });

  test('a restart writes whole stems', async () => {
    const { store, id, getStemBytes } = await reopenLibrary();

    await store.getState().analyzeTrack(id);

    expect(getStemBytes()).toBe(mixture.length * PCM_BYTES_PER_FRAME);
  });
});

test('a phone with too little memory still gets beats and chords', async () => {
  const totalMemoryBytes = MIN_SEPARATION_MEMORY_BYTES - 1;
  const { id, analyzeTrack } = await importSamples(mixture, { totalMemoryBytes });

  const track = await analyzeTrack(id);

  expect(track.stages).toEqual({ music: 'done', stems: 'needsMemory' });
  expect(track.beats).not.toEqual([]);
  expect(track.chords).not.toEqual([]);
});

test.each([
  [MIN_SEPARATION_MEMORY_BYTES - 1, false],
  [MIN_SEPARATION_MEMORY_BYTES, true],
])('with %i bytes, retrying stems that needed memory is %s', async (totalMemoryBytes, expected) => {
  const { id, getTrack } = await importSamples();
  const stages = { music: 'done', stems: 'needsMemory' } as const;

  expect(canAnalyzeTrack({ ...getTrack(id), stages }, totalMemoryBytes)).toBe(expected);
});

test('an allocation failure in the runtime is reported as needing memory', async () => {
  const { services, id, analyzeTrack } = await importSamples();
  services.loadModel = (name) =>
    name === 'separation' ? Promise.reject('std::bad_alloc') : loadNodeModel(name);

  expect((await analyzeTrack(id)).stages.stems).toBe('needsMemory');
});

test('separation does not start without storage for the stems', async () => {
  const { services, id, analyzeTrack } = await importSamples();
  services.files.getFreeBytes = () => 1e6;

  expect((await analyzeTrack(id)).stages).toEqual({ music: 'done', stems: 'needsStorage' });
});

test('a disk too full to save the track is reported as needing storage', async () => {
  const { services, id, analyzeTrack } = await importSamples();
  services.files.writeText = () => {
    throw new Error('ENOSPC');
  };

  expect((await analyzeTrack(id)).stages.music).toBe('needsStorage');
});

test.each([
  ['silence', new Float32Array(5 * PCM_SAMPLE_RATE)],
  ['a one-second clip', mixture.subarray(0, PCM_SAMPLE_RATE)],
])('%s finishes with no tempo or chords', async (_, samples) => {
  const { id, analyzeTrack } = await importSamples(samples);

  expect(await analyzeTrack(id)).toMatchObject({
    stages: { music: 'done', stems: 'done' },
    bpm: null,
    beats: [],
    chords: [],
  });
});

test('stems of a steady tone have no step where chunks join', async () => {
  const radiansPerSample = 0.015;
  const tone = mixture.map((_, index) => 0.5 * Math.sin(radiansPerSample * index));
  const { id, analyzeTrack, readChannels } = await importSamples(tone);

  const track = await analyzeTrack(id);

  for (const stem of STEM_NAMES) {
    const samples = readChannels(track, stem)[0].subarray(8192, -8192);
    const steps = samples.subarray(1).map((sample, index) => Math.abs(sample - samples[index]!));
    expect(steps.reduce((first, second) => Math.max(first, second))).toBeLessThan(
      0.6 * radiansPerSample,
    );
  }
});
