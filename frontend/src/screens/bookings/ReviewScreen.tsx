import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import FieldError from '../../components/FieldError';
import EditorForm from '../../components/form/EditorForm';
import FormField from '../../components/FormField';
import RemotePhoto from '../../components/RemotePhoto';
import { colors, spacing } from '../../constants/theme';
import type { RootScreenProps } from '../../navigation/types';
import { useCreateReviewMutation } from '../../queries/reviews';
import { joinDetails } from '../../utils/text';
import { MAX_LONG_TEXT_LENGTH } from '../../utils/validation';
import BookingScreenLayout from './BookingScreenLayout';
import ClosedActionView from './ClosedActionView';
import StarPicker from './StarPicker';

export default function ReviewScreen({ route }: RootScreenProps<'Review'>) {
  const { t } = useTranslation();
  const { bookingId } = route.params;
  const form = useForm({ defaultValues: { stars: 0, text: '' } });
  const text = useWatch({ control: form.control, name: 'text' });
  const reviewMutation = useCreateReviewMutation();
  const isSubmitted = reviewMutation.isPending || reviewMutation.isSuccess;

  return (
    <BookingScreenLayout
      bookingId={bookingId}
      title={t('bookings.review.title')}
      skeletonHeights={[240, 140]}
    >
      {(booking) =>
        !booking.allowedActions.includes('review') && !isSubmitted ? (
          <ClosedActionView
            icon="star-outline"
            title={t(booking.reviewedAt ? 'bookings.review.done' : 'bookings.review.closed')}
            message={t(booking.reviewedAt ? 'errors.already_reviewed' : 'bookings.review.window')}
          />
        ) : (
          <EditorForm
            form={form}
            mutation={reviewMutation}
            saveLabel={t('bookings.review.submit')}
            savedMessage={t('bookings.review.done')}
            onSubmit={(values) => reviewMutation.mutate({ bookingId, ...values })}
          >
            <Card padding={0} gap={0}>
              <RemotePhoto photo={booking.photo} isLarge style={StyleSheet.absoluteFill} />
              <Column align="center" gap={spacing.small} style={styles.overlay}>
                <AppText role="heading" variant="headline" align="center">
                  {t('bookings.review.question')}
                </AppText>
                <AppText align="center">
                  {joinDetails(booking.title, booking.provider.name)}
                </AppText>
                <Controller
                  control={form.control}
                  name="stars"
                  rules={{ min: { value: 1, message: t('bookings.review.starsRequired') } }}
                  render={({ field, fieldState }) => (
                    <>
                      <StarPicker stars={field.value} onChange={field.onChange} />
                      <FieldError message={fieldState.error?.message} />
                    </>
                  )}
                />
              </Column>
            </Card>
            <FormField
              control={form.control}
              name="text"
              label={t('bookings.review.text')}
              placeholder={t('bookings.review.placeholder')}
              hint={t('bookings.review.hint', { length: text.length })}
              requestError={reviewMutation.error}
              maxLength={MAX_LONG_TEXT_LENGTH}
              multiline
            />
          </EditorForm>
        )
      }
    </BookingScreenLayout>
  );
}

const styles = StyleSheet.create({
  overlay: {
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.huge,
    backgroundColor: colors.scrim,
  },
});
