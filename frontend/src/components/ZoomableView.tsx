import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableViewProps {
  width: number;
  height: number;
  /** Dragging pans the content only while this is true, so that a pager around it can scroll. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Zooms on a pinch or a double tap. */
export default function ZoomableView({
  width,
  height,
  isZoomed,
  onZoomChange,
  children,
}: ZoomableViewProps) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      if (!isZoomed) {
        offsetX.set((width / 2 - x) * (DOUBLE_TAP_SCALE - 1));
        offsetY.set((height / 2 - y) * (DOUBLE_TAP_SCALE - 1));
      }
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={{ width, height, overflow: 'hidden' }}>
        <Animated.View style={zoomStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Limits offset so that the scaled content still covers a viewport of viewportSize. */
function clampOffset(offset: number, viewportSize: number, scale: number): number {
  'worklet';
  const maxOffset = (viewportSize * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}
