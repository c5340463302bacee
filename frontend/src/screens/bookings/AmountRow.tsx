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
    <Row accessible>
      <AppText
        variant={isTotal ? 'bodyStrong' : 'body'}
        color={isTotal ? 'contentPrimary' : 'contentSecondary'}
        grows
      >
        {label}
      </AppText>
      <AppText variant={isTotal ? 'price' : 'body'} color={isTotal ? 'accent' : 'contentPrimary'}>
        {formatPrice(amountHkd)}
      </AppText>
    </Row>
  );
}
