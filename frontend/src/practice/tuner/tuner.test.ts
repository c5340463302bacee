import { createPitchTracker } from './pitchTracker';
import {
  createReading,
  INITIAL_TUNER_STATE,
  type TunerOptions,
  TUNINGS,
  updateTunerState,
} from './tunerState';

const CHROMATIC: TunerOptions = { strings: [], selectedString: null, a4Hz: 440 };
const GUITAR: TunerOptions = { ...CHROMATIC, strings: TUNINGS.guitar };

/** Returns the frequency after three buffers of 100 ms. */
function detectPitch(getSample: (timeSec: number) => number, sampleRate = 48_000) {
  const trackPitch = createPitchTracker();
  const length = sampleRate / 10;
  return [0, 1, 2]
    .map((index) =>
      new Float32Array(length).map((_, frame) => getSample((index * length + frame) / sampleRate)),
    )
    .map((samples) => trackPitch(samples, sampleRate))[2];
}

function trackFrequencies(frequenciesHz: (number | null)[]) {
  return frequenciesHz.reduce(
    (state, frequencyHz) => updateTunerState(state, frequencyHz, GUITAR),
    INITIAL_TUNER_STATE,
  );
}

describe('pitch detection', () => {
  /** From B0 to above A6, each detuned differently. */
  const FREQUENCIES_HZ = Array.from(
    { length: 18 },
    (_, index) => 30.87 * 2 ** ((index * 4.17) / 12),
  );

  test.each([
    ['a sine', [0.3], 48_000],
    ['a bright string', [0.3, 0.2, 0.15, 0.1, 0.05], 44_100],
    ['a weak fundamental', [0.02, 0.3, 0.25, 0.1], 48_000],
    ['a quiet tone', [0.003, 0.001], 22_050],
  ])('%s is within 1 cent over the whole range', (_, amplitudes, sampleRate) => {
    const { PI, sin } = Math;
    const errorsCents = FREQUENCIES_HZ.map((frequencyHz) => {
      const getSample = (timeSec: number) =>
        amplitudes.reduce(
          (sum, amplitude, index) =>
            sum + amplitude * sin(2 * PI * (index + 1) * frequencyHz * timeSec + index),
          0,
        );
      return Math.abs(1200 * Math.log2(detectPitch(getSample, sampleRate)! / frequencyHz));
    });

    expect(FREQUENCIES_HZ.filter((_, index) => !(errorsCents[index]! < 1))).toEqual([]);
  });

  test.each([
    ['an overtone that outlasts a note is ignored', 0.02, null],
    ['a new note an octave higher is reported', 0.3, expect.closeTo(220)],
  ])('%s', (_, amplitude, expected) => {
    const getSample = (timeSec: number) =>
      timeSec < 0.2
        ? 0.3 * Math.sin(220 * Math.PI * timeSec)
        : amplitude * Math.sin(440 * Math.PI * timeSec);

    expect(detectPitch(getSample)).toEqual(expected);
  });

  test.each([
    ['silence', () => 0],
    ['a constant offset', () => 0.1],
    ['noise', () => Math.random() - 0.5],
  ])('%s has no pitch', (_, getSample) => {
    expect(detectPitch(getSample)).toBeNull();
  });
});

describe('a reading', () => {
  test.each([
    [41.2, 'E1'],
    [261.6, 'C4'],
    [370, 'F#4'],
  ])('of %f Hz is %s', (frequencyHz, note) => {
    expect(createReading(frequencyHz, CHROMATIC).note).toBe(note);
  });

  test('targets the nearest string, even a semitone away', () => {
    expect(createReading(103.83, GUITAR)).toMatchObject({
      note: 'A2',
      cents: expect.closeTo(-100, 0),
    });
  });

  test('of a string that is a whole tone flat is not in tune', () => {
    expect(createReading(98, GUITAR)).toMatchObject({ note: 'A2', isInTune: false });
  });

  test('far above the highest string is named chromatically', () => {
    expect(createReading(440, GUITAR).note).toBe('A4');
  });

  test('targets the selected string', () => {
    expect(createReading(110, { ...GUITAR, selectedString: 'D3' }).note).toBe('D3');
  });

  test('follows the reference pitch', () => {
    expect(createReading(442, { ...CHROMATIC, a4Hz: 442 }).cents).toBe(0);
  });

  test.each([
    [-5, true],
    [5, true],
    [-6, false],
    [6, false],
  ])('%i cents off has isInTune=%s', (cents, expected) => {
    expect(createReading(440 * 2 ** (cents / 1200), CHROMATIC).isInTune).toBe(expected);
  });
});

describe('the tuner', () => {
  test('ignores one outlying buffer', () => {
    expect(trackFrequencies([110, 110, 220]).reading?.note).toBe('A2');
  });

  test.each([
    [5, []],
    [6, ['A2']],
  ])('after %i buffers in tune has marked %j', (bufferCount, expected) => {
    expect(trackFrequencies(Array(bufferCount).fill(110)).tunedNotes).toEqual(expected);
  });

  test('unmarks a string that goes out of tune', () => {
    expect(trackFrequencies([...Array(6).fill(110), 108, 108]).tunedNotes).toEqual([]);
  });

  test.each([
    [15, 'A2'],
    [16, undefined],
  ])('after %i silent buffers shows %s', (bufferCount, expected) => {
    expect(trackFrequencies([110, ...Array(bufferCount).fill(null)]).reading?.note).toBe(expected);
  });
});
