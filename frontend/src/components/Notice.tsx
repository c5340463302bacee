import { StyleSheet } from 'react-native';

import { colors, radii, spacing, type Tone, tones } from '../constants/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import LinkButton, { type LinkButtonProps } from './LinkButton';
import Row from './Row';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  message: string;
  action?: LinkButtonProps;
}

export default function Notice({ tone, icon, message, action }: NoticeProps) {
  const { foreground, container } = tones[tone];

  return (
    <Row style={[styles.notice, { backgroundColor: colors[container] }]}>
      <Icon name={icon} size={18} color={foreground} />
      <AppText role="alert" aria-live="polite" variant="captionStrong" color={foreground} grows>
        {message}
      </AppText>
      {action && <LinkButton color="contentPrimary" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 36,
    paddingHorizontal: spacing.compact,
    paddingVertical: spacing.small,
    borderRadius: radii.field,
  },
});
