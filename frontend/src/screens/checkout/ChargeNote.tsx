import { Trans } from 'react-i18next';

import type { HoldResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import { formatPrice } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';

/** Says when the client's money is held and when it is charged. */
export default function ChargeNote({ hold }: { hold: HoldResponse }) {
  const { formatDateTime } = useFormatters();

  return (
    <AppText variant="caption" color="contentSecondary" align="center">
      <Trans
        i18nKey={`checkout.charge.${getChargeTiming(hold)}`}
        values={{
          price: formatPrice(hold.priceHKD),
          time: hold.chargeAt && formatDateTime(hold.chargeAt),
        }}
        components={{ strong: <AppText variant="captionStrong" /> }}
      />
    </AppText>
  );
}

function getChargeTiming(hold: HoldResponse): 'renewed' | 'later' | 'now' | 'onAcceptance' {
  if (hold.chargeAt) {
    return hold.needsRenewal ? 'renewed' : 'later';
  }
  return hold.instantBooking ? 'now' : 'onAcceptance';
}
