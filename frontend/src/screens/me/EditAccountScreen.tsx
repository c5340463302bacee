import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { AccountResponse } from '../../api/generated';
import AppBar from '../../components/AppBar';
import SaveBar from '../../components/form/SaveBar';
import FormField from '../../components/FormField';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { BlocksSkeleton } from '../../components/Skeleton';
import { showToast } from '../../components/ToastHost';
import UnsavedChangesGuard from '../../components/UnsavedChangesGuard';
import { useAccountQuery, useUpdateAccountMutation } from '../../queries/account';
import {
  createHandleSchema,
  createRequiredTextSchema,
  MAX_NAME_LENGTH,
} from '../../utils/validation';

export default function EditAccountScreen() {
  const { t } = useTranslation();
  const accountQuery = useAccountQuery();

  return (
    <Screen>
      <AppBar title={t('me.editProfile')} />
      <QueryView query={accountQuery} skeleton={<BlocksSkeleton heights={[76, 76, 60]} />}>
        {(account) => <AccountForm account={account} />}
      </QueryView>
    </Screen>
  );
}

function AccountForm({ account }: { account: AccountResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate, error, isPending, isSuccess } = useUpdateAccountMutation();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { displayName: account.displayName, handle: account.handle },
    resolver: zodResolver(
      z.object({ displayName: createRequiredTextSchema(t), handle: createHandleSchema(t) }),
    ),
  });
  const saveAccount = handleSubmit((values) =>
    mutate(values, { onSuccess: () => showToast('success', t('me.profileSaved')) }),
  );

  // An effect, because UnsavedChangesGuard must first render without changes.
  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  return (
    <>
      <ScrollContent>
        <FormField
          control={control}
          name="displayName"
          label={t('auth.displayName')}
          hint={t('me.nameHint')}
          requestError={error}
          autoComplete="name"
          maxLength={MAX_NAME_LENGTH}
        />
        <FormField
          control={control}
          name="handle"
          label={t('auth.handle')}
          hint={t('auth.handleHint')}
          requestError={error}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <ListGroup>
          <ListRow icon="lock-closed-outline" title={account.email} subtitle={t('me.emailNote')} />
        </ListGroup>
      </ScrollContent>
      <SaveBar mutation={{ error, isPending }} onPress={saveAccount} />
      <UnsavedChangesGuard hasChanges={formState.isDirty && !isSuccess} />
    </>
  );
}
