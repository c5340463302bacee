import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { BookingResponse } from '../../api/generated';
import ActionButton from '../../components/ActionButton';
import Notice from '../../components/Notice';
import QueryView from '../../components/QueryView';
import ReviewCard from '../../components/ReviewCard';
import { BlocksSkeleton } from '../../components/Skeleton';
import { useBookingReviewQuery } from '../../queries/reviews';

export default function BookingReview({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reviewQuery = useBookingReviewQuery(booking.id);

  return (
    <QueryView
      query={reviewQuery}
      isCompact
      skeleton={<BlocksSkeleton heights={[104]} isPadded={false} />}
    >
      {({ review, canReply }) =>
        review ? (
          <ReviewCard review={review} providerName={booking.provider.name}>
            {canReply && (
              <ActionButton
                variant="tonal"
                isCompact
                icon="arrow-undo-outline"
                label={t('bookings.reply.title')}
                onPress={() => navigation.navigate('ReviewReply', { bookingId: booking.id })}
              />
            )}
          </ReviewCard>
        ) : (
          <Notice tone="neutral" icon="star-outline" message={t('bookings.review.removed')} />
        )
      }
    </QueryView>
  );
}
