import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ReviewResponse } from '../api/generated';
import { colors, spacing } from '../constants/theme';
import { useFormatters } from '../i18n/useFormatters';
import AppText from './AppText';
import Card from './Card';
import Column from './Column';
import RingAvatar from './RingAvatar';
import Row from './Row';
import ReportReviewButton from './safety/ReportReviewButton';
import StarRating from './StarRating';

interface ReviewCardProps {
  review: ReviewResponse;
  providerName: string;
  /** Actions, shown below the review. */
  children?: ReactNode;
}

export default function ReviewCard({ review, providerName, children }: ReviewCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <Card gap={spacing.small}>
      <Row gap={spacing.compact}>
        <RingAvatar name={review.author.displayName} size={40} />
        <Column grows>
          <AppText variant="bodyStrong">{review.author.displayName}</AppText>
          <Row wraps style={{ rowGap: 0 }}>
            <StarRating stars={review.stars} />
            <AppText variant="label" color="contentTertiary">
              {formatDate(review.createdAt, 'monthAndYear')}
            </AppText>
          </Row>
        </Column>
        <ReportReviewButton review={review} />
      </Row>
      {review.text ? <AppText>{review.text}</AppText> : null}
      {review.reply ? (
        <Column gap={2} style={styles.reply}>
          <AppText variant="captionStrong">
            {t('profile.replyFrom', { name: providerName })}
          </AppText>
          <AppText variant="caption" color="contentSecondary">
            {review.reply}
          </AppText>
        </Column>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  reply: { paddingLeft: spacing.compact, borderLeftWidth: 2, borderLeftColor: colors.accent },
});
