import Slider, { type SliderProps } from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import { type ColorName, colors, MIN_TOUCH_SIZE } from '../../../constants/theme';

interface ValueSliderProps extends Pick<
  SliderProps,
  'value' | 'minimumValue' | 'maximumValue' | 'step' | 'onValueChange'
> {
  label: string;
  color?: ColorName;
  thumbColor?: ColorName;
}

/** Ranges from 0 to 1 unless it is given other limits. */
export default function ValueSlider({
  label,
  color = 'accent',
  thumbColor = 'contentPrimary',
  ...sliderProps
}: ValueSliderProps) {
  return (
    <Slider
      accessibilityLabel={label}
      minimumValue={0}
      maximumValue={1}
      step={0.01}
      tapToSeek
      minimumTrackTintColor={colors[color]}
      maximumTrackTintColor={colors.outlineControl}
      thumbTintColor={colors[thumbColor]}
      style={styles.slider}
      {...sliderProps}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
});
