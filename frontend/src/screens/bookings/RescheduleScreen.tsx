import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import type { BookingResponse } from '../../api/generated';
import IconText from '../../components/IconText';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import PaymentBar from '../../components/payment/PaymentBar';
import PaymentMethodPicker from '../../components/payment/PaymentMethodPicker';
import RefundPolicyCard from '../../components/payment/RefundPolicyCard';
import QueryView from '../../components/QueryView';
import ScrollContent from '../../components/ScrollContent';
import { BlocksSkeleton } from '../../components/Skeleton';
import SlotPicker from '../../components/slots/SlotPicker';
import { useSlotPicker } from '../../components/slots/useSlotPicker';
import { formatPrice } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../navigation/types';
import { addLocalDays, getLocalDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import BookingScreenLayout from './BookingScreenLayout';
import ClosedActionView from './ClosedActionView';
import RescheduleSummary from './RescheduleSummary';
import { useReschedule } from './useReschedule';

export default function RescheduleScreen({ route }: RootScreenProps<'Reschedule'>) {
  const { t } = useTranslation();

  return (
    <BookingScreenLayout
      bookingId={route.params.bookingId}
      title={t('bookings.reschedule.title')}
      skeletonHeights={[64, 68, 148]}
    >
      {(booking) => <RescheduleForm booking={booking} />}
    </BookingScreenLayout>
  );
}

function RescheduleForm({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const picker = useSlotPicker({
    providerId: booking.provider.id,
    offering: { serviceId: booking.serviceId, roomId: booking.roomId },
    movedBookingId: booking.id,
    // The other slots of an affected day are likely to be affected too.
    initialDate: addLocalDays(getLocalDate(booking.start), booking.weather ? 1 : 0),
  });
  const scrollViewRef = useRef<ScrollView>(null);
  const reschedule = useReschedule(booking, picker.slot?.start);
  const { quoteQuery, paymentChoice } = reschedule;
  const quote = quoteQuery.data;

  if (booking.rescheduleRefusal && !reschedule.isSubmitted) {
    return (
      <ClosedActionView
        icon="calendar-outline"
        tone="warning"
        title={t('bookings.reschedule.unavailable')}
        message={t(`bookings.reschedule.refusal.${booking.rescheduleRefusal}`)}
      />
    );
  }
  return (
    <>
      <ScrollContent ref={scrollViewRef}>
        {booking.weather && (
          <Notice tone="warning" icon="thunderstorm" message={t('weather.rescheduleNotice')} />
        )}
        <ListGroup>
          <ListRow
            icon="calendar-outline"
            title={formatPeriod(booking)}
            subtitle={joinDetails(t('bookings.reschedule.current'), formatPrice(booking.priceHKD))}
          />
        </ListGroup>
        <SlotPicker picker={picker} />
        {picker.slot && (
          <QueryView
            query={quoteQuery}
            isCompact
            skeleton={<BlocksSkeleton heights={[156]} isPadded={false} />}
          >
            {({ refundTiers }) => (
              <>
                {reschedule.needsPaymentMethod && (
                  <PaymentMethodPicker choice={paymentChoice} scrollViewRef={scrollViewRef} />
                )}
                <RefundPolicyCard title={t('bookings.reschedule.newPolicy')} tiers={refundTiers} />
              </>
            )}
          </QueryView>
        )}
      </ScrollContent>
      <PaymentBar
        error={reschedule.error}
        onRetry={reschedule.resendRequest}
        action={{
          label: t(`bookings.reschedule.${quote?.needsApproval ? 'request' : 'confirm'}`),
          disabled: !quote || quoteQuery.isFetching,
          isLoading: reschedule.isSubmitted || paymentChoice.isBusy,
          onPress: () => quote && reschedule.confirmQuote(quote),
        }}
      >
        {quote && <RescheduleSummary quote={quote} providerName={booking.provider.name} />}
        {!picker.slot && !booking.weather && (
          <IconText icon="swap-horizontal">
            {t('bookings.reschedule.remaining', { count: booking.remainingRescheduleCount })}
          </IconText>
        )}
      </PaymentBar>
    </>
  );
}
