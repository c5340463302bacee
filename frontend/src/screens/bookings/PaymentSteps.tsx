import { useTranslation } from 'react-i18next';

import type { BookingResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { formatPrice } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';

export default function PaymentSteps({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const { formatDateTime, formatPaymentMethod } = useFormatters();

  return (
    <Card>
      <Row>
        <AppText variant="bodyStrong" grows>
          {t('bookings.payment')}
          <AppText
            variant="caption"
            color="contentSecondary"
          >{` · ${formatPaymentMethod(booking.cardBrand, booking.cardLast4)}`}</AppText>
        </AppText>
        <AppText variant="price" color="accent">
          {formatPrice(booking.priceHKD)}
        </AppText>
      </Row>
      {booking.paymentSteps.map((step) => (
        <Row key={step.kind}>
          <Icon
            name={step.isDone ? 'checkmark-circle' : 'ellipse-outline'}
            size={20}
            color={step.isDone ? 'statusSuccess' : 'outlineControl'}
          />
          <AppText color={step.isDone ? 'contentPrimary' : 'contentSecondary'} grows>
            {t(`bookings.step.${step.kind}`)}
          </AppText>
          <AppText variant="caption" color="contentSecondary">
            {step.at && formatDateTime(step.at)}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}
