import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import ActionBar from '../../components/ActionBar';
import ActionButton from '../../components/ActionButton';
import AppBar from '../../components/AppBar';
import Checkbox from '../../components/Checkbox';
import Column from '../../components/Column';
import ErrorNotice from '../../components/ErrorNotice';
import FieldError from '../../components/FieldError';
import FormField from '../../components/FormField';
import IconButton from '../../components/IconButton';
import LinkButton from '../../components/LinkButton';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Wordmark from '../../components/Wordmark';
import type { RootScreenProps } from '../../navigation/types';
import { useCreateAccountMutation } from '../../queries/account';
import { useSignOutMutation } from '../../queries/auth';
import { useLocale } from '../../store/localeStore';
import {
  createHandleSchema,
  createRequiredTextSchema,
  MAX_NAME_LENGTH,
} from '../../utils/validation';
import AuthHeading from './AuthHeading';

export default function ProfileSetupScreen({ navigation }: RootScreenProps<'ProfileSetup'>) {
  const { t } = useTranslation();
  const locale = useLocale();
  const createMutation = useCreateAccountMutation();
  const signOutMutation = useSignOutMutation();
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { displayName: '', handle: '', acceptsTerms: false },
    resolver: zodResolver(
      z.object({
        displayName: createRequiredTextSchema(t),
        handle: createHandleSchema(t),
        acceptsTerms: z.boolean().pipe(z.literal(true, t('auth.termsRequired'))),
      }),
    ),
  });
  const submitProfile = handleSubmit((profile) => createMutation.mutate({ ...profile, locale }));

  return (
    <Screen>
      <AppBar
        title={<Wordmark />}
        leading={
          <IconButton icon="close" label={t('auth.signOut')} onPress={signOutMutation.mutate} />
        }
      />
      <ScrollContent>
        <AuthHeading title={t('auth.profileTitle')} message={t('auth.profileMessage')} />
        <FormField
          control={control}
          name="displayName"
          label={t('auth.displayName')}
          requestError={createMutation.error}
          autoComplete="name"
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('handle')}
        />
        <FormField
          control={control}
          name="handle"
          label={t('auth.handle')}
          hint={t('auth.handleHint')}
          requestError={createMutation.error}
          placeholder="@"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Controller
          control={control}
          name="acceptsTerms"
          render={({ field, fieldState }) => (
            <Column>
              <Checkbox
                label={t('auth.acceptTerms')}
                isChecked={field.value}
                onChange={field.onChange}
              />
              <FieldError message={fieldState.error?.message} />
            </Column>
          )}
        />
        <LinkButton
          icon="document-text-outline"
          color="contentPrimary"
          label={t('auth.readTerms')}
          onPress={() => navigation.navigate('Terms')}
        />
      </ScrollContent>
      <ActionBar>
        <ErrorNotice
          error={createMutation.error}
          ignoredFields={['displayName', 'handle']}
          onRetry={submitProfile}
        />
        <ActionButton
          label={t('auth.createAccount')}
          isLoading={createMutation.isPending}
          onPress={submitProfile}
        />
      </ActionBar>
    </Screen>
  );
}
