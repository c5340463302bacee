import AppText from '../../components/AppText';
import Row from '../../components/Row';
import { formatPrice } from '../../i18n/formatters';

interface AmountRowProps {
  label: string;
  amountHkd: number;
  isTotal?: boolean;
}

export default function AmountRow({ label, amountHkd, isTotal }: AmountRowProps) {
  return (
    <Row accessible justify="space-between" wraps style={{ rowGap: 0 }}>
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
