import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { spacing, type Tone } from '../constants/theme';
import { APP_BAR_HEIGHT } from './AppBar';
import type { IconName } from './Icon';
import Notice from './Notice';

const TOAST_CONFIG = {
  success: createToastRenderer('success', 'checkmark-circle'),
  error: createToastRenderer('error', 'alert-circle'),
  info: createToastRenderer('info', 'information-circle'),
};

/** A toast appears beneath an open BottomSheet, so a sheet shows its errors inline. */
export function showToast(type: keyof typeof TOAST_CONFIG, message: string): void {
  Toast.show({ type, text1: message });
}

export default function ToastHost() {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + APP_BAR_HEIGHT} />;
}

function createToastRenderer(tone: Tone, icon: IconName): ToastConfig[string] {
  return function renderToast({ text1 }) {
    return text1 ? (
      <View style={styles.toast}>
        <Notice tone={tone} icon={icon} message={text1} isAnnounced />
      </View>
    ) : null;
  };
}

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', marginHorizontal: spacing.medium },
});
