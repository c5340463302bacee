import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import AppText from './AppText';

interface ListSectionTitleProps {
  title: string;
  /** The section of the previous row. */
  previousTitle: string | undefined;
}

/** Shows title above the first row of each section of a PagedList. */
export default function ListSectionTitle({ title, previousTitle }: ListSectionTitleProps) {
  return (
    title !== previousTitle && (
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
    )
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: spacing.small },
});
