import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isOutcomeUnknown } from '../../api/errors';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { showToast } from '../ToastHost';

/**
 * Counts down to expiresAtMs on the phone's clock. Leaving the screen would release the hold, so
 * it is prevented while confirmMutation is pending.
 */
export function useHoldStatus(
  expiresAtMs: number,
  confirmMutation: { isPending: boolean; isSuccess: boolean; error: unknown },
) {
  const { t } = useTranslation();
  const { isPending, isSuccess, error } = confirmMutation;
  const remainingSec = Math.max(0, (expiresAtMs - useCurrentTime(1000)) / 1000);
  const mayBePaid = isPending || isSuccess || isOutcomeUnknown(error);

  usePreventRemove(isPending, () => showToast('info', t('payment.inProgress')));

  // While the payment may have succeeded, only the server can say that the hold has ended.
  return { remainingSec, mayBePaid, hasExpired: remainingSec === 0 && !mayBePaid };
}
