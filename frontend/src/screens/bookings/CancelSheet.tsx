import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { hasErrorCode } from '../../api/errors';
import type { BookingResponse, RefundQuote, SeriesRefundQuote } from '../../api/generated';
import BottomSheet from '../../components/BottomSheet';
import ButtonPair from '../../components/ButtonPair';
import Column from '../../components/Column';
import ErrorNotice from '../../components/ErrorNotice';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import { BlocksSkeleton } from '../../components/Skeleton';
import { showToast } from '../../components/ToastHost';
import { useCancelBookingMutation, useRefundQuoteQuery } from '../../queries/bookings';
import { useCancelSeriesMutation, useSeriesRefundQuoteQuery } from '../../queries/series';
import CancellationQuote from './CancellationQuote';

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
      <ErrorNotice error={cancelMutation.error} />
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
        {(quote) => <CancellationQuote booking={booking} quote={quote} />}
      </QueryView>
    </BottomSheet>
  );
}
