import { useTranslation } from 'react-i18next';

import { isOutcomeUnknown } from '../../api/errors';
import ErrorNotice from '../ErrorNotice';
import Notice from '../Notice';

interface PaymentErrorNoticeProps {
  error: unknown;
  onRetry: () => void;
}

/** A failed payment, saying whether money may have moved. */
export default function PaymentErrorNotice({ error, onRetry }: PaymentErrorNoticeProps) {
  const { t } = useTranslation();

  return isOutcomeUnknown(error) ? (
    <Notice
      tone="warning"
      icon="time-outline"
      message={t('errors.payment_pending')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  ) : (
    <ErrorNotice error={error} />
  );
}
