import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import ScrollContent from '../../../components/ScrollContent';
import { spacing } from '../../../constants/theme';

/** Scrolls above the TransportBar, which already clears the home indicator. */
export default function TabContent({ children }: { children: ReactNode }) {
  return <ScrollContent contentContainerStyle={styles.content}>{children}</ScrollContent>;
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.compact },
});
