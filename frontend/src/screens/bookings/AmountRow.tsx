import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Row from '../../components/Row';
import { spacing } from '../../constants/theme';
import { formatPrice } from '../../i18n/formatters';

interface AmountRowProps {
  label: string;
  amountHkd: number;
  isTotal?: boolean;
}

export default function AmountRow({ label, amountHkd, isTotal }: AmountRowProps) {
  return (
    <Row accessible gap={0} justify="space-between" wraps style={styles.row}>
      <AppText
        variant={isTotal ? 'bodyStrong' : 'body'}
        color={isTotal ? 'contentPrimary' : 'contentSecondary'}
      >
        {label}
      </AppText>
      <AppText variant={isTotal ? 'price' : 'body'} color={isTotal ? 'accent' : 'contentPrimary'}>
        {formatPrice(amountHkd)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.small },
});
