import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../constants/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Row from './Row';

interface PhotoLabelProps {
  label: string;
  icon?: IconName;
  isLight?: boolean;
}

/** A tag over the top left corner of its parent's photo. */
export default function PhotoLabel({ label, icon, isLight }: PhotoLabelProps) {
  return (
    <Row gap={spacing.tiny} style={[styles.label, isLight && styles.light]}>
      {icon && <Icon name={icon} size={12} color="statusWarning" />}
      <AppText variant="labelStrong" color={isLight ? 'onAccent' : 'contentPrimary'}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: 10,
    left: 10,
    minHeight: 24,
    paddingHorizontal: spacing.small,
    borderRadius: radii.tag,
    backgroundColor: colors.scrim,
  },
  light: { backgroundColor: colors.contentPrimary },
});
