import {
  createTone,
  findSounds,
  measureError,
  measureLargestStep,
  measureTone,
  sliceSeconds,
} from '../../../dev/practice/measurements';
import { renderPlayback } from '../../../dev/practice/offlinePlayback';
import { createAnalysis, type Signal } from '../../../dev/practice/syntheticTrack';
import { createTestPlayer } from '../../../dev/practice/testPlayer';
import { PCM_SAMPLE_RATE } from '../library/pcm';
import type { Scheduler } from './Scheduler';
import { convertToFrame } from './stream';

/** At 120 BPM. */
const BEAT_FRAME_COUNT = PCM_SAMPLE_RATE / 2;
const QUANTIZATION_ERROR = 1e-4;
const FROM_START = { 0: (scheduler: Scheduler) => scheduler.startPlayback(0) };

/** An impulse shortly after each beat, whose height encodes the beat's index. */
const MARKER_DELAY = 200;
const markBeats: Signal = (frame) =>
  frame % BEAT_FRAME_COUNT === MARKER_DELAY
    ? 0.5 + (frame - MARKER_DELAY) / BEAT_FRAME_COUNT / 64
    : 0;

/** A click's first sample is 0, so it is detected one frame after its start. */
const findClickFrames = (clicks: Float32Array) =>
  findSounds(clicks).map(({ startFrame }) => startFrame - 1);

/** Returns the index of the beat that the music plays at each click. */
function identifyClicks({ music, clicks }: Record<'music' | 'clicks', Float32Array>) {
  return findClickFrames(clicks).map((frame) => {
    const peak = measureError(music.subarray(frame + MARKER_DELAY - 2, frame + MARKER_DELAY + 3));
    return Math.abs(Math.round((peak - 0.5) * 64));
  });
}

function createClickTrack() {
  const player = createTestPlayer(createAnalysis({ barCount: 8 }), { mixture: markBeats });
  player.getState().updateSettings({ isMetronomeOn: true });
  return player.getPlayback();
}

function createToneTrack() {
  const signals = { vocals: createTone(440), drums: createTone(3000), bass: createTone(55) };
  return createTestPlayer(createAnalysis({ barCount: 3 }), signals).getPlayback();
}

describe('music', () => {
  test('chunks join with no gap and no overlap', async () => {
    const tone = createTone(1234);
    const playback = createTestPlayer(createAnalysis({ barCount: 3 }), {
      mixture: tone,
    }).getPlayback();

    const { music } = await renderPlayback({ ...playback, durationSec: 5, actions: FROM_START });

    const error = measureError(music.subarray(200), (frame) => tone(frame + 200));
    expect(error).toBeLessThan(QUANTIZATION_ERROR);
  });

  test('four stems put an impulse at 20 s on one sample, after seeks and mutes', async () => {
    const impulse: Signal = (frame) => (frame === 20 * PCM_SAMPLE_RATE ? 0.25 : 0);
    const signals = { vocals: impulse, drums: impulse, bass: impulse, other: impulse };
    const playback = createTestPlayer(createAnalysis({ barCount: 11 }), signals).getPlayback();

    const { music } = await renderPlayback({
      ...playback,
      durationSec: 5,
      actions: {
        0: (scheduler) => scheduler.startPlayback(3),
        0.4: (scheduler) => scheduler.setLevels({ ...playback.levels, drums: 0, bass: 0 }),
        0.9: (scheduler) => scheduler.startPlayback(11.111),
        1.3: (scheduler) => scheduler.startPlayback(17.321),
        2.2: (scheduler) => scheduler.setLevels(playback.levels),
      },
    });

    expect([...music.filter((sample) => Math.abs(sample) > 1e-3)]).toEqual([expect.closeTo(1, 3)]);
  });

  test.each([1, 0.75])('a mute is complete within 50 ms at speed %f', async (speed) => {
    const { plan, ...playback } = createToneTrack();

    const { music } = await renderPlayback({
      ...playback,
      plan: { ...plan, speed },
      durationSec: 2,
      // The result starts 0.1 s after the clock, so this mute is at 1 s.
      actions: {
        ...FROM_START,
        1.1: (scheduler) => scheduler.setLevels({ ...playback.levels, drums: 0 }),
      },
    });

    expect(measureTone(sliceSeconds(music, 0.95, 1), 3000)).toBeCloseTo(0.2, 2);
    expect(measureTone(sliceSeconds(music, 1.03, 1.05), 3000)).toBeLessThan(0.001);
  });

  test('mutes, seeks, loop ends, speed changes and pauses make no pop', async () => {
    const { plan, ...playback } = createToneTrack();
    const levels = { ...playback.levels, vocals: 0, drums: 0 };
    const loopPlan = { ...plan, loop: { startSec: 0.004, endSec: 0.705 } };

    const { music } = await renderPlayback({
      ...playback,
      plan: loopPlan,
      levels,
      durationSec: 4,
      actions: {
        ...FROM_START,
        0.504: (scheduler) => scheduler.setLevels({ ...levels, bass: 0 }),
        0.704: (scheduler) => scheduler.setLevels(levels),
        1.804: (scheduler) => scheduler.startPlayback(0.305),
        2.504: (scheduler) => scheduler.setPlan({ ...loopPlan, speed: 0.8 }),
        3.504: (scheduler) => scheduler.stopPlayback(),
      },
    });

    // An unfaded cut of this tone steps by up to 0.2.
    expect(measureLargestStep(music)).toBeLessThan(0.01);
  });

  test.each([0.5, 0.75, 1.25, 1.5])(
    'speed %f keeps the pitch and level of each stem',
    async (speed) => {
      const { plan, ...playback } = createToneTrack();

      const { music } = await renderPlayback({
        ...playback,
        plan: { ...plan, speed },
        durationSec: 3,
        actions: FROM_START,
      });

      const amplitudes = [55, 440, 3000].map((frequencyHz) => measureTone(music, frequencyHz));
      expect(amplitudes).toEqual(Array(3).fill(expect.closeTo(0.2, 2)));
    },
  );

  test('stretched stems stay aligned to the sample', async () => {
    const melody: Signal = (frame) => createTone(300 + (frame >> 13) * 40)(frame);
    const signals = { vocals: melody, other: (frame: number) => -melody(frame) };
    const { plan, ...playback } = createTestPlayer(
      createAnalysis({ barCount: 1 }),
      signals,
    ).getPlayback();

    const { music } = await renderPlayback({
      ...playback,
      plan: { ...plan, speed: 0.6 },
      levels: { ...playback.levels, other: 0 },
      durationSec: 3,
      actions: { ...FROM_START, 1: (scheduler) => scheduler.setLevels(playback.levels) },
    });

    expect(measureError(sliceSeconds(music, 0, 0.8))).toBeGreaterThan(0.15);
    expect(measureError(sliceSeconds(music, 1, 3))).toBeLessThan(QUANTIZATION_ERROR);
  });
});

describe('metronome', () => {
  test('the downbeat is accented', async () => {
    const { clicks } = await renderPlayback({
      ...createClickTrack(),
      durationSec: 2.4,
      actions: FROM_START,
    });

    const peaks = findSounds(clicks).map(({ peak }) => peak);
    expect(peaks.map((peak) => peak > 1.3 * peaks[1]!)).toEqual([true, false, false, false, true]);
  });

  test.each([0.5, 1, 1.5])(
    'each click is within 2 samples of its beat at speed %f',
    async (speed) => {
      const { plan, ...playback } = createClickTrack();

      const rendering = await renderPlayback({
        ...playback,
        plan: { ...plan, speed },
        durationSec: 3.9 / speed,
        actions: FROM_START,
      });

      expect(identifyClicks(rendering)).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
    },
  );

  test('every beat clicks once across a seek, a loop, a pause and speed changes', async () => {
    const { plan, ...playback } = createClickTrack();
    const loop = { startSec: 8, endSec: 10 };
    let pausedSec = 0;

    const rendering = await renderPlayback({
      ...playback,
      plan,
      durationSec: 9,
      actions: {
        ...FROM_START,
        1.2: (scheduler) => scheduler.startPlayback(8),
        1.9: (scheduler) => scheduler.setPlan({ ...plan, loop }),
        3.5: (scheduler) => (pausedSec = scheduler.stopPlayback()!),
        4.5: (scheduler) => scheduler.startPlayback(pausedSec),
        5.5: (scheduler) => scheduler.setPlan({ ...plan, loop, speed: 0.5 }),
        7.5: (scheduler) => scheduler.setPlan({ ...plan, speed: 1.5 }),
      },
    });

    expect(identifyClicks(rendering)).toEqual([
      0, 1, 2, 16, 17, 18, 19, 16, 17, 18, 19, 16, 17, 18, 19, 20,
    ]);
  });

  test.each([-1, 0, 1])('a beat %i frames from a change of plan clicks once', async (offset) => {
    const { plan, ...playback } = createClickTrack();
    // The offline clock stops only at multiples of 128 frames.
    const changeFrame = 400 * 128;
    const singleClickPlan = {
      ...plan,
      clicks: [{ frame: changeFrame + offset, sound: 'beat' as const }],
    };
    const options = { ...playback, plan: singleClickPlan, durationSec: 2 };
    const expected = await renderPlayback({ ...options, actions: FROM_START });

    const { clicks } = await renderPlayback({
      ...options,
      actions: {
        ...FROM_START,
        [(changeFrame - 1) / PCM_SAMPLE_RATE]: (scheduler: Scheduler) =>
          scheduler.setPlan(singleClickPlan),
      },
    });

    expect(findClickFrames(clicks)).toEqual([changeFrame + offset]);
    expect(measureError(clicks)).toBeCloseTo(measureError(expected.clicks), 3);
  });

  test('after the JavaScript thread stalls, music and clicks resume together', async () => {
    const rendering = await renderPlayback({
      ...createClickTrack(),
      durationSec: 5.9,
      actions: FROM_START,
      tickIntervalSec: 3,
    });

    expect(identifyClicks(rendering)).toEqual([0, 1, 2, 3, 4, 5]);
  });

  test('a count-in sounds with the metronome off, and leads evenly into the next beat', async () => {
    const playback = createClickTrack();

    const { music, clicks } = await renderPlayback({
      ...playback,
      levels: { ...playback.levels, metronome: 0 },
      durationSec: 3,
      actions: { 0: (scheduler) => scheduler.startPlayback(3.8, 4) },
    });

    expect(findClickFrames(clicks)).toEqual([0, 1, 2, 3].map((index) => index * BEAT_FRAME_COUNT));
    expect(findSounds(music)[0]!.startFrame).toBe(convertToFrame(2) + MARKER_DELAY);
  });
});
