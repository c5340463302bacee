import { StyleSheet } from 'react-native';

import { colors, radii, spacing, type Tone, tones } from '../constants/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Row from './Row';

interface StatusTagProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export default function StatusTag({ label, tone, icon }: StatusTagProps) {
  const { foreground, container } = tones[tone];

  return (
    <Row gap={spacing.tiny} style={[styles.tag, { backgroundColor: colors[container] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="labelStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    minHeight: 24,
    paddingHorizontal: spacing.small,
    borderRadius: radii.tag,
  },
  label: { flexShrink: 1 },
});
