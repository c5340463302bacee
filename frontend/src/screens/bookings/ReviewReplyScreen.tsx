import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ReviewResponse } from '../../api/generated';
import EditorForm from '../../components/form/EditorForm';
import FormField from '../../components/FormField';
import QueryView from '../../components/QueryView';
import ReviewCard from '../../components/ReviewCard';
import { BlocksSkeleton } from '../../components/Skeleton';
import StateView from '../../components/StateView';
import type { RootScreenProps } from '../../navigation/types';
import { useBookingReviewQuery, useReplyToReviewMutation } from '../../queries/reviews';
import { createRequiredTextSchema, MAX_LONG_TEXT_LENGTH } from '../../utils/validation';
import BookingScreenLayout from './BookingScreenLayout';

const SKELETON_HEIGHTS = [104, 140];

export default function ReviewReplyScreen({ route }: RootScreenProps<'ReviewReply'>) {
  const { t } = useTranslation();
  const reviewQuery = useBookingReviewQuery(route.params.bookingId);

  return (
    <BookingScreenLayout
      bookingId={route.params.bookingId}
      title={t('bookings.reply.title')}
      skeletonHeights={SKELETON_HEIGHTS}
    >
      {({ provider }) => (
        <QueryView
          query={reviewQuery}
          isCompact
          skeleton={<BlocksSkeleton heights={SKELETON_HEIGHTS} />}
        >
          {({ review }) =>
            review ? (
              <ReplyForm review={review} providerName={provider.name} />
            ) : (
              <StateView icon="star-outline" title={t('bookings.review.removed')} />
            )
          }
        </QueryView>
      )}
    </BookingScreenLayout>
  );
}

function ReplyForm({ review, providerName }: { review: ReviewResponse; providerName: string }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(z.object({ text: createRequiredTextSchema(t) })),
    defaultValues: { text: '' },
  });
  const replyMutation = useReplyToReviewMutation(review.id);

  return (
    <EditorForm
      form={form}
      mutation={replyMutation}
      saveLabel={t('bookings.reply.submit')}
      savedMessage={t('bookings.reply.done')}
      onSubmit={replyMutation.mutate}
    >
      <ReviewCard review={review} providerName={providerName} />
      <FormField
        control={form.control}
        name="text"
        label={t('bookings.reply.text')}
        hint={t('bookings.reply.hint')}
        requestError={replyMutation.error}
        maxLength={MAX_LONG_TEXT_LENGTH}
        multiline
      />
    </EditorForm>
  );
}
