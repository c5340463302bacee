import { StyleSheet } from 'react-native';

import type { ColorName } from '../constants/theme';
import AppText, { type AppTextProps } from './AppText';
import Icon, { type IconName } from './Icon';
import Row from './Row';

interface IconTextProps extends AppTextProps {
  icon: IconName;
  iconColor?: ColorName;
}

/** One line of detail after a small icon. */
export default function IconText({ icon, iconColor = 'accent', ...textProps }: IconTextProps) {
  return (
    <Row gap={6} style={styles.shrinking}>
      <Icon name={icon} color={iconColor} />
      <AppText variant="caption" color="contentSecondary" style={styles.shrinking} {...textProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
});
