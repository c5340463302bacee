import { useTranslation } from 'react-i18next';

import type { ActionButtonProps } from '../../../components/ActionButton';
import { showToast } from '../../../components/ToastHost';
import { useLibrary } from '../../../store/libraryStore';

/** Returns the button that deletes the tracks and closes its sheet. */
export function useDeleteAction(trackIds: string[], onClose: () => void): ActionButtonProps {
  const { t } = useTranslation();
  const deleteTrack = useLibrary((library) => library.deleteTrack);

  return {
    variant: 'destructive',
    label: t('common.delete'),
    onPress() {
      onClose();
      Promise.all(trackIds.map(deleteTrack)).catch(() =>
        showToast('error', t('library.deleteFailed')),
      );
    },
  };
}
