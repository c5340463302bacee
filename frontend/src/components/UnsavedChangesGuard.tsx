import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmSheet from './ConfirmSheet';

/** Asks before the user leaves a screen whose form has unsaved changes. */
export default function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmSheet
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        closeLabel={t('common.keepEditing')}
        action={{
          label: t('common.discard'),
          variant: 'destructive',
          onPress: () => navigation.dispatch(blockedAction),
        }}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
