import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';

import { type ColorName, colors, radii } from '../../../constants/theme';
import ValueSlider from '../player/ValueSlider';

const MIN_TRACK_HEIGHT = 64;
const THUMB_HEIGHT = 22;
const TICK_COUNT = 7;

interface VerticalFaderProps {
  label: string;
  color: ColorName;
  thumbColor: ColorName;
  /** From 0 to 1. */
  value: number;
  onValueChange: (value: number) => void;
}

/**
 * The native slider is horizontal, and a scroll view would take the drags of a rotated one. So it
 * serves screen readers and keyboards from behind the drawing, and a gesture handles touch.
 */
export default function VerticalFader(props: VerticalFaderProps) {
  const { color, thumbColor, value, onValueChange } = props;
  const [travel, setTravel] = useState(MIN_TRACK_HEIGHT);
  const startValue = useSharedValue(value);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onBegin(() => startValue.set(value))
    .onUpdate(({ translationY }) => {
      const percent = Math.round(100 * (startValue.get() - translationY / travel));
      onValueChange(clamp(percent / 100, 0, 1));
    });

  return (
    <View style={styles.fader}>
      <View style={styles.slider}>
        <ValueSlider {...props} />
      </View>
      <GestureDetector gesture={drag}>
        <View style={styles.surface}>
          <View
            style={styles.scale}
            onLayout={({ nativeEvent }) => setTravel(nativeEvent.layout.height)}
          >
            {Array.from({ length: TICK_COUNT }, (_, index) => (
              <View key={index} style={styles.tick} />
            ))}
            <View style={styles.track}>
              <View style={{ height: value * travel, backgroundColor: colors[color] }} />
            </View>
            <View
              style={[
                styles.thumb,
                { bottom: value * travel - THUMB_HEIGHT / 2, backgroundColor: colors[thumbColor] },
              ]}
            >
              <View style={styles.groove} />
            </View>
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  fader: { flexGrow: 1, minHeight: MIN_TRACK_HEIGHT + THUMB_HEIGHT, justifyContent: 'center' },
  slider: { marginHorizontal: 2, overflow: 'hidden' },
  surface: {
    position: 'absolute',
    inset: 0,
    paddingVertical: THUMB_HEIGHT / 2,
    backgroundColor: colors.backgroundCard,
  },
  scale: { flex: 1, alignItems: 'center', justifyContent: 'space-between' },
  tick: {
    width: 42,
    height: 1.5,
    borderLeftWidth: 7,
    borderRightWidth: 7,
    borderColor: colors.outlineSubtle,
  },
  track: {
    position: 'absolute',
    width: 8,
    height: '100%',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.backgroundBase,
  },
  thumb: {
    position: 'absolute',
    width: 42,
    height: THUMB_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
  },
  groove: { width: 22, height: 2, borderRadius: 1, backgroundColor: colors.backgroundCard },
});
