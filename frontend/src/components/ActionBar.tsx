import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../constants/theme';

/** Pins a screen's main action above the home indicator. */
export default function ActionBar({ children }: { children: ReactNode }) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + spacing.tiny, spacing.compact);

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
