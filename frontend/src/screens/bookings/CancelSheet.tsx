import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { hasErrorCode } from '../../api/errors';
import type { BookingResponse, RefundQuote, SeriesRefundQuote } from '../../api/generated';
import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import ButtonPair from '../../components/ButtonPair';
import Column from '../../components/Column';
import ErrorNotice from '../../components/ErrorNotice';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import RefundTimeline from '../../components/RefundTimeline';
import { BlocksSkeleton } from '../../components/Skeleton';
import { showToast } from '../../components/ToastHost';
import { spacing } from '../../constants/theme';
import { formatPrice } from '../../i18n/formatters';
import { useCancelBookingMutation, useRefundQuoteQuery } from '../../queries/bookings';
import { useCancelSeriesMutation, useSeriesRefundQuoteQuery } from '../../queries/series';
import SeriesRefund from './SeriesRefund';
import Notice from '../../components/Notice';

interface CancelSheetProps {
  booking: BookingResponse;
  onClose: () => void;
}

export default function CancelSheet({ booking, onClose }: CancelSheetProps) {
  const { t } = useTranslation();
  const [includesFollowing, setIncludesFollowing] = useState(false);
  const bookingQuoteQuery = useRefundQuoteQuery(booking.id);
  const seriesQuoteQuery = useSeriesRefundQuoteQuery(booking.id, { enabled: includesFollowing });
  const cancelBookingMutation = useCancelBookingMutation(booking.id);
  const cancelSeriesMutation = useCancelSeriesMutation(booking.id);
  const quoteQuery = includesFollowing ? seriesQuoteQuery : bookingQuoteQuery;
  const cancelMutation = includesFollowing ? cancelSeriesMutation : cancelBookingMutation;
  const hasFollowing = booking.occurrences.some(
    ({ start, status }) =>
      status === booking.status && Date.parse(start) > Date.parse(booking.start),
  );

  function cancelBooking(refundHKD: number) {
    cancelMutation.mutate(
      { refundHKD },
      {
        onSuccess() {
          onClose();
          showToast('success', t('bookings.cancel.done'));
        },
        onError: (error) => hasErrorCode(error, 'refund_changed') && quoteQuery.refetch(),
      },
    );
  }

  return (
    <BottomSheet
      title={t('bookings.cancel.title')}
      onClose={onClose}
      footer={
        <ButtonPair
          secondary={{ label: t('bookings.cancel.keep'), onPress: onClose }}
          primary={{
            label: t('bookings.cancel.confirm'),
            variant: 'destructive',
            disabled: !quoteQuery.data || quoteQuery.isFetching,
            isLoading: cancelMutation.isPending,
            onPress: () => quoteQuery.data && cancelBooking(quoteQuery.data.refundHKD),
          }}
        />
      }
    >
      {hasFollowing && (
        <Column role="radiogroup">
          <ListRow
            title={t('series.cancel.one')}
            isSelected={!includesFollowing}
            disabled={cancelMutation.isPending}
            onPress={() => setIncludesFollowing(false)}
          />
          <ListRow
            title={t('series.cancel.following')}
            isSelected={includesFollowing}
            disabled={cancelMutation.isPending}
            onPress={() => setIncludesFollowing(true)}
          />
          <Divider />
        </Column>
      )}
      <QueryView<RefundQuote | SeriesRefundQuote>
        query={quoteQuery}
        isCompact
        skeleton={<BlocksSkeleton heights={[108, 92]} isPadded={false} />}
      >
        {(quote) =>
          'bookingCount' in quote ? (
            <SeriesRefund booking={booking} quote={quote} />
          ) : (
            <BookingRefund booking={booking} quote={quote} />
          )
        }
      </QueryView>
      <ErrorNotice error={cancelMutation.error} />
    </BottomSheet>
  );
}

function BookingRefund({ booking, quote }: { booking: BookingResponse; quote: RefundQuote }) {
  const { t } = useTranslation();
  // A session that was never authorised has nothing to refund.
  const movesNoMoney = booking.authState === 'scheduled' && quote.retainedHKD === 0;
  const viewer = booking.isProviderView ? 'provider' : 'client';

  return (
    <Column gap={spacing.large}>
      <Column align="center" gap={spacing.tiny}>
        <AppText variant="captionStrong" color="contentSecondary">
          {t(movesNoMoney ? 'series.cancel.charge' : `bookings.cancel.refund.${viewer}`)}
        </AppText>
        <AppText variant="display">{formatPrice(movesNoMoney ? 0 : quote.refundHKD)}</AppText>
        <AppText color="contentSecondary" align="center">
          {t(
            movesNoMoney
              ? 'series.cancel.notAuthorized'
              : `bookings.cancel.effect.${getEffect(booking, quote)}`,
            {
              name: booking.client.displayName,
              retained: formatPrice(quote.retainedHKD),
            },
          )}
        </AppText>
      </Column>
      {booking.weather && (
        <Notice tone="warning" icon="thunderstorm" message={t('weather.cancelNotice')} />
      )}
      {quote.refundTiers.length > 0 && <RefundTimeline tiers={quote.refundTiers} />}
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
