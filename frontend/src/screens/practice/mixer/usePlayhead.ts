import { useEffect } from 'react';
import {
  type SharedValue,
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';

import type { TimeRange } from '../../../practice/chords/bars';
import { usePlayerStore } from '../../../store/playerStore';

/** The audio clock advances in blocks, so following a smaller difference would look like jitter. */
const MAX_DRIFT_SEC = 0.06;

/** Returns the position in seconds. It advances on the UI thread, and the audio clock corrects it. */
export function usePlayhead(): SharedValue<number> {
  const store = usePlayerStore();
  const { positionSec: initialSec, isPlaying } = store.getState();
  const playheadSec = useSharedValue(initialSec);
  const clock = useSharedValue({
    positionSec: initialSec,
    speed: 0,
    loop: null as TimeRange | null,
  });

  const animation = useFrameCallback(({ timeSincePreviousFrame }) => {
    const { speed, loop } = clock.get();
    const timeSec = playheadSec.get() + (speed * (timeSincePreviousFrame ?? 0)) / 1000;
    playheadSec.set(
      loop && timeSec > loop.endSec ? timeSec - loop.endSec + loop.startSec : timeSec,
    );
  }, isPlaying);

  useAnimatedReaction(
    () => clock.get(),
    ({ positionSec, speed }) => {
      const driftSec = Math.abs(playheadSec.get() - positionSec);
      if (speed === 0 || driftSec > MAX_DRIFT_SEC) playheadSec.set(positionSec);
    },
  );

  useEffect(
    () =>
      store.subscribe(({ positionSec, isPlaying, settings, loop }, previous) => {
        if (isPlaying !== previous.isPlaying) animation.setActive(isPlaying);
        else if (positionSec === previous.positionSec) return;
        // The position stands still from the start of playback to the end of the count-in.
        const isMoving = isPlaying && previous.isPlaying;
        clock.set({ positionSec, speed: isMoving ? settings.speedPercent / 100 : 0, loop });
      }),
    [store, animation, clock],
  );

  return playheadSec;
}
