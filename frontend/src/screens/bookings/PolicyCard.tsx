import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import type { BookingResponse, RefundLevel } from '../../api/generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import IconText from '../../components/IconText';
import RefundTimeline from '../../components/RefundTimeline';
import Row from '../../components/Row';
import StatusTag from '../../components/StatusTag';
import { spacing, type Tone } from '../../constants/theme';

const LEVEL_TONES: Record<RefundLevel, Tone> = {
  full: 'success',
  half: 'warning',
  none: 'neutral',
};

export default function PolicyCard({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const { isProviderView, refundTiers, rescheduleRefusal } = booking;
  const level = refundTiers.find((tier) => tier.isCurrent)?.level;

  return (
    <Card>
      <Row wraps justify="space-between">
        <AppText role="heading" variant="bodyStrong">
          {t(isProviderView ? 'bookings.clientPolicy' : 'bookings.policy')}
        </AppText>
        {level && !isProviderView && (
          <StatusTag tone={LEVEL_TONES[level]} label={t(`bookings.currentRefund.${level}`)} />
        )}
      </Row>
      <RefundTimeline tiers={refundTiers} />
      {!isProviderView && (
        <>
          <Divider />
          <Column gap={spacing.tiny}>
            <IconText icon="swap-horizontal">
              {rescheduleRefusal
                ? t(`bookings.reschedule.refusal.${rescheduleRefusal}`)
                : t('bookings.reschedule.remaining', { count: booking.remainingRescheduleCount })}
            </IconText>
            <IconText icon="shield-checkmark-outline">
              {t('bookings.providerGuarantee', { name: booking.provider.name })}
            </IconText>
          </Column>
        </>
      )}
    </Card>
  );
}
