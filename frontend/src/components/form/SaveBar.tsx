import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import ActionBar from '../ActionBar';
import ActionButton from '../ActionButton';
import SaveNotice, { type SaveNoticeProps } from './SaveNotice';

interface SaveBarProps extends Omit<SaveNoticeProps, 'error'> {
  label?: string;
  mutation: { isPending: boolean; error: unknown };
  disabled?: boolean;
  onPress: () => void;
}

/** A form's submit button under its SaveNotice. It is disabled offline and by a disabledReason. */
export default function SaveBar({
  label,
  mutation,
  disabled,
  onPress,
  ...noticeProps
}: SaveBarProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <ActionBar>
      <SaveNotice error={mutation.error} {...noticeProps} />
      <ActionButton
        label={label ?? t('form.saveChanges')}
        isLoading={mutation.isPending}
        disabled={disabled || !isOnline || Boolean(noticeProps.disabledReason)}
        onPress={onPress}
      />
    </ActionBar>
  );
}
