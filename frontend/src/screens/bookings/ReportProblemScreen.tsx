import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ProblemReason } from '../../api/generated';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import FieldError from '../../components/FieldError';
import EditorForm from '../../components/form/EditorForm';
import FormField from '../../components/FormField';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import { spacing } from '../../constants/theme';
import type { RootScreenProps } from '../../navigation/types';
import { useReportProblemMutation } from '../../queries/bookings';
import { createRequiredTextSchema, MAX_LONG_TEXT_LENGTH } from '../../utils/validation';
import BookingScreenLayout from './BookingScreenLayout';
import ClosedActionView from './ClosedActionView';

export default function ReportProblemScreen({ route }: RootScreenProps<'ReportProblem'>) {
  const { t } = useTranslation();
  const schema = z.object({
    reason: z.enum(ProblemReason, t('bookings.problem.reasonRequired')),
    text: createRequiredTextSchema(t),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { text: '' } });
  const reportMutation = useReportProblemMutation(route.params.bookingId);
  const isSubmitted = reportMutation.isPending || reportMutation.isSuccess;

  return (
    <BookingScreenLayout
      bookingId={route.params.bookingId}
      title={t('bookings.problem.title')}
      skeletonHeights={[72, 264, 120]}
    >
      {({ allowedActions, problem, provider }) =>
        !allowedActions.includes('report_problem') && !isSubmitted ? (
          <ClosedActionView
            icon="flag-outline"
            title={t(problem ? 'bookings.problem.done' : 'bookings.problem.closed')}
            message={t(problem ? 'bookings.problem.open.client' : 'bookings.problem.window')}
          />
        ) : (
          <EditorForm
            form={form}
            mutation={reportMutation}
            saveLabel={t('bookings.problem.submit')}
            savedMessage={t('bookings.problem.done')}
            onSubmit={(values) => reportMutation.mutate(values)}
          >
            <Column gap={spacing.tiny}>
              <AppText role="heading" variant="title">
                {t('bookings.problem.question')}
              </AppText>
              <AppText color="contentSecondary">
                {t('bookings.problem.explanation', { name: provider.name })}
              </AppText>
            </Column>
            <Controller
              control={form.control}
              name="reason"
              render={({ field, fieldState }) => (
                <Column role="radiogroup" gap={spacing.small}>
                  <ListGroup>
                    {Object.values(ProblemReason).map((reason) => (
                      <ListRow
                        key={reason}
                        title={t(`bookings.problem.reason.${reason}`)}
                        isSelected={reason === field.value}
                        onPress={() => field.onChange(reason)}
                      />
                    ))}
                  </ListGroup>
                  <FieldError message={fieldState.error?.message} />
                </Column>
              )}
            />
            <FormField
              control={form.control}
              name="text"
              label={t('bookings.problem.text')}
              hint={t('bookings.problem.hint')}
              requestError={reportMutation.error}
              maxLength={MAX_LONG_TEXT_LENGTH}
              multiline
            />
          </EditorForm>
        )
      }
    </BookingScreenLayout>
  );
}
