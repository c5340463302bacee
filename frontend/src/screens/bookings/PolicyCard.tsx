import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import type { BookingResponse } from '../../api/generated';
import Column from '../../components/Column';
import IconText from '../../components/IconText';
import RefundPolicyCard from '../../components/payment/RefundPolicyCard';
import { spacing } from '../../constants/theme';

export default function PolicyCard({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const { isProviderView, refundTiers, rescheduleRefusal } = booking;

  return (
    <RefundPolicyCard
      title={t(isProviderView ? 'bookings.clientPolicy' : 'bookings.policy')}
      tiers={refundTiers}
      showsCurrentLevel={!isProviderView}
    >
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
    </RefundPolicyCard>
  );
}
