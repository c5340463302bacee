import { Socket } from 'node:net';

import { encodeWav } from '../../../dev/practice/encodeWav';
import { generateSong, SONG_BPM, SONG_CHORDS } from '../../../dev/practice/generatedSong';
import { createTestLibrary } from '../../../dev/practice/testLibrary';
import { STEM_NAMES, type Track } from '../library/track';

const BEAT_SEC = 60 / SONG_BPM;
const RIGHT_GAIN = 0.8;

const sumSquares = (samples: Float32Array) => samples.reduce((sum, value) => sum + value ** 2, 0);

describe('acceptance check 1: a guest imports a wav file and analyses it in airplane mode', () => {
  const song = generateSong(8);
  const library = createTestLibrary();
  const accessNetwork = jest.fn(() => {
    throw new Error('the network is unavailable');
  });
  let track: Track;

  beforeAll(async () => {
    jest.spyOn(globalThis, 'fetch').mockImplementation(accessNetwork);
    jest.spyOn(Socket.prototype, 'connect').mockImplementation(accessNetwork);
    const wav = encodeWav([song.mixture, song.mixture.map((sample) => RIGHT_GAIN * sample)]);
    const { id } = await library.importBytes('song.wav', wav);
    track = await library.analyzeTrack(id);
  });

  afterAll(() => jest.restoreAllMocks());

  test('both stages finish without accessing the network', () => {
    expect(track.stages).toEqual({ music: 'done', stems: 'done' });
    expect(accessNetwork).not.toHaveBeenCalled();
  });

  test('the tempo is found', () => {
    expect(track.bpm).toBeCloseTo(SONG_BPM, 0);
  });

  test('every beat is within 50 ms of the grid', () => {
    const errorsSec = track.beats.map((t) => Math.abs(t - Math.round(t / BEAT_SEC) * BEAT_SEC));

    expect(errorsSec.length).toBeGreaterThanOrEqual(30);
    expect(Math.max(...errorsSec)).toBeLessThan(0.05);
  });

  test('the chord progression is found', () => {
    const names = track.chords.map(({ name }) => name).filter((name) => name !== 'N');

    expect(names).toEqual([...SONG_CHORDS, ...SONG_CHORDS].map(({ name }) => name));
  });

  test.each(STEM_NAMES)('the %s stem passes its own part best', (stem) => {
    const [left] = library.readChannels(track, stem);
    const measureGain = (part: Float32Array) =>
      part.reduce((sum, sample, index) => sum + sample * left[index]!, 0) / sumSquares(part);
    const leakageGains = STEM_NAMES.filter((name) => name !== stem).map((name) =>
      measureGain(song[name]),
    );

    expect(measureGain(song[stem])).toBeGreaterThan(Math.max(0.4, ...leakageGains));
  });

  test.each(STEM_NAMES)('the %s stem keeps its stereo position', (stem) => {
    const [left, right] = library.readChannels(track, stem);

    expect(Math.abs(Math.sqrt(sumSquares(right) / sumSquares(left)) - RIGHT_GAIN)).toBeLessThan(
      0.15,
    );
  });

  test.each([0, 1])('the stems add up to the mixture exactly in channel %i', (channelIndex) => {
    const stems = STEM_NAMES.map((stem) => library.readChannels(track, stem)[channelIndex]!);
    const mixture = library.readChannels(track, 'mixture')[channelIndex]!;

    const residual = stems.reduce(
      (rest, stem) => rest.map((sample, index) => sample - stem[index]!),
      mixture,
    );

    expect(sumSquares(residual)).toBe(0);
  });
});
