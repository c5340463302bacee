import { useTranslation } from 'react-i18next';

import type { RescheduleQuote } from '../../api/generated';
import Column from '../../components/Column';
import IconText from '../../components/IconText';
import { spacing } from '../../constants/theme';
import { formatPrice } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import AmountRow from './AmountRow';

interface RescheduleSummaryProps {
  quote: RescheduleQuote;
  providerName: string;
}

/** The new time and price, and what happens to the difference. */
export default function RescheduleSummary({ quote, providerName }: RescheduleSummaryProps) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();

  return (
    <Column gap={spacing.tiny} aria-live="polite">
      <AmountRow label={formatPeriod(quote)} amountHkd={quote.priceHKD} isTotal />
      <IconText
        icon="card-outline"
        color={quote.differenceHKD > 0 ? 'statusWarning' : 'contentSecondary'}
      >
        {t(`bookings.reschedule.effect.${getEffect(quote)}`, {
          difference: formatPrice(Math.abs(quote.differenceHKD)),
        })}
      </IconText>
      {quote.authorizationHKD > 0 && quote.needsRenewal && (
        <IconText icon="refresh">{t('bookings.renewalNote')}</IconText>
      )}
      {quote.needsApproval && (
        <IconText icon="time-outline">
          {t('bookings.reschedule.approvalNote', { name: providerName })}
        </IconText>
      )}
    </Column>
  );
}

function getEffect({ differenceHKD, authorizationHKD, isCharged }: RescheduleQuote) {
  if (differenceHKD > 0) {
    return isCharged ? 'chargeMore' : 'holdMore';
  }
  if (differenceHKD < 0) {
    return isCharged ? 'refund' : 'chargeLess';
  }
  return authorizationHKD > 0 ? 'holdAgain' : 'none';
}
