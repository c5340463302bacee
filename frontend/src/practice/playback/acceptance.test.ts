import {
  createTone,
  findSounds,
  measureError,
  measureTone,
} from '../../../dev/practice/measurements';
import { renderPlayback } from '../../../dev/practice/offlinePlayback';
import { createAnalysis, type Signal } from '../../../dev/practice/syntheticTrack';
import { createTestPlayer, type TestPlayer } from '../../../dev/practice/testPlayer';
import { PCM_SAMPLE_RATE } from '../library/pcm';

function loopBars5To8(player: TestPlayer) {
  const { chart, seekTo, toggleLoop } = player.getState();
  seekTo(chart.bars.find(({ number }) => number === 5)!.startSec);
  toggleLoop();
}

function renderPlayer(player: TestPlayer, durationSec: number) {
  const { positionSec } = player.getState();
  return renderPlayback({
    ...player.getPlayback(),
    durationSec,
    actions: { 0: (scheduler) => scheduler.startPlayback(positionSec) },
  });
}

describe('acceptance check 2: with the drums muted and bars 5–8 looped', () => {
  const BAR_FRAME_COUNT = 2 * PCM_SAMPLE_RATE;
  const LOOP_FRAME_COUNT = 4 * BAR_FRAME_COUNT;
  const FADE_FRAME_COUNT = 128;
  const DRUMS_HZ = 5000;
  const getVocalsHz = (barNumber: number) => 300 + 100 * barNumber;
  const barTones = Array.from({ length: 12 }, (_, index) => createTone(getVocalsHz(index + 1)));
  const vocals: Signal = (frame) => barTones[Math.trunc(frame / BAR_FRAME_COUNT)]!(frame);
  const [drums, bass, other] = [createTone(DRUMS_HZ), createTone(61.3), createTone(207.7)];
  let music: Float32Array;

  beforeAll(async () => {
    const player = createTestPlayer(createAnalysis({ barCount: 12 }), {
      vocals,
      drums,
      bass,
      other,
    });
    const { settings, updateSettings } = player.getState();
    updateSettings({ mix: { ...settings.mix, drums: { ...settings.mix.drums, isMuted: true } } });
    loopBars5To8(player);
    ({ music } = await renderPlayer(player, 24));
  });

  test('the drums are silent', () => {
    expect(measureTone(music, DRUMS_HZ)).toBeLessThan(1e-5);
  });

  test('the neighbouring bars are silent', () => {
    expect(measureTone(music, getVocalsHz(4))).toBeLessThan(1e-4);
    expect(measureTone(music, getVocalsHz(9))).toBeLessThan(1e-4);
  });

  test.each([0, 1, 2])('pass %i equals the other three stems in bars 5–8', (passIndex) => {
    const pass = music
      .subarray(passIndex * LOOP_FRAME_COUNT, (passIndex + 1) * LOOP_FRAME_COUNT)
      .subarray(FADE_FRAME_COUNT, -FADE_FRAME_COUNT);

    const error = measureError(pass, (offset) => {
      const frame = 4 * BAR_FRAME_COUNT + FADE_FRAME_COUNT + offset;
      return vocals(frame) + bass(frame) + other(frame);
    });

    expect(error).toBeLessThan(3e-4);
  });
});

describe('looping bars 5–8 at 72 BPM and 75% speed for 50 passes', () => {
  const BEAT_FRAME_COUNT = 36_750;
  const OUTPUT_BEAT_FRAME_COUNT = 49_000;
  const MARKER_DELAY = 200;
  /** An impulse shortly after each beat. Its height is a 50th of the beat's time in seconds. */
  const markBeats: Signal = (frame) =>
    frame % BEAT_FRAME_COUNT === MARKER_DELAY ? (frame - MARKER_DELAY) / PCM_SAMPLE_RATE / 50 : 0;
  let clicks: ReturnType<typeof findSounds>;
  let markers: ReturnType<typeof findSounds>;

  beforeAll(async () => {
    const player = createTestPlayer(createAnalysis({ bpm: 72, barCount: 10 }), {
      mixture: markBeats,
    });
    player.getState().updateSettings({ speedPercent: 75, isMetronomeOn: true });
    loopBars5To8(player);
    const rendering = await renderPlayer(player, 50 * 17.777);
    clicks = findSounds(rendering.clicks);
    markers = findSounds(rendering.music);
  }, 300_000);

  test('800 clicks sound 1.111 s apart, with no drift', () => {
    const expectedFrames = Array.from(
      { length: 800 },
      (_, index) => index * OUTPUT_BEAT_FRAME_COUNT,
    );

    expect(clicks.map(({ startFrame }) => startFrame - clicks[0]!.startFrame)).toEqual(
      expectedFrames,
    );
  });

  test('every pass plays the beats from 13.333 s up to 26.667 s', () => {
    const expectedTimes = Array.from({ length: 800 }, (_, index) =>
      expect.closeTo(13.333 + ((index % 16) * 60) / 72, 1),
    );

    expect(markers.map(({ peak }) => 50 * peak)).toEqual(expectedTimes);
  });

  test('the music does not drift from the clicks', () => {
    const delays = markers.map(
      ({ peakFrame }, index) => peakFrame - index * OUTPUT_BEAT_FRAME_COUNT,
    );

    expect(new Set(delays)).toEqual(new Set([MARKER_DELAY]));
  });
});
