import { StyleSheet } from 'react-native';

import { colors, radii, spacing, type Tone, tones } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import LinkButton, { type LinkButtonProps } from './LinkButton';
import Row from './Row';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  message: string;
  action?: LinkButtonProps;
  /** Whether a screen reader speaks message when it appears. True by default for an error. */
  isAnnounced?: boolean;
}

export default function Notice({
  tone,
  icon,
  message,
  action,
  isAnnounced = tone === 'error',
}: NoticeProps) {
  const { foreground, container } = tones[tone];
  useAnnouncement(isAnnounced ? message : undefined);

  return (
    <Row style={[styles.notice, { backgroundColor: colors[container] }]}>
      <Icon name={icon} size={18} color={foreground} />
      <Row stacksOnLargeText style={styles.content}>
        <AppText role="alert" variant="captionStrong" color={foreground} grows>
          {message}
        </AppText>
        {action && <LinkButton color="contentPrimary" {...action} />}
      </Row>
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
  content: { flex: 1 },
});
