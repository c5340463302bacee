import { useTranslation } from 'react-i18next';

import type { BookingResponse, RefundQuote, SeriesRefundQuote } from '../../api/generated';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Notice from '../../components/Notice';
import RefundTimeline from '../../components/RefundTimeline';
import { spacing } from '../../constants/theme';
import { formatPrice } from '../../i18n/formatters';

interface QuoteProps<Quote> {
  booking: BookingResponse;
  quote: Quote;
}

/** What cancelling one booking, or the rest of its series, does with the client's money. */
export default function CancellationQuote({
  booking,
  quote,
}: QuoteProps<RefundQuote | SeriesRefundQuote>) {
  return 'bookingCount' in quote ? (
    <SeriesQuote booking={booking} quote={quote} />
  ) : (
    <BookingQuote booking={booking} quote={quote} />
  );
}

function BookingQuote({ booking, quote }: QuoteProps<RefundQuote>) {
  const { t } = useTranslation();

  // A session that was never authorised has nothing to refund.
  if (booking.authState === 'scheduled' && quote.retainedHKD === 0) {
    return (
      <Headline
        label={t('series.cancel.charge')}
        value={formatPrice(0)}
        explanation={t('series.notAuthorized')}
      />
    );
  }
  return (
    <Column gap={spacing.large}>
      <Headline
        label={t(`bookings.cancel.refund.${booking.isProviderView ? 'provider' : 'client'}`)}
        value={formatPrice(quote.refundHKD)}
        explanation={t(`bookings.cancel.effect.${getEffect(booking, quote)}`, {
          name: booking.client.displayName,
          retained: formatPrice(quote.retainedHKD),
        })}
      />
      {booking.weather && (
        <Notice tone="warning" icon="thunderstorm" message={t('weather.cancelNotice')} />
      )}
      {quote.refundTiers.length > 0 && <RefundTimeline tiers={quote.refundTiers} />}
    </Column>
  );
}

/** Gives the charge and not the refund, because most of the sessions have not been paid for. */
function SeriesQuote({ booking, quote }: QuoteProps<SeriesRefundQuote>) {
  const { t } = useTranslation();
  const clientEffect = quote.retainedHKD > 0 ? 'retained' : 'free';

  return (
    <Headline
      label={t('series.cancel.count')}
      value={t('series.sessions', { count: quote.bookingCount })}
      explanation={t(`series.cancel.${booking.isProviderView ? 'byProvider' : clientEffect}`, {
        name: booking.client.displayName,
        retained: formatPrice(quote.retainedHKD),
      })}
    />
  );
}

interface HeadlineProps {
  label: string;
  value: string;
  explanation: string;
}

function Headline({ label, value, explanation }: HeadlineProps) {
  return (
    <Column accessible align="center" gap={spacing.tiny}>
      <AppText variant="captionStrong" color="contentSecondary">
        {label}
      </AppText>
      <AppText variant="display" align="center">
        {value}
      </AppText>
      <AppText color="contentSecondary" align="center">
        {explanation}
      </AppText>
    </Column>
  );
}

function getEffect(booking: BookingResponse, quote: RefundQuote) {
  if (booking.isProviderView) {
    return 'byProvider';
  }
  if (quote.retainedHKD > 0) {
    return quote.refundHKD > 0 ? 'partial' : 'none';
  }
  return quote.isCharged ? 'refunded' : 'released';
}
