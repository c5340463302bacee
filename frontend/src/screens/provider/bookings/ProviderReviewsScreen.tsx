import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { BusinessResponse } from '../../../api/generated';
import LinkButton from '../../../components/LinkButton';
import PagedList from '../../../components/PagedList';
import ReviewCard from '../../../components/ReviewCard';
import { CardListSkeleton } from '../../../components/Skeleton';
import StateView from '../../../components/StateView';
import { useProviderReviewsQuery } from '../../../queries/providers';
import BusinessScreen from '../BusinessScreen';

export default function ProviderReviewsScreen() {
  const { t } = useTranslation();

  return (
    <BusinessScreen title={t('profile.tabs.reviews')}>
      {(business) => <ReviewList business={business} />}
    </BusinessScreen>
  );
}

function ReviewList({ business }: { business: BusinessResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reviewsQuery = useProviderReviewsQuery(business.id);

  return (
    <PagedList
      query={reviewsQuery}
      renderItem={(review) => (
        <ReviewCard review={review} providerName={business.name}>
          {!review.reply && (
            <LinkButton
              icon="arrow-undo-outline"
              label={t('dashboard.reply')}
              onPress={() => navigation.navigate('ReviewReply', { bookingId: review.bookingId })}
            />
          )}
        </ReviewCard>
      )}
      skeleton={<CardListSkeleton imageSize={40} />}
      empty={
        <StateView
          icon="star-outline"
          title={t('profile.noReviews')}
          message={t('profile.noReviewsMessage')}
        />
      }
    />
  );
}
