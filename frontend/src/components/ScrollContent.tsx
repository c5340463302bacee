import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../constants/theme';
import { useRefreshControl } from '../hooks/useRefreshControl';

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

export default function ScrollContent({
  onRefresh,
  contentContainerStyle,
  ...scrollViewProps
}: ScrollContentProps) {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.medium;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      {...scrollViewProps}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.compact, paddingHorizontal: spacing.medium },
});
