import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing, tones } from '../../constants/theme';
import { formatMinutesAndSeconds } from '../../i18n/formatters';
import AppText from '../AppText';
import Icon from '../Icon';
import Row from '../Row';

const URGENT_THRESHOLD_SEC = 60;

interface HoldCountdownProps {
  label: string;
  remainingSec: number;
  durationSec: number;
}

export default function HoldCountdown({ label, remainingSec, durationSec }: HoldCountdownProps) {
  const { foreground, container } =
    tones[remainingSec < URGENT_THRESHOLD_SEC ? 'error' : 'warning'];

  return (
    <Row role="timer" style={[styles.countdown, { backgroundColor: colors[container] }]}>
      <Icon name="timer-outline" size={20} color={foreground} />
      <AppText variant="captionStrong" color={foreground} grows>
        {label}
      </AppText>
      <AppText variant="heading" color={foreground} isTabular>
        {formatMinutesAndSeconds(remainingSec)}
      </AppText>
      <View
        style={[
          styles.progress,
          {
            right: `${100 - (100 * remainingSec) / durationSec}%`,
            backgroundColor: colors[foreground],
          },
        ]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  countdown: {
    minHeight: MIN_TOUCH_SIZE,
    overflow: 'hidden',
    paddingHorizontal: spacing.compact,
    paddingVertical: spacing.small,
    borderRadius: radii.button,
  },
  progress: { position: 'absolute', bottom: 0, left: 0, height: 3 },
});
