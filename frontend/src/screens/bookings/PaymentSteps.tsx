import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BookingResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { colors, spacing } from '../../constants/theme';
import { formatPrice } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/text';

interface Step {
  label: string;
  at: string | null;
  isDone: boolean;
}

export default function PaymentSteps({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const { formatPaymentMethod } = useFormatters();
  const steps: Step[] = booking.paymentSteps.map(({ kind, amountHKD, at, isDone }) => ({
    at,
    isDone,
    label: joinDetails(
      t(`bookings.${isDone ? 'step' : 'plannedStep'}.${kind}`),
      amountHKD !== booking.totalHKD && formatPrice(amountHKD),
    ),
  }));
  if (booking.completeAt && !booking.isProviderView) {
    steps.push({ label: t('bookings.plannedStep.review'), at: booking.completeAt, isDone: false });
  }

  return (
    <Card>
      <Row>
        <AppText role="heading" variant="bodyStrong" grows>
          {t(booking.isProviderView ? 'bookings.clientPayment' : 'bookings.payment')}
          {!booking.isProviderView && (
            <AppText variant="caption" color="contentSecondary">
              {` · ${formatPaymentMethod(booking.cardBrand, booking.cardLast4)}`}
            </AppText>
          )}
        </AppText>
        <AppText variant="price" color={booking.isProviderView ? 'contentPrimary' : 'accent'}>
          {formatPrice(booking.totalHKD)}
        </AppText>
      </Row>
      <Column>
        {steps.map((step, index) => (
          <StepRow key={index} step={step} isLast={index === steps.length - 1} />
        ))}
      </Column>
    </Card>
  );
}

function StepRow({ step, isLast }: { step: Step; isLast: boolean }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  return (
    <Row accessible align="stretch">
      <Column align="center">
        <Icon
          name={step.isDone ? 'checkmark-circle' : 'ellipse-outline'}
          size={20}
          color={step.isDone ? 'statusSuccess' : 'outlineControl'}
        />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Row wraps gap={0} justify="space-between" style={[styles.text, !isLast && styles.spaced]}>
        <AppText color={step.isDone ? 'contentPrimary' : 'contentSecondary'}>{step.label}</AppText>
        <AppText variant="caption" color="contentSecondary" isTabular>
          {step.at ? formatDateTime(step.at) : t('bookings.stepPending')}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  connector: { flex: 1, width: 2, backgroundColor: colors.outlineSubtle },
  text: { flex: 1, columnGap: spacing.small },
  spaced: { paddingBottom: spacing.compact },
});
