import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionBar from '../../components/ActionBar';
import ActionButton from '../../components/ActionButton';
import AppBar from '../../components/AppBar';
import ErrorNotice from '../../components/ErrorNotice';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import { BlocksSkeleton } from '../../components/Skeleton';
import TextField from '../../components/TextField';
import TintedIcon from '../../components/TintedIcon';
import { showToast } from '../../components/ToastHost';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDeleteAccountMutation, useDeletionPreviewQuery } from '../../queries/account';
import { useSessionStore } from '../../store/sessionStore';
import { createHandleSchema } from '../../utils/validation';
import DeletionBlockers from './DeletionBlockers';

const CONSEQUENCES = [
  { name: 'erased', icon: 'trash', tone: 'error' },
  { name: 'kept', icon: 'receipt', tone: 'neutral' },
  { name: 'safety', icon: 'shield-checkmark', tone: 'neutral' },
  { name: 'tracks', icon: 'musical-notes', tone: 'success' },
] as const;

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const previewQuery = useDeletionPreviewQuery({ enabled: useIsFocused() });
  const isSuspended = useSessionStore((session) => session.status === 'suspended');

  return (
    <Screen>
      <AppBar title={t('me.deletion.title')} />
      <QueryView query={previewQuery} skeleton={<BlocksSkeleton heights={[24, 240]} />}>
        {({ blockers, handle }) => (
          <>
            <ScrollContent onRefresh={previewQuery.refetch}>
              {blockers.length > 0 && <DeletionBlockers blockers={blockers} />}
              <SectionHeader title={t('me.deletion.heading')} />
              {isSuspended && (
                <Notice tone="warning" icon="ticket" message={t('me.deletion.ticketsLapse')} />
              )}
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
            {blockers.length === 0 && <ConfirmationBar handle={handle} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ConfirmationBar({ handle }: { handle: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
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
        keyboardType="ascii-capable"
      />
      <ErrorNotice error={deleteMutation.error} />
      <ActionButton
        variant="destructive"
        icon="trash-outline"
        label={t('me.deletion.submit')}
        disabled={!isOnline || createHandleSchema(t).safeParse(typedHandle).data !== handle}
        isLoading={deleteMutation.isPending}
        onPress={deleteMutation.mutate}
      />
    </ActionBar>
  );
}
