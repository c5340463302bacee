import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { colors, radii, spacing, tones } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { APP_BAR_HEIGHT } from './AppBar';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

const ICONS = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  info: 'information-circle',
} as const;

type ToastTone = keyof typeof ICONS;

const TOAST_CONFIG: ToastConfig = {
  message: ({ text1, isVisible, props }) =>
    text1 ? <ToastMessage tone={props.tone} message={text1} isVisible={isVisible} /> : null,
};

/** A toast appears beneath an open BottomSheet, so a sheet shows its errors inline. */
export function showToast(tone: ToastTone, message: string): void {
  Toast.show({ type: 'message', text1: message, props: { tone } });
}

export default function ToastHost() {
  const topOffset = useSafeAreaInsets().top + APP_BAR_HEIGHT;

  return <Toast type="message" config={TOAST_CONFIG} topOffset={topOffset} />;
}

interface ToastMessageProps {
  tone: ToastTone;
  message: string;
  /** A hidden toast stays mounted above the screen's top edge. */
  isVisible: boolean;
}

function ToastMessage({ tone, message, isVisible }: ToastMessageProps) {
  useAnnouncement(isVisible ? message : undefined);

  return (
    <Row aria-hidden={!isVisible} style={styles.toast}>
      <Icon name={ICONS[tone]} size={20} color={tones[tone].foreground} />
      <AppText role="alert" variant="captionStrong" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: spacing.extraLarge,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.compact,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.outlineControl,
    backgroundColor: colors.backgroundRaised,
  },
  message: { flexShrink: 1 },
});
