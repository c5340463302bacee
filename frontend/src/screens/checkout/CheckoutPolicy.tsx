import { useTranslation } from 'react-i18next';

import type { HoldResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import RefundPolicyCard from '../../components/payment/RefundPolicyCard';

interface CheckoutPolicyProps {
  hold: HoldResponse;
  isSeries: boolean;
}

export default function CheckoutPolicy({ hold, isSeries }: CheckoutPolicyProps) {
  const { t } = useTranslation();

  return (
    <RefundPolicyCard
      title={t('checkout.ifYouCancel')}
      tiers={hold.refundTiers}
      // Cancelling a request is free, whatever the tier.
      showsCurrentLevel={hold.instantBooking}
    >
      {isSeries && (
        <AppText variant="caption" color="contentSecondary">
          {t('series.policy')}
        </AppText>
      )}
      <AppText variant="caption" color="contentSecondary">
        {t(hold.offerId ? 'offers.policy' : 'checkout.policy', { name: hold.provider.name })}
      </AppText>
    </RefundPolicyCard>
  );
}
