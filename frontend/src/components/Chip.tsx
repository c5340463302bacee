import { StyleSheet } from 'react-native';

import { colors, radii } from '../constants/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** radio for one of several, checkbox for any of several. */
  role?: 'button' | 'radio' | 'checkbox';
  /** A filled chip selects a category on the base background. A tinted one also works on cards. */
  variant?: 'filled' | 'tinted';
}

export default function Chip({
  label,
  onPress,
  isSelected,
  icon,
  role = 'button',
  variant = 'tinted',
}: ChipProps) {
  const selectedColor = variant === 'filled' ? 'onAccent' : 'accent';
  const contentColor = isSelected ? selectedColor : 'contentSecondary';

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={4}
      onPress={() => onPress()}
      style={[styles.chip, styles[variant], isSelected && styles[`${variant}Selected`]]}
    >
      {icon && <Icon name={icon} color={contentColor} />}
      <AppText variant="captionStrong" color={contentColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  label: { flexShrink: 1 },
  filled: { backgroundColor: colors.backgroundCard },
  filledSelected: { backgroundColor: colors.accent },
  tinted: { backgroundColor: colors.backgroundRaised },
  tintedSelected: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
});
