import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { spacing } from '../constants/theme';
import Card from './Card';

/** A card of rows with a hairline between each pair. */
export default function ListGroup({ children }: { children: ReactNode }) {
  return (
    <Card padding={0} gap={0} style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: spacing.medium },
});
