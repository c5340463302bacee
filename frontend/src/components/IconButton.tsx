import { StyleSheet } from 'react-native';

import { type ColorName, colors, MIN_TOUCH_SIZE, radii } from '../constants/theme';
import CountBadge from './CountBadge';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  backgroundColor?: ColorName;
  size?: number;
  badgeCount?: number;
  disabled?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  color,
  backgroundColor = 'transparent',
  size = 24,
  badgeCount = 0,
  disabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[backgroundColor] }]}
    >
      <Icon name={icon} size={size} color={color} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  badge: { position: 'absolute', top: 3, right: 1 },
});
