import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/errors';
import ActionButton from '../../components/ActionButton';
import AppBar from '../../components/AppBar';
import AppText from '../../components/AppText';
import ErrorNotice from '../../components/ErrorNotice';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Wordmark from '../../components/Wordmark';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatMinutesAndSeconds } from '../../i18n/formatters';
import type { RootScreenProps } from '../../navigation/types';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../../queries/auth';
import { useServices } from '../../services/context';
import AuthHeading from './AuthHeading';
import CodeInput, { CODE_LENGTH } from './CodeInput';

export default function CodeScreen({ route }: RootScreenProps<'Code'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { haptics } = useServices();
  const now = useCurrentTime(1000);
  const verifyMutation = useVerifyCodeMutation();
  const resendMutation = useRequestCodeMutation();
  const [code, setCode] = useState('');
  const [resendTime, setResendTime] = useState(now + route.params.resendAfterSec * 1000);

  function submitCode(typedCode: string) {
    verifyMutation.mutate({ email, code: typedCode }, { onError: handleVerifyError });
  }

  function handleVerifyError(error: unknown) {
    haptics.playError();
    // Full boxes would ignore the next code, whether it is typed or pasted.
    if (isCodeRefused(error)) {
      setCode('');
    }
  }

  function changeCode(typedCode: string) {
    if (typedCode === code) {
      return;
    }
    setCode(typedCode);
    verifyMutation.reset();
    if (typedCode.length === CODE_LENGTH) {
      submitCode(typedCode);
    }
  }

  function resendCode() {
    setCode('');
    verifyMutation.reset();
    resendMutation.mutate(email, {
      onSuccess: ({ resendAfterSec }) => setResendTime(Date.now() + resendAfterSec * 1000),
    });
  }

  return (
    <Screen>
      <AppBar title={<Wordmark />} />
      <ScrollContent>
        <AuthHeading title={t('auth.codeTitle')} message={t('auth.codeMessage', { email })} />
        <CodeInput
          code={code}
          isInvalid={isCodeRefused(verifyMutation.error)}
          onChange={changeCode}
        />
        <ErrorNotice error={verifyMutation.error ?? resendMutation.error} />
        <ActionButton
          label={t('auth.signIn')}
          disabled={code.length < CODE_LENGTH}
          isLoading={verifyMutation.isPending}
          onPress={() => submitCode(code)}
        />
        {now < resendTime ? (
          <AppText color="contentTertiary" align="center" isTabular>
            {t('auth.resendIn', { time: formatMinutesAndSeconds((resendTime - now) / 1000) })}
          </AppText>
        ) : (
          <ActionButton
            variant="text"
            label={t('auth.resend')}
            isLoading={resendMutation.isPending}
            onPress={resendCode}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

function isCodeRefused(error: unknown): boolean {
  return hasErrorCode(error, 'code_incorrect', 'code_expired');
}
