import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';

/** A short row that scrolls sideways, past the screen's gutters. */
export default function HorizontalList({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The vertical padding keeps the children's hitSlop inside the scroll view, which clips it.
  list: { flexGrow: 0, marginHorizontal: -spacing.medium, marginVertical: -6 },
  content: {
    flexGrow: 1,
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingVertical: 6,
  },
});
