import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../constants/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

interface MenuButtonProps {
  icon?: IconName;
  label: string;
  /** Read by screen readers. */
  hint?: string;
  onPress: () => void;
}

/** Shows a current value, and opens the sheet that changes it. */
export default function MenuButton({ icon, label, hint, onPress }: MenuButtonProps) {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      hitSlop={spacing.tiny}
      onPress={onPress}
      style={styles.menu}
    >
      {icon && <Icon name={icon} color="accent" />}
      <AppText variant="captionStrong" style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-down" size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  menu: {
    flexShrink: 1,
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.compact,
    borderRadius: radii.full,
    backgroundColor: colors.backgroundCard,
  },
  label: { flexShrink: 1 },
});
