import { useTranslation } from 'react-i18next';

import { getErrorField } from '../../api/errors';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFormatters } from '../../i18n/useFormatters';
import ActionBar from '../ActionBar';
import ActionButton from '../ActionButton';
import Notice from '../Notice';

interface SaveBarProps {
  label?: string;
  mutation: { isPending: boolean; error: unknown };
  /** Labels by request field. The bar names a refused field, which may be scrolled out of view. */
  fieldLabels?: Record<string, string>;
  hasFieldErrors?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A form's submit button, with the reason why saving failed or is unavailable. */
export default function SaveBar({
  label,
  mutation,
  fieldLabels,
  hasFieldErrors,
  disabled,
  onPress,
}: SaveBarProps) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const isOnline = useIsOnline();

  function getErrorMessage(): string {
    if (hasFieldErrors) {
      return t('form.checkFields');
    }
    const message = formatError(mutation.error);
    const field = fieldLabels?.[getErrorField(mutation.error) ?? ''];
    return field ? t('form.fieldRefused', { field, message }) : message;
  }

  return (
    <ActionBar>
      {!isOnline && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('form.offlineReason')} />
      )}
      {isOnline && (hasFieldErrors || Boolean(mutation.error)) && (
        <Notice tone="error" icon="alert-circle" message={getErrorMessage()} />
      )}
      <ActionButton
        label={label ?? t('form.saveChanges')}
        isLoading={mutation.isPending}
        disabled={disabled || !isOnline}
        onPress={onPress}
      />
    </ActionBar>
  );
}
