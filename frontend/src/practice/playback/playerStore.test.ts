import { createAnalysis } from '../../../dev/practice/syntheticTrack';
import { createTestPlayer, type TestPlayer } from '../../../dev/practice/testPlayer';
import { moveLoopEnd } from './loop';
import { DEFAULT_SETTINGS, loadPlayerSettings } from './playerSettings';
import { DEACTIVATION_DELAY_MS } from './Transport';

/** Two seconds a bar. */
const analysis = createAnalysis({ barCount: 12 });

async function runPlayback(player: TestPlayer, durationSec: number) {
  await player.getState().startPlayback();
  for (let index = 0; index <= 10 * durationSec; index++) {
    await jest.advanceTimersByTimeAsync(50);
    player.device.currentTime += 0.1;
    await jest.advanceTimersByTimeAsync(50);
  }
}

let player: TestPlayer;

beforeEach(() => {
  jest.useFakeTimers();
  player = createTestPlayer(analysis);
});

afterEach(() => jest.clearAllTimers());

describe('playback', () => {
  test('the position follows the audio clock', async () => {
    await runPlayback(player, 3);

    expect(player.getState().positionSec).toBeCloseTo(3);
  });

  test('only two seconds of audio are read ahead', async () => {
    const readBytes = jest.spyOn(player.files, 'readBytes');

    await runPlayback(player, 1);

    const endOffsets = readBytes.mock.calls.map(([, offset, length]) => offset + length);
    expect(Math.max(...endOffsets) / 2 / 44_100).toBeLessThanOrEqual(3);
  });

  test('an interruption pauses and releases the audio device', async () => {
    await runPlayback(player, 1);

    player.device.emitInterruption();
    await jest.advanceTimersByTimeAsync(DEACTIVATION_DELAY_MS);

    expect([player.getState().isPlaying, player.device.isActive]).toEqual([false, false]);
  });

  test('the end of the track pauses and rewinds', async () => {
    player.getState().seekTo(23);

    await runPlayback(player, 2);

    expect(player.getState()).toMatchObject({ isPlaying: false, positionSec: 0 });
  });

  test('playing from the end starts the track again', async () => {
    player.getState().seekTo(24);

    await runPlayback(player, 1);

    expect(player.getState()).toMatchObject({ isPlaying: true, positionSec: expect.closeTo(1) });
  });

  test('a pause while the device is starting cancels the start', async () => {
    const playback = runPlayback(player, 1);
    player.getState().pausePlayback();
    await playback;

    expect(player.getState()).toMatchObject({ isPlaying: false, positionSec: 0 });
  });

  test('an unreadable file pauses and is reported', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    player.files.readBytes = () => {
      throw new Error('EIO');
    };

    await runPlayback(player, 1);

    expect([player.getState().isPlaying, player.errorCodes]).toEqual([false, ['playbackFailed']]);
  });

  test('a solo silences the other stems', () => {
    player.getState().updateStem('bass', { isSolo: true });

    expect(player.getPlayback().levels).toMatchObject({ vocals: 0, drums: 0, bass: 1, other: 0 });
  });
});

describe('the loop', () => {
  test('snaps to bar lines', () => {
    player.getState().setLoop({ startSec: 4.7, endSec: 9.2 });

    expect(player.getState().loop).toEqual({ startSec: 4, endSec: 10 });
  });

  test.each([
    ['startSec', 20, { startSec: 8, endSec: 10 }],
    ['endSec', 0, { startSec: 4, endSec: 6 }],
  ] as const)('keeps one bar when %s is dragged past the other end', (end, timeSec, expected) => {
    const loop = { startSec: 4, endSec: 10 };

    expect(moveLoopEnd(player.getState().chart, loop, end, timeSec)).toEqual(expected);
  });

  test('is free on a track without bars', () => {
    player = createTestPlayer({ ...analysis, bpm: null, beats: [], downbeats: [] });

    player.getState().setLoop({ startSec: 4.7, endSec: 99 });

    expect(player.getState().loop).toEqual({ startSec: 4.7, endSec: 24 });
  });

  test('switches off when the user seeks out of it', () => {
    player.getState().toggleLoop();

    player.getState().seekTo(20);

    expect(player.getState()).toMatchObject({ loop: null, positionSec: 20 });
  });

  test.each([
    [6, { startSec: 4, endSec: 8 }],
    [8, { startSec: 8, endSec: 16 }],
  ])('of 4–8 s, switched back on at %i s, is %j', (positionSec, expected) => {
    const { setLoop, toggleLoop, seekTo } = player.getState();
    setLoop({ startSec: 4, endSec: 8 });
    toggleLoop();
    seekTo(positionSec);

    toggleLoop();

    expect(player.getState().loop).toEqual(expected);
  });

  test('wraps when the user skips past its last bar', () => {
    player.getState().setLoop({ startSec: 4, endSec: 8 });

    player.getState().skipBar(1);
    player.getState().skipBar(1);

    expect(player.getState().positionSec).toBe(4);
  });
});

describe('storage', () => {
  test('the position, loop, mix and speed are restored', () => {
    const { setLoop, seekTo, updateStem, updateSettings } = player.getState();
    setLoop({ startSec: 8, endSec: 16 });
    seekTo(11);
    updateStem('vocals', { volume: 0.4 });
    updateSettings({ speedPercent: 80 });

    player.reopenPlayer();

    expect(player.getState()).toMatchObject({
      positionSec: 11,
      loop: { startSec: 8, endSec: 16 },
      settings: { speedPercent: 80, mix: { vocals: { volume: 0.4 } } },
    });
  });

  test.each(['{"version":1,"sett', '{"version":2,"settings":{}}'])(
    'the record %s gives the defaults',
    (text) => {
      player.files.writeText('synthetic/player.json', text);

      expect(loadPlayerSettings(player.files, 'synthetic')).toEqual(DEFAULT_SETTINGS);
    },
  );

  test('a failed save is reported, and the change stays in effect', () => {
    player.files.writeText = () => {
      throw new Error('ENOSPC');
    };

    player.getState().updateSettings({ speedPercent: 80 });
    jest.runOnlyPendingTimers();

    expect([player.errorCodes, player.getState().settings.speedPercent]).toEqual([
      ['saveFailed'],
      80,
    ]);
  });
});
