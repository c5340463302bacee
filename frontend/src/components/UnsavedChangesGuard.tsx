import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import DiscardChangesSheet from './DiscardChangesSheet';

/** Asks before the user leaves a screen whose form has unsaved changes. */
export default function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <DiscardChangesSheet
        onDiscard={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
