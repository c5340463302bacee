import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import ConfirmSheet from '../../components/ConfirmSheet';
import ListRow from '../../components/ListRow';
import { useSignOutMutation } from '../../queries/auth';
import { hasUnsentContent } from '../../store/outboxStore';
import { useOutbox } from '../chat/useOutbox';

/** Asks first if signing out would delete unsent messages or drafts. */
export default function SignOutRow() {
  const { t } = useTranslation();
  const { mutate: signOut, isPending } = useSignOutMutation();
  const needsConfirmation = useOutbox(hasUnsentContent);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon="log-out-outline"
        title={t('auth.signOut')}
        trailing={isPending ? <ActivityIndicator size={20} /> : null}
        disabled={isPending}
        onPress={() => (needsConfirmation ? setIsConfirming(true) : signOut())}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('me.signOutTitle')}
          message={t('me.signOutMessage')}
          action={{
            variant: 'destructive',
            label: t('me.signOutAction'),
            isLoading: isPending,
            onPress: signOut,
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
