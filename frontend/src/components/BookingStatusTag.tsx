import { useTranslation } from 'react-i18next';

import type { BookingStatus } from '../api/generated';
import type { Tone } from '../constants/theme';
import type { IconName } from './Icon';
import StatusTag from './StatusTag';

export const BOOKING_STATUS_APPEARANCES: Record<BookingStatus, { tone: Tone; icon: IconName }> = {
  requested: { tone: 'warning', icon: 'time' },
  confirmed: { tone: 'success', icon: 'checkmark-circle' },
  declined: { tone: 'error', icon: 'close-circle' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
  completed: { tone: 'neutral', icon: 'checkmark-done' },
  refunded: { tone: 'info', icon: 'arrow-undo' },
};

export default function BookingStatusTag({ status }: { status: BookingStatus }) {
  const { t } = useTranslation();

  return (
    <StatusTag label={t(`bookings.status.${status}`)} {...BOOKING_STATUS_APPEARANCES[status]} />
  );
}
