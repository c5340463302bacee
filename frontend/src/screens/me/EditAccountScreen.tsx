import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { AccountResponse } from '../../api/generated';
import AppBar from '../../components/AppBar';
import EditorForm from '../../components/form/EditorForm';
import FormField from '../../components/FormField';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { BlocksSkeleton } from '../../components/Skeleton';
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
  const saveMutation = useUpdateAccountMutation();
  const form = useForm({
    defaultValues: { displayName: account.displayName, handle: account.handle },
    resolver: zodResolver(
      z.object({ displayName: createRequiredTextSchema(t), handle: createHandleSchema(t) }),
    ),
  });
  const fieldProps = { control: form.control, requestError: saveMutation.error };

  return (
    <EditorForm
      form={form}
      mutation={saveMutation}
      savedMessage={t('me.profileSaved')}
      onSubmit={saveMutation.mutate}
    >
      <FormField
        {...fieldProps}
        name="displayName"
        label={t('auth.displayName')}
        hint={t('me.nameHint')}
        autoComplete="name"
        maxLength={MAX_NAME_LENGTH}
      />
      <FormField
        {...fieldProps}
        name="handle"
        label={t('auth.handle')}
        hint={t('auth.handleHint')}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="ascii-capable"
      />
      <ListGroup>
        <ListRow icon="lock-closed-outline" title={account.email} subtitle={t('me.emailNote')} />
      </ListGroup>
    </EditorForm>
  );
}
