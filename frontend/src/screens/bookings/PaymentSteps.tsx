import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BookingResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { colors, spacing } from '../../constants/theme';
import { formatPrice, formatTime } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';

interface Step {
  label: string;
  time: string;
  amount?: string;
  isDone: boolean;
}

export default function PaymentSteps({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const { formatDate, formatPaymentMethod } = useFormatters();
  const hasMixedAmounts = booking.paymentSteps.some((step) => step.amountHKD !== booking.totalHKD);
  const undatedCaption = t(
    booking.status === 'requested' ? 'bookings.stepIfAccepted' : 'bookings.stepPending',
  );

  /** Omits the weekday, so that a step fits on one line. */
  function formatStepTime(timestamp: string): string {
    return `${formatDate(timestamp, 'monthDay')} ${formatTime(timestamp)}`;
  }

  const steps: Step[] = booking.paymentSteps.map(({ kind, amountHKD, at, isDone }) => ({
    label:
      kind === 'authorize' && booking.authState === 'scheduled'
        ? t('series.firstAuthorization')
        : t(`bookings.${isDone ? 'step' : 'plannedStep'}.${kind}`),
    time: at ? formatStepTime(at) : undatedCaption,
    amount: hasMixedAmounts ? formatPrice(amountHKD) : undefined,
    isDone,
  }));
  if (booking.completeAt && !booking.isProviderView) {
    steps.push({
      label: t('bookings.plannedStep.review'),
      time: formatStepTime(booking.completeAt),
      isDone: false,
    });
  }

  return (
    <Card>
      <Row gap={spacing.tiny} stacksOnLargeText>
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
        {steps.length === 0 && (
          <AppText color="contentSecondary">{t('series.notAuthorized')}</AppText>
        )}
        {steps.map((step, index) => (
          <StepRow key={index} step={step} isLast={index === steps.length - 1} />
        ))}
      </Column>
    </Card>
  );
}

function StepRow({ step, isLast }: { step: Step; isLast: boolean }) {
  const time = (
    <AppText variant="caption" color="contentSecondary" isTabular>
      {step.time}
    </AppText>
  );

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
      <Column grows style={!isLast && styles.spaced}>
        <Row wraps justify="space-between" style={{ rowGap: 0 }}>
          <AppText color={step.isDone ? 'contentPrimary' : 'contentSecondary'}>
            {step.label}
          </AppText>
          {step.amount ? <AppText>{step.amount}</AppText> : time}
        </Row>
        {step.amount !== undefined && time}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  connector: { flex: 1, width: 2, backgroundColor: colors.outlineSubtle },
  spaced: { paddingBottom: spacing.compact },
});
