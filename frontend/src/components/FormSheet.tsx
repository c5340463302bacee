import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import BottomSheet, { type BottomSheetProps } from './BottomSheet';
import ButtonPair from './ButtonPair';
import Notice from './Notice';

interface FormSheetProps extends BottomSheetProps {
  hasChanges: boolean;
}

/** A BottomSheet that asks in its footer before the user dismisses unsaved input. */
export default function FormSheet({ hasChanges, onClose, footer, ...sheetProps }: FormSheetProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function requestConfirmation() {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  const confirmation = (
    <>
      <Notice tone="warning" icon="alert-circle" message={t('common.discardTitle')} isAnnounced />
      <ButtonPair
        secondary={{ label: t('common.keepEditing'), onPress: () => setIsConfirming(false) }}
        primary={{ label: t('common.discard'), variant: 'destructive', onPress: onClose }}
      />
    </>
  );

  return (
    <BottomSheet
      {...sheetProps}
      footer={isConfirming ? confirmation : footer}
      onClose={hasChanges ? requestConfirmation : onClose}
    />
  );
}
