import type { ReactNode } from 'react';

import AppText from './AppText';
import Row from './Row';

interface SectionHeaderProps {
  title: string;
  /** Actions, shown at the end of the row. */
  children?: ReactNode;
}

export default function SectionHeader({ title, children }: SectionHeaderProps) {
  return (
    <Row stacksOnLargeText>
      <AppText role="heading" variant="heading" grows>
        {title}
      </AppText>
      {children}
    </Row>
  );
}
