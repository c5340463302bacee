import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Column from '../../components/Column';
import { spacing } from '../../constants/theme';

export default function AuthHeading({ title, message }: { title: string; message: string }) {
  return (
    <Column gap={spacing.small} style={styles.heading}>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText color="contentSecondary">{message}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.extraLarge, paddingBottom: spacing.compact },
});
