import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { type ColorName, colors, MIN_TOUCH_SIZE, radii, spacing } from '../constants/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Row from './Row';
import Touchable from './Touchable';

const VARIANTS = {
  filled: { background: 'accent', border: 'accent', content: 'onAccent' },
  tonal: { background: 'backgroundRaised', border: 'backgroundRaised', content: 'contentPrimary' },
  outlined: { background: 'transparent', border: 'accent', content: 'contentPrimary' },
  destructive: { background: 'errorContainer', border: 'errorContainer', content: 'statusError' },
  text: { background: 'transparent', border: 'transparent', content: 'accent' },
} as const satisfies Record<string, Record<string, ColorName>>;

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function ActionButton({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact,
  isLoading,
  disabled,
  style,
}: ActionButtonProps) {
  const { background, border, content } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      <Row justify="center" style={isLoading && styles.hidden}>
        {icon && <Icon name={icon} size={18} color={content} />}
        <AppText
          variant={isCompact ? 'bodyStrong' : 'button'}
          color={content}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </Row>
      {isLoading && (
        <ActivityIndicator size={20} color={colors[content]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: spacing.compact,
    paddingVertical: spacing.small,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
  // The label keeps its space, so the button keeps its width while loading.
  hidden: { opacity: 0 },
});
