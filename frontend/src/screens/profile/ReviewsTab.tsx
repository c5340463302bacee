import { useTranslation } from 'react-i18next';

import type { ProviderProfile } from '../../api/generated';
import ActionButton from '../../components/ActionButton';
import ErrorNotice from '../../components/ErrorNotice';
import QueryView from '../../components/QueryView';
import ReviewCard from '../../components/ReviewCard';
import { CardListSkeleton } from '../../components/Skeleton';
import StateView from '../../components/StateView';
import { listPageItems } from '../../queries/pagination';
import { useProviderReviewsQuery } from '../../queries/providers';

export default function ReviewsTab({ provider }: { provider: ProviderProfile }) {
  const { t } = useTranslation();
  const reviewsQuery = useProviderReviewsQuery(provider.id);
  const reviews = listPageItems(reviewsQuery.data);

  return (
    <QueryView query={reviewsQuery} isCompact skeleton={<CardListSkeleton imageSize={40} />}>
      {() => (
        <>
          {reviews.length === 0 && (
            <StateView
              isCompact
              icon="star-outline"
              title={t('profile.noReviews')}
              message={t('profile.noReviewsMessage')}
            />
          )}
          {reviews.map((review) => (
            <ReviewCard key={review.id} review={review} providerName={provider.name} />
          ))}
          <ErrorNotice error={reviewsQuery.error} />
          {reviewsQuery.hasNextPage && (
            <ActionButton
              variant="tonal"
              label={t('common.showMore')}
              isLoading={reviewsQuery.isFetchingNextPage}
              onPress={reviewsQuery.fetchNextPage}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
