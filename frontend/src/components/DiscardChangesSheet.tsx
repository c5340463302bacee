import { useTranslation } from 'react-i18next';

import ConfirmSheet from './ConfirmSheet';

interface DiscardChangesSheetProps {
  onDiscard: () => void;
  onClose: () => void;
}

export default function DiscardChangesSheet({ onDiscard, onClose }: DiscardChangesSheetProps) {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      closeLabel={t('common.keepEditing')}
      action={{ label: t('common.discard'), variant: 'destructive', onPress: onDiscard }}
      onClose={onClose}
    />
  );
}
