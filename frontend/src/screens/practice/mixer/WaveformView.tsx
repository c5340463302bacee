import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';

import { colors, radii } from '../../../constants/theme';
import type { TimeRange } from '../../../practice/chords/bars';
import { usePlayer, usePlayerStore } from '../../../store/playerStore';
import BeatGrid from './BeatGrid';
import LoopHandle from './LoopHandle';
import { RULER_HEIGHT, type TimeScale, WAVEFORM_HEIGHT } from './timeScale';
import { usePlayhead } from './usePlayhead';
import { useWaveformPath } from './useWaveformPath';

/** The end of a loop is outside it. */
const LOOP_END_CLEARANCE_SEC = 0.01;
const BAR_STROKE = { strokeWidth: 2, strokeLinecap: 'round' } as const;

export default function WaveformView({ scale }: { scale: TimeScale }) {
  const { t } = useTranslation();
  const { startSec, pointsPerSec, width, getX, getTimeSec } = scale;
  const { seekTo } = usePlayerStore().getState();
  const savedLoop = usePlayer((player) => player.loop);
  const [draggedLoop, setDraggedLoop] = useState<TimeRange | null>(null);
  const loop = draggedLoop ?? savedLoop;
  const getPath = useWaveformPath(scale);
  const [fullPath, activePath] = useMemo(
    () => [getPath(scale), getPath(loop ?? scale)],
    [getPath, scale, loop],
  );

  const playheadSec = usePlayhead();
  const scrubbedSec = useSharedValue<number | null>(null);
  const playheadX = useDerivedValue(
    () => ((scrubbedSec.get() ?? playheadSec.get()) - startSec) * pointsPerSec,
  );
  const playheadStyle = useAnimatedStyle(() => ({ transform: [{ translateX: playheadX.get() }] }));
  // Two opposite translations reveal the played part without a layout pass on each frame.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: playheadX.get() - width }],
  }));
  const playedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: width - playheadX.get() }],
  }));

  function getTargetSec(x: number) {
    return loop
      ? clamp(getTimeSec(x), loop.startSec, loop.endSec - LOOP_END_CLEARANCE_SEC)
      : getTimeSec(x);
  }

  const scrub = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .onUpdate(({ x }) => scrubbedSec.set(getTargetSec(x)))
    .onEnd(({ x }) => seekTo(getTargetSec(x)))
    .onFinalize(() => scrubbedSec.set(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => seekTo(getTargetSec(x)));

  return (
    <View style={styles.timeline}>
      <GestureDetector gesture={Gesture.Race(scrub, tap)}>
        <View accessible role="img" aria-label={t('player.waveform')} style={styles.timeline}>
          <Svg width={width} height={WAVEFORM_HEIGHT} style={styles.layer}>
            {loop && (
              <Rect
                x={getX(loop.startSec)}
                width={getX(loop.endSec) - getX(loop.startSec)}
                height={WAVEFORM_HEIGHT}
                fill={colors.accentContainer}
              />
            )}
            <Path d={fullPath} stroke={colors.outlineControl} {...BAR_STROKE} />
            {loop && (
              <Path d={activePath} stroke={colors.contentPrimary} opacity={0.8} {...BAR_STROKE} />
            )}
          </Svg>
          <BeatGrid scale={scale} loop={loop} />
          <Animated.View style={[styles.layer, clipStyle]}>
            <Animated.View style={playedStyle}>
              <Svg width={width} height={WAVEFORM_HEIGHT}>
                <Path d={activePath} stroke={colors.accent} {...BAR_STROKE} />
              </Svg>
            </Animated.View>
          </Animated.View>
        </View>
      </GestureDetector>
      {savedLoop &&
        (['startSec', 'endSec'] as const).map((end) => (
          <LoopHandle
            key={end}
            end={end}
            scale={scale}
            loop={savedLoop}
            draggedLoop={draggedLoop}
            onDrag={setDraggedLoop}
          />
        ))}
      <Animated.View style={[styles.playhead, playheadStyle]}>
        <View style={styles.playheadKnob} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { height: RULER_HEIGHT + WAVEFORM_HEIGHT },
  layer: { position: 'absolute', top: RULER_HEIGHT, overflow: 'hidden' },
  playhead: {
    position: 'absolute',
    top: RULER_HEIGHT - 3,
    bottom: -2,
    left: -1,
    width: 2,
    alignItems: 'center',
    backgroundColor: colors.contentPrimary,
    pointerEvents: 'none',
  },
  playheadKnob: {
    width: 10,
    height: 10,
    borderRadius: radii.full,
    backgroundColor: colors.contentPrimary,
  },
});
