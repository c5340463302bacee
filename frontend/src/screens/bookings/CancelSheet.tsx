import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/errors';
import type { BookingResponse, RefundQuote } from '../../api/generated';
import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import ButtonPair from '../../components/ButtonPair';
import Column from '../../components/Column';
import ErrorNotice from '../../components/ErrorNotice';
import QueryView from '../../components/QueryView';
import RefundTimeline from '../../components/RefundTimeline';
import { BlocksSkeleton } from '../../components/Skeleton';
import { showToast } from '../../components/ToastHost';
import { spacing } from '../../constants/theme';
import { formatPrice } from '../../i18n/formatters';
import { useCancelBookingMutation, useRefundQuoteQuery } from '../../queries/bookings';

interface CancelSheetProps {
  booking: BookingResponse;
  onClose: () => void;
}

export default function CancelSheet({ booking, onClose }: CancelSheetProps) {
  const { t } = useTranslation();
  const quoteQuery = useRefundQuoteQuery(booking.id);
  const cancelMutation = useCancelBookingMutation(booking.id);

  function cancelBooking({ refundHKD }: RefundQuote) {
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
            onPress: () => quoteQuery.data && cancelBooking(quoteQuery.data),
          }}
        />
      }
    >
      <QueryView
        query={quoteQuery}
        isCompact
        skeleton={<BlocksSkeleton heights={[108, 92]} isPadded={false} />}
      >
        {(quote) => (
          <Column gap={spacing.large}>
            <Column align="center" gap={spacing.tiny}>
              <AppText variant="captionStrong" color="contentSecondary">
                {t(`bookings.cancel.refund.${booking.isProviderView ? 'provider' : 'client'}`)}
              </AppText>
              <AppText variant="display">{formatPrice(quote.refundHKD)}</AppText>
              <AppText color="contentSecondary" align="center">
                {t(`bookings.cancel.effect.${getEffect(booking, quote)}`, {
                  name: booking.client.displayName,
                  retained: formatPrice(quote.retainedHKD),
                })}
              </AppText>
            </Column>
            {quote.refundTiers.length > 0 && <RefundTimeline tiers={quote.refundTiers} />}
          </Column>
        )}
      </QueryView>
      <ErrorNotice error={cancelMutation.error} />
    </BottomSheet>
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
