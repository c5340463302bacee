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
  /** Disables the button, and says why. */
  disabledReason?: string;
  onPress: () => void;
}

/** A form's submit button, with the reason why saving failed or is unavailable. */
export default function SaveBar({
  label,
  mutation,
  fieldLabels,
  hasFieldErrors,
  disabled,
  disabledReason,
  onPress,
}: SaveBarProps) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const isOnline = useIsOnline();
  const warning = isOnline ? disabledReason : t('form.offlineReason');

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
      {warning !== undefined && (
        <Notice
          tone="warning"
          icon={isOnline ? 'time-outline' : 'cloud-offline-outline'}
          message={warning}
        />
      )}
      {!warning && (hasFieldErrors || Boolean(mutation.error)) && (
        <Notice tone="error" icon="alert-circle" message={getErrorMessage()} />
      )}
      <ActionButton
        label={label ?? t('form.saveChanges')}
        isLoading={mutation.isPending}
        disabled={disabled || Boolean(warning)}
        onPress={onPress}
      />
    </ActionBar>
  );
}
