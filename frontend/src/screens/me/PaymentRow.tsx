import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { PaymentHistoryItem, PaymentHistoryStatus } from '../../api/generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import type { IconName } from '../../components/Icon';
import Row from '../../components/Row';
import StatusTag from '../../components/StatusTag';
import TintedIcon from '../../components/TintedIcon';
import { spacing, type Tone } from '../../constants/theme';
import { formatPrice } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/text';

const STATUS_STYLES: Record<PaymentHistoryStatus, { tone: Tone; icon: IconName }> = {
  authorized: { tone: 'warning', icon: 'time' },
  paid: { tone: 'success', icon: 'checkmark-circle' },
  refunded: { tone: 'info', icon: 'arrow-undo' },
  released: { tone: 'neutral', icon: 'close-circle' },
};

export default function PaymentRow({ payment }: { payment: PaymentHistoryItem }) {
  const { t } = useTranslation();
  const { formatDate, formatPaymentMethod } = useFormatters();
  const navigation = useNavigation();
  const { bookingId, status } = payment;

  return (
    <Card
      padding={spacing.compact}
      onPress={() =>
        bookingId
          ? navigation.navigate('BookingDetail', { bookingId })
          : navigation.navigate('Tickets')
      }
    >
      <Row gap={spacing.compact}>
        <TintedIcon icon={bookingId ? 'calendar' : 'ticket'} tone="neutral" />
        <Column grows gap={spacing.tiny}>
          <Row align="flex-start" stacksOnLargeText>
            <AppText variant="bodyStrong" numberOfLines={2} grows>
              {payment.title}
            </AppText>
            <AppText
              variant="button"
              color={status === 'released' ? 'contentTertiary' : 'contentPrimary'}
            >
              {formatPrice(payment.amountHKD)}
            </AppText>
          </Row>
          <Row justify="space-between" gap={spacing.tiny} wraps>
            <AppText variant="caption" color="contentSecondary">
              {joinDetails(
                formatDate(payment.createdAt, 'monthDay'),
                formatPaymentMethod(payment.cardBrand, payment.cardLast4),
              )}
            </AppText>
            <StatusTag {...STATUS_STYLES[status]} label={t(`me.history.status.${status}`)} />
          </Row>
          {status === 'paid' && payment.refundedHKD > 0 && (
            <AppText variant="caption" color="statusInfo">
              {t('me.history.partialRefund', { amount: formatPrice(payment.refundedHKD) })}
            </AppText>
          )}
        </Column>
      </Row>
    </Card>
  );
}
