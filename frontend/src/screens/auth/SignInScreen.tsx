import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ApiError } from '../../api/errors';
import ActionButton from '../../components/ActionButton';
import AppBar from '../../components/AppBar';
import Column from '../../components/Column';
import ErrorNotice from '../../components/ErrorNotice';
import FormField from '../../components/FormField';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Wordmark from '../../components/Wordmark';
import type { RootScreenProps } from '../../navigation/types';
import { useRequestCodeMutation } from '../../queries/auth';
import { useServices } from '../../services/context';
import { normalizeWidth } from '../../utils/text';
import AuthHeading from './AuthHeading';

export default function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { SignInFooter } = useServices();
  const requestCodeMutation = useRequestCodeMutation();
  const { control, handleSubmit } = useForm({
    defaultValues: { email: '' },
    resolver: zodResolver(
      z.object({
        email: z
          .string()
          .overwrite(normalizeWidth)
          .toLowerCase()
          .pipe(z.email(t('auth.emailInvalid'))),
      }),
    ),
  });

  const submitEmail = handleSubmit(({ email }) =>
    requestCodeMutation.mutate(email, {
      onSuccess: ({ resendAfterSec }) => navigation.navigate('Code', { email, resendAfterSec }),
    }),
  );
  const { error, variables: requestedEmail } = requestCodeMutation;

  return (
    <Screen>
      <AppBar title={<Wordmark />} />
      <ScrollContent>
        <AuthHeading title={t('auth.emailTitle')} message={t('auth.emailMessage')} />
        <FormField
          control={control}
          name="email"
          label={t('auth.email')}
          placeholder="name@example.com"
          requestError={error}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          enterKeyHint="send"
          onSubmitEditing={() => submitEmail()}
        />
        <ErrorNotice error={error} ignoredFields={['email']} onRetry={submitEmail} />
        <ActionButton
          label={t('auth.sendCode')}
          isLoading={requestCodeMutation.isPending}
          onPress={submitEmail}
        />
        {requestedEmail && error instanceof ApiError && error.code === 'rate_limited' ? (
          <ActionButton
            variant="text"
            label={t('auth.haveCode')}
            onPress={() =>
              navigation.navigate('Code', {
                email: requestedEmail,
                resendAfterSec: Number(error.context.retryAfterSec),
              })
            }
          />
        ) : null}
        <Column grows />
        {SignInFooter && <SignInFooter />}
      </ScrollContent>
    </Screen>
  );
}
