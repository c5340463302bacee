import { Children, type ReactNode } from 'react';

import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import Column from '../Column';
import Row from '../Row';

/** Short fields side by side, in equal widths. */
export default function FieldRow({ children }: { children: ReactNode }) {
  const isSideBySide = !useIsLargeText();

  return (
    <Row gap={spacing.compact} align="flex-start" stacksOnLargeText>
      {Children.map(children, (field) => (
        <Column grows={isSideBySide}>{field}</Column>
      ))}
    </Row>
  );
}
