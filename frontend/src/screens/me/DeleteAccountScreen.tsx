import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionBar from '../../components/ActionBar';
import ActionButton from '../../components/ActionButton';
import AppBar from '../../components/AppBar';
import ErrorNotice from '../../components/ErrorNotice';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import { BlocksSkeleton } from '../../components/Skeleton';
import TextField from '../../components/TextField';
import TintedIcon from '../../components/TintedIcon';
import { showToast } from '../../components/ToastHost';
import {
  useAccountQuery,
  useDeleteAccountMutation,
  useDeletionBlockersQuery,
} from '../../queries/account';
import { createHandleSchema } from '../../utils/validation';
import DeletionBlockerRow from './DeletionBlockerRow';

const CONSEQUENCES = [
  { name: 'erased', icon: 'trash', tone: 'error' },
  { name: 'kept', icon: 'receipt', tone: 'neutral' },
  { name: 'tracks', icon: 'musical-notes', tone: 'success' },
] as const;

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const blockersQuery = useDeletionBlockersQuery({ enabled: useIsFocused() });
  const handle = useAccountQuery().data?.handle;

  return (
    <Screen>
      <AppBar title={t('me.deletion.title')} />
      <QueryView query={blockersQuery} skeleton={<BlocksSkeleton heights={[24, 240]} />}>
        {(blockers) => (
          <>
            <ScrollContent onRefresh={blockersQuery.refetch}>
              {blockers.length > 0 && (
                <>
                  <SectionHeader title={t('me.deletion.blockedTitle')} />
                  <ListGroup>
                    {blockers.map((blocker) => (
                      <DeletionBlockerRow key={blocker.kind} blocker={blocker} />
                    ))}
                  </ListGroup>
                </>
              )}
              <SectionHeader title={t('me.deletion.heading')} />
              <ListGroup>
                {CONSEQUENCES.map(({ name, icon, tone }) => (
                  <ListRow
                    key={name}
                    leading={<TintedIcon icon={icon} tone={tone} />}
                    title={t(`me.deletion.${name}Title`)}
                    subtitle={t(`me.deletion.${name}Detail`)}
                  />
                ))}
              </ListGroup>
            </ScrollContent>
            {blockers.length === 0 && handle ? <ConfirmationBar handle={handle} /> : null}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ConfirmationBar({ handle }: { handle: string }) {
  const { t } = useTranslation();
  const deleteMutation = useDeleteAccountMutation(() =>
    showToast('success', t('me.deletion.done')),
  );
  const [typedHandle, setTypedHandle] = useState('');

  return (
    <ActionBar>
      <TextField
        label={t('me.deletion.confirmLabel', { handle })}
        value={typedHandle}
        onChangeText={setTypedHandle}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ErrorNotice error={deleteMutation.error} />
      <ActionButton
        variant="destructive"
        icon="trash-outline"
        label={t('me.deletion.submit')}
        disabled={createHandleSchema(t).safeParse(typedHandle).data !== handle}
        isLoading={deleteMutation.isPending}
        onPress={deleteMutation.mutate}
      />
    </ActionBar>
  );
}
