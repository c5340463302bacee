import { useTranslation } from 'react-i18next';

import type { ActionButtonProps } from './ActionButton';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import ButtonPair from './ButtonPair';
import ErrorNotice from './ErrorNotice';

interface ConfirmSheetProps {
  title: string;
  message: string;
  action: ActionButtonProps;
  closeLabel?: string;
  error?: unknown;
  onClose: () => void;
}

export default function ConfirmSheet({
  title,
  message,
  action,
  closeLabel,
  error,
  onClose,
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <ButtonPair
          secondary={{ label: closeLabel ?? t('common.cancel'), onPress: onClose }}
          primary={action}
        />
      }
    >
      <AppText color="contentSecondary">{message}</AppText>
      <ErrorNotice error={error} />
    </BottomSheet>
  );
}
