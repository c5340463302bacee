import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import AppText from './AppText';
import Row from './Row';

interface SectionHeaderProps {
  title: string;
  /** Actions, shown at the end of the row. */
  children?: ReactNode;
}

export default function SectionHeader({ title, children }: SectionHeaderProps) {
  const isLargeText = useIsLargeText();

  return (
    <Row wraps={isLargeText}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1 },
});
