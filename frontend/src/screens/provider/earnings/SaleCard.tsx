import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Sale } from '../../../api/generated';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import StatusTag from '../../../components/StatusTag';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { formatPrice } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { joinDetails } from '../../../utils/text';

export default function SaleCard({ sale }: { sale: Sale }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { bookingId } = sale;

  return (
    <Card
      gap={2}
      onPress={bookingId ? () => navigation.navigate('BookingDetail', { bookingId }) : undefined}
    >
      <Row align="flex-start" stacksOnLargeText>
        <AppText variant="bodyStrong" grows>
          {sale.title}
        </AppText>
        <AppText variant="price">{formatPrice(sale.netHKD)}</AppText>
      </Row>
      <AppText variant="caption" color="contentSecondary">
        {joinDetails(sale.payerName, formatDate(sale.at))}
      </AppText>
      <Row justify="space-between" wraps>
        <AppText variant="caption" color="contentSecondary">
          {t('earnings.breakdown', {
            gross: formatPrice(sale.grossHKD),
            fee: formatPrice(sale.feeHKD),
          })}
        </AppText>
        <ClearanceTag sale={sale} />
      </Row>
    </Card>
  );
}

function ClearanceTag({ sale: { grossHKD, payableAt } }: { sale: Sale }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = useCurrentTime();

  if (grossHKD === 0) {
    return <StatusTag tone="info" icon="arrow-undo" label={t('bookings.status.refunded')} />;
  }
  if (payableAt && Date.parse(payableAt) <= now) {
    return <StatusTag tone="success" icon="checkmark-circle" label={t('earnings.cleared')} />;
  }
  const label = payableAt
    ? t('earnings.clearsOn', { date: formatDate(payableAt, 'monthDay') })
    : t('earnings.onHold');
  return <StatusTag tone="warning" icon="time" label={label} />;
}
