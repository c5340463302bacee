import { useTranslation } from 'react-i18next';

import type { BookingResponse, SeriesRefundQuote } from '../../api/generated';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import { spacing } from '../../constants/theme';
import { formatPrice } from '../../i18n/formatters';

interface SeriesRefundProps {
  booking: BookingResponse;
  quote: SeriesRefundQuote;
}

/** Gives the charge and not the refund, because most of the sessions have not been paid for. */
export default function SeriesRefund({ booking, quote }: SeriesRefundProps) {
  const { t } = useTranslation();
  const clientEffect = quote.retainedHKD > 0 ? 'retained' : 'free';

  return (
    <Column align="center" gap={spacing.tiny}>
      <AppText variant="captionStrong" color="contentSecondary">
        {t('series.cancel.count')}
      </AppText>
      <AppText variant="display">{t('series.sessions', { count: quote.bookingCount })}</AppText>
      <AppText color="contentSecondary" align="center">
        {t(`series.cancel.${booking.isProviderView ? 'byProvider' : clientEffect}`, {
          name: booking.client.displayName,
          retained: formatPrice(quote.retainedHKD),
        })}
      </AppText>
    </Column>
  );
}
