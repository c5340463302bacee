import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import type { BookingResponse } from '../../api/generated';
import Card from '../../components/Card';
import IconText from '../../components/IconText';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../i18n/useFormatters';
import AmountRow from './AmountRow';

export default function EarningCard({ booking: { earning } }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  if (!earning || earning.grossHKD === 0) {
    return null;
  }
  return (
    <Card gap={spacing.small}>
      <AmountRow label={t('bookings.earning.gross')} amountHkd={earning.grossHKD} />
      <AmountRow label={t('bookings.earning.fee')} amountHkd={-earning.feeHKD} />
      <Divider />
      <AmountRow label={t('bookings.earning.net')} amountHkd={earning.netHKD} isTotal />
      {earning.payableAt && (
        <IconText icon="wallet-outline">
          {t('bookings.earning.payableAt', { time: formatDateTime(earning.payableAt) })}
        </IconText>
      )}
    </Card>
  );
}
