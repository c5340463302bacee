import { useTranslation } from 'react-i18next';

import type { PayoutResponse, PayoutState } from '../../../api/generated';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import type { IconName } from '../../../components/Icon';
import Row from '../../../components/Row';
import StatusTag from '../../../components/StatusTag';
import { spacing, type Tone } from '../../../constants/theme';
import { formatPrice } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { joinDetails } from '../../../utils/text';

const STATE_APPEARANCES: Record<PayoutState, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'time' },
  paid: { tone: 'success', icon: 'checkmark-circle' },
  failed: { tone: 'error', icon: 'alert-circle' },
};

export default function PayoutRow({ payout }: { payout: PayoutResponse }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <Column gap={spacing.tiny}>
      <Row stacksOnLargeText>
        <AppText variant="caption" color="contentSecondary" grows>
          {joinDetails(t('earnings.payout'), formatDate(payout.payoutDate, 'monthDay'))}
        </AppText>
        <Row>
          <StatusTag
            label={t(`earnings.state.${payout.state}`)}
            {...STATE_APPEARANCES[payout.state]}
          />
          <AppText variant="bodyStrong">{formatPrice(payout.amountHKD)}</AppText>
        </Row>
      </Row>
      {payout.failureReason ? <AppText variant="caption">{payout.failureReason}</AppText> : null}
      {payout.state === 'failed' && (
        <AppText variant="caption" color="contentSecondary">
          {t('earnings.failedMessage', { last4: payout.accountLast4 })}
        </AppText>
      )}
    </Column>
  );
}
