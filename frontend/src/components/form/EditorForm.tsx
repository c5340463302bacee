import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { type FieldValues, FormProvider, useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import ScrollContent from '../ScrollContent';
import { showToast } from '../ToastHost';
import UnsavedChangesGuard from '../UnsavedChangesGuard';
import SaveBar from './SaveBar';
import type { PhotoField } from './usePhotoField';

interface EditorFormProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  mutation: { isPending: boolean; isSuccess: boolean; error: unknown };
  onSubmit: (values: Output) => void;
  /** Leaves the screen once mutation has succeeded. The default goes back. */
  onSaved?: () => void;
  saveLabel?: string;
  savedMessage?: string;
  fieldLabels?: Record<string, string>;
  photoField?: PhotoField;
  /** False if the screen intercepts going back by itself. */
  confirmsDiscard?: boolean;
  children: ReactNode;
}

/** The body of an editor screen: scrolling fields, a SaveBar, and a question before discarding. */
export default function EditorForm<Values extends FieldValues, Output>({
  form,
  mutation,
  onSubmit,
  onSaved,
  saveLabel,
  savedMessage,
  fieldLabels,
  photoField,
  confirmsDiscard = true,
  children,
}: EditorFormProps<Values, Output>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, errors } = useFormState({ control: form.control });
  const hasChanges = isDirty || Boolean(photoField?.hasChanges);
  const leaveScreen = useEffectEvent(() => {
    showToast('success', savedMessage ?? t('form.saved'));
    (onSaved ?? navigation.goBack)();
  });

  // An effect runs after the render that turns the guard off; a mutation callback would not.
  useEffect(() => {
    if (mutation.isSuccess) {
      leaveScreen();
    }
  }, [mutation.isSuccess]);

  return (
    <FormProvider {...form}>
      <ScrollContent contentContainerStyle={styles.fields}>{children}</ScrollContent>
      <SaveBar
        label={saveLabel}
        mutation={mutation}
        fieldLabels={fieldLabels}
        invalidFields={Object.keys(errors)}
        disabledReason={photoField?.isUploading ? t('form.uploadingHint') : undefined}
        onPress={form.handleSubmit((values) => onSubmit(values))}
      />
      <UnsavedChangesGuard hasChanges={confirmsDiscard && hasChanges && !mutation.isSuccess} />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.large, paddingTop: spacing.tiny },
});
