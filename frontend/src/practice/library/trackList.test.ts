import type { Track } from './track';
import { findLastPractisedTrack, listTracks } from './trackList';

const TRACKS = [
  { title: 'Blues', importedAt: 1, practisedAt: 3, sizeBytes: 10 },
  { title: 'Anthem', importedAt: 2, practisedAt: null, sizeBytes: 20 },
  { title: 'Demo 3', importedAt: 4, practisedAt: null, sizeBytes: 15 },
] as Track[];

test.each([
  ['recent', ['Demo 3', 'Blues', 'Anthem']],
  ['title', ['Anthem', 'Blues', 'Demo 3']],
  ['size', ['Anthem', 'Demo 3', 'Blues']],
] as const)('sorts by %s', (order, expectedTitles) => {
  expect(listTracks(TRACKS, '', order).map(({ title }) => title)).toEqual(expectedTitles);
});

test('search ignores case, character width and surrounding spaces', () => {
  expect(listTracks(TRACKS, ' ｄｅｍｏ ３', 'recent')).toMatchObject([{ title: 'Demo 3' }]);
});

test('a newer import does not replace the track to continue', () => {
  expect(findLastPractisedTrack(TRACKS)?.title).toBe('Blues');
});
