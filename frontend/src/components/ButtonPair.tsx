import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import ActionButton, { type ActionButtonProps } from './ActionButton';
import Row from './Row';

interface ButtonPairProps {
  secondary: ActionButtonProps;
  primary: ActionButtonProps;
}

export default function ButtonPair({ secondary, primary }: ButtonPairProps) {
  const isSideBySide = !useIsLargeText();

  return (
    <Row gap={spacing.compact} align="stretch" stacksOnLargeText>
      <ActionButton variant="tonal" {...secondary} style={isSideBySide && styles.secondary} />
      <ActionButton {...primary} style={isSideBySide && styles.primary} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Sized from their labels, so that neither wraps while the other has space to spare.
  secondary: { flexGrow: 1, flexShrink: 1 },
  primary: { flexGrow: 2, flexShrink: 1 },
});
