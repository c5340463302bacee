import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../constants/theme';
import { useBottomInset } from '../hooks/useKeyboard';

/** Pins a screen's main action above the home indicator or the keyboard. */
export default function ActionBar({ children }: { children: ReactNode }) {
  const paddingBottom = Math.max(useBottomInset() + spacing.tiny, spacing.compact);

  return <View style={[styles.bar, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.compact,
    paddingHorizontal: spacing.medium,
    paddingTop: spacing.compact,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outlineSubtle,
    backgroundColor: colors.backgroundBase,
  },
});
