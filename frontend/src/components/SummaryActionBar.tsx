import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import ActionBar from './ActionBar';
import ActionButton, { type ActionButtonProps } from './ActionButton';
import AppText from './AppText';
import Column from './Column';
import Row from './Row';

interface SummaryActionBarProps {
  title: string;
  caption: string;
  action: ActionButtonProps;
}

export default function SummaryActionBar({ title, caption, action }: SummaryActionBarProps) {
  return (
    <ActionBar>
      <Row gap={spacing.compact} justify="space-between" stacksOnLargeText>
        <Column style={styles.summary}>
          <AppText variant="title">{title}</AppText>
          <AppText variant="caption" color="contentSecondary">
            {caption}
          </AppText>
        </Column>
        <ActionButton {...action} style={styles.button} />
      </Row>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  summary: { flexShrink: 1 },
  button: { minWidth: '42%' },
});
