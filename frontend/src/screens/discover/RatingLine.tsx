import { useTranslation } from 'react-i18next';

import type { ProviderCard } from '../../api/generated';
import AppText from '../../components/AppText';
import IconText from '../../components/IconText';
import { joinDetails } from '../../utils/text';

interface RatingLineProps {
  provider: ProviderCard;
  details?: string | null;
}

export default function RatingLine({ provider, details }: RatingLineProps) {
  const { t } = useTranslation();
  const hasReviews = provider.ratingCount > 0;

  return (
    <IconText icon="star" iconColor="ratingStar">
      <AppText variant="captionStrong">
        {hasReviews ? provider.ratingAvg.toFixed(1) : t('profile.noRating')}
      </AppText>
      {hasReviews && ` (${provider.ratingCount})`}
      {` · ${joinDetails(t(`codes.district.${provider.district}`), details)}`}
    </IconText>
  );
}
