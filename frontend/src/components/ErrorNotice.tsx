import { useTranslation } from 'react-i18next';

import { getErrorField } from '../api/errors';
import { useFormatters } from '../i18n/useFormatters';
import Notice from './Notice';

interface ErrorNoticeProps {
  error: unknown;
  onRetry?: () => void;
  /** Fields whose errors a FormField already shows. */
  ignoredFields?: string[];
}

/** Shows a failed request in the user's language, and nothing while error is null. */
export default function ErrorNotice({ error, onRetry, ignoredFields = [] }: ErrorNoticeProps) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();

  if (!error || ignoredFields.includes(getErrorField(error) ?? '')) {
    return null;
  }
  return (
    <Notice
      tone="error"
      icon="alert-circle"
      message={formatError(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
