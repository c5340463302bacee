import { StyleSheet } from 'react-native';

import { type ColorName, spacing } from '../constants/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Row from './Row';
import Touchable from './Touchable';

export interface LinkButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  disabled?: boolean;
}

export default function LinkButton({
  label,
  onPress,
  icon,
  color = 'accent',
  disabled,
}: LinkButtonProps) {
  return (
    <Touchable aria-label={label} disabled={disabled} hitSlop={13} onPress={() => onPress()}>
      <Row gap={spacing.tiny}>
        {icon && <Icon name={icon} color={color} />}
        <AppText variant="captionStrong" color={color} style={styles.label}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});
