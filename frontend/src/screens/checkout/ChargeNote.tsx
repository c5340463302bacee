import { Trans } from 'react-i18next';

import type { HoldResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import { formatPrice } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';

type ChargePlan = Pick<HoldResponse, 'priceHKD' | 'chargeAt' | 'needsRenewal' | 'instantBooking'>;

/** Says when the client's money is held and when it is charged. */
export default function ChargeNote({ plan }: { plan: ChargePlan }) {
  const { formatDateTime } = useFormatters();

  return (
    <AppText variant="caption" color="contentSecondary" align="center">
      <Trans
        i18nKey={`checkout.charge.${getChargeTiming(plan)}`}
        values={{
          price: formatPrice(plan.priceHKD),
          time: plan.chargeAt && formatDateTime(plan.chargeAt),
        }}
        components={{ strong: <AppText variant="captionStrong" /> }}
      />
    </AppText>
  );
}

function getChargeTiming(plan: ChargePlan): 'renewed' | 'later' | 'now' | 'onAcceptance' {
  if (plan.chargeAt) {
    return plan.needsRenewal ? 'renewed' : 'later';
  }
  return plan.instantBooking ? 'now' : 'onAcceptance';
}
