import { encodeWav } from '../../../dev/practice/encodeWav';
import { createTestLibrary } from '../../../dev/practice/testLibrary';
import { createLibraryStore } from './libraryStore';
import { PCM_FULL_SCALE, readPcm } from './pcm';

async function createLibraryWithTrack() {
  const { services, store, importBytes } = createTestLibrary();
  const wav = encodeWav([Float32Array.of(1, 0.5), Float32Array.of(-1, -0.5)]);
  return {
    track: await importBytes('song.wav', wav),
    files: services.files,
    actions: store.getState(),
    reopenLibrary: () => createLibraryStore(services).getState(),
  };
}

test('an imported track survives a restart', async () => {
  const { track, reopenLibrary } = await createLibraryWithTrack();

  expect(reopenLibrary().tracks).toEqual([track]);
});

test('a new title is trimmed and saved', async () => {
  const { track, actions, reopenLibrary } = await createLibraryWithTrack();

  actions.renameTrack(track.id, '\u3000尾班小巴 ');

  expect(reopenLibrary().tracks[0]?.title).toBe('尾班小巴');
});

test('a blank title keeps the old one', async () => {
  const { track, actions, reopenLibrary } = await createLibraryWithTrack();

  actions.renameTrack(track.id, '  ');

  expect(reopenLibrary().tracks[0]?.title).toBe('song');
});

test('the resume point survives a restart', async () => {
  const { track, actions, reopenLibrary } = await createLibraryWithTrack();
  const resumePoint = { positionSec: 14, loopBars: { first: 5, last: 8 }, bpm: 96 };

  actions.saveResumePoint(track.id, resumePoint);

  expect(reopenLibrary().tracks[0]).toMatchObject({ resumePoint, practisedAt: expect.any(Number) });
});

test('deleting a track removes its files', async () => {
  const { track, files, actions } = await createLibraryWithTrack();

  await actions.deleteTrack(track.id);

  expect(files.listDirectories()).toEqual([]);
});

test('the files of an interrupted import are removed at the next start', async () => {
  const { track, files, reopenLibrary } = await createLibraryWithTrack();
  files.appendBytes('unfinished/source.wav', Uint8Array.of(1));

  reopenLibrary();

  expect(files.listDirectories()).toEqual([track.id]);
});

test('a track in a newer format is reported and kept', async () => {
  const { track, files, reopenLibrary } = await createLibraryWithTrack();
  files.writeText(`${track.id}/track.json`, JSON.stringify({ version: 2, track }));

  expect(reopenLibrary()).toMatchObject({ tracks: [], unreadableTrackIds: [track.id] });
  expect(files.listDirectories()).toEqual([track.id]);
});

test('readPcm fills frames outside the track with zeros', async () => {
  const { track, files } = await createLibraryWithTrack();

  const samples = [...readPcm(files, track, 'mixture', -1, 4)];

  expect(samples.map((sample) => sample / PCM_FULL_SCALE)).toEqual([0, 1, 0.5, 0, 0, -1, -0.5, 0]);
});
