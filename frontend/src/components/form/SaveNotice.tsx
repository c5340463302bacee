import { useTranslation } from 'react-i18next';

import { getErrorField } from '../../api/errors';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/text';
import Notice from '../Notice';

export interface SaveNoticeProps {
  /** The last request's error. */
  error: unknown;
  /** Labels by field name. The notice names invalid fields, which may be scrolled out of view. */
  fieldLabels?: Record<string, string>;
  invalidFields?: string[];
  disabledReason?: string;
}

/** Says why saving failed or is unavailable. */
export default function SaveNotice({
  error,
  fieldLabels = {},
  invalidFields = [],
  disabledReason,
}: SaveNoticeProps) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <Notice tone="warning" icon="cloud-offline-outline" message={t('form.offlineReason')} />;
  }
  if (disabledReason) {
    return <Notice tone="warning" icon="time-outline" message={disabledReason} />;
  }
  if (invalidFields.length > 0) {
    const labels = invalidFields.map((field) => fieldLabels[field]);
    const message = labels.every(Boolean)
      ? t('form.checkNamedFields', { fields: joinDetails(...labels) })
      : t('form.checkFields');
    return <Notice tone="error" icon="alert-circle" message={message} />;
  }
  if (error) {
    const field = fieldLabels[getErrorField(error) ?? ''];
    const cause = formatError(error);
    const message = field ? t('form.fieldRefused', { field, message: cause }) : cause;
    return <Notice tone="error" icon="alert-circle" message={message} />;
  }
  return null;
}
