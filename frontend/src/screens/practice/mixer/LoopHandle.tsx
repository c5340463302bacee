import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import AppText from '../../../components/AppText';
import { colors, MIN_TOUCH_SIZE } from '../../../constants/theme';
import { formatMinutesAndSeconds } from '../../../i18n/formatters';
import type { TimeRange } from '../../../practice/chords/bars';
import { moveLoopEnd } from '../../../practice/playback/loop';
import { findSkipTarget } from '../../../practice/playback/navigation';
import { usePlayer } from '../../../store/playerStore';
import { getAdjustableProps } from '../player/adjustable';
import { RULER_HEIGHT, type TimeScale } from './timeScale';

interface LoopHandleProps {
  end: keyof TimeRange;
  scale: TimeScale;
  loop: TimeRange;
  draggedLoop: TimeRange | null;
  onDrag: (draggedLoop: TimeRange | null) => void;
}

export default function LoopHandle({ end, scale, loop, draggedLoop, onDrag }: LoopHandleProps) {
  const { t } = useTranslation();
  const chart = usePlayer((player) => player.chart);
  const setLoop = usePlayer((player) => player.setLoop);
  const left = scale.getX((draggedLoop ?? loop)[end]);
  const moveEndTo = (timeSec: number) => moveLoopEnd(chart, loop, end, timeSec);
  const moveEndBy = (distance: number) => moveEndTo(loop[end] + distance / scale.pointsPerSec);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onUpdate(({ translationX }) => onDrag(moveEndBy(translationX)))
    .onEnd(({ translationX }) => setLoop(moveEndBy(translationX)))
    .onFinalize(() => onDrag(null));
  const adjustableProps = getAdjustableProps(
    t(`player.loop.${end}`),
    formatMinutesAndSeconds(loop[end]),
    (direction) => setLoop(moveEndTo(findSkipTarget(chart, loop[end], direction))),
  );

  return (
    <>
      <View style={[styles.line, { left }]} />
      <GestureDetector gesture={drag}>
        <View {...adjustableProps} style={[styles.target, { left }]}>
          <View style={styles.handle}>
            <AppText variant="labelStrong" color="onAccent" allowFontScaling={false}>
              {end === 'startSec' ? 'A' : 'B'}
            </AppText>
          </View>
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    width: 2,
    height: '100%',
    marginLeft: -1,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
  target: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginLeft: -MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
  },
  handle: {
    width: RULER_HEIGHT,
    height: RULER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    backgroundColor: colors.accent,
  },
});
