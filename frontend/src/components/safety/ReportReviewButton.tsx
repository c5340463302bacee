import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReviewResponse } from '../../api/generated';
import { spacing } from '../../constants/theme';
import { useSessionStore } from '../../store/sessionStore';
import IconButton from '../IconButton';
import ReportSheet from './ReportSheet';

/** The author of a review can report only the provider's reply to it. */
export default function ReportReviewButton({ review }: { review: ReviewResponse }) {
  const { t } = useTranslation();
  const isAuthor = useSessionStore((session) => session.accountId === review.author.id);
  const [isOpen, setIsOpen] = useState(false);
  const title = t(isAuthor ? 'safety.reportReply' : 'safety.reportReview');

  if (isAuthor && !review.reply) {
    return null;
  }
  return (
    <>
      <View style={styles.button}>
        <IconButton
          icon="flag-outline"
          size={17}
          color="contentTertiary"
          label={title}
          onPress={() => setIsOpen(true)}
        />
      </View>
      {isOpen && (
        <ReportSheet
          title={title}
          targetType="review"
          targetId={review.id}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: -spacing.compact },
});
