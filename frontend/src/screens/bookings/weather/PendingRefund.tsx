import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import type { BookingResponse } from '../../../api/generated';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../i18n/useFormatters';
import { useWithdrawRefundRequestMutation } from '../../../queries/weather';
import AmountRow from '../AmountRow';
import PendingRequestActions from '../PendingRequestActions';

export default function PendingRefund({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const withdrawMutation = useWithdrawRefundRequestMutation(booking.id);
  const { priceHKD, requestExpiresAt } = booking;

  return (
    <>
      <Divider />
      <Column gap={spacing.tiny}>
        <AmountRow label={t('weather.refundRequest.pending')} amountHkd={priceHKD} isTotal />
        {requestExpiresAt && (
          <AppText variant="caption" color="contentSecondary">
            {t('weather.refundRequest.replyDeadline', { time: formatDateTime(requestExpiresAt) })}
          </AppText>
        )}
      </Column>
      <PendingRequestActions
        booking={booking}
        withdrawAction="withdraw_refund_request"
        withdrawMutation={withdrawMutation}
      />
    </>
  );
}
