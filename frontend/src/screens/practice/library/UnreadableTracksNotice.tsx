import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../../../components/ConfirmSheet';
import Notice from '../../../components/Notice';
import { useLibrary } from '../../../store/libraryStore';
import { useDeleteAction } from './useDeleteAction';

export default function UnreadableTracksNotice() {
  const { t } = useTranslation();
  const trackIds = useLibrary((library) => library.unreadableTrackIds);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);
  const deleteAction = useDeleteAction(trackIds, closeSheet);

  if (trackIds.length === 0) {
    return null;
  }
  return (
    <>
      <Notice
        tone="warning"
        icon="alert-circle"
        message={t('library.unreadable', { count: trackIds.length })}
        action={{ label: t('common.delete'), onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('library.deleteUnreadableTitle')}
          message={t('library.deleteUnreadableMessage')}
          action={deleteAction}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
