import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, and dimming while pressed or disabled. */
export default function Touchable({ style, disabled, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.45 },
});
