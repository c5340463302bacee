import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Attendee } from '../../../api/generated';
import ActionButton from '../../../components/ActionButton';
import BottomSheet from '../../../components/BottomSheet';
import ButtonPair from '../../../components/ButtonPair';
import ErrorNotice from '../../../components/ErrorNotice';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import TicketStatusTag from '../../../components/TicketStatusTag';
import { showToast } from '../../../components/ToastHost';
import { formatPrice } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { useRefundOrderMutation } from '../../../queries/venueEvents';
import { joinDetails } from '../../../utils/text';
import { useEventFormatters } from '../useEventFormatters';

interface OrderSheetProps {
  eventId: string;
  attendee: Attendee;
  onClose: () => void;
}

/** An attendee's ticket and the order that it came from, which the venue can refund. */
export default function OrderSheet({ eventId, attendee, onClose }: OrderSheetProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { formatTicketPrice } = useEventFormatters();
  const refundMutation = useRefundOrderMutation(eventId);
  const [isConfirming, setIsConfirming] = useState(false);
  const { order, usedAt } = attendee;
  const isRefunded = order.status === 'refunded';
  const textKey = order.totalHKD > 0 ? 'venueEvents.refund' : 'venueEvents.revoke';
  const values = { name: order.buyer.displayName, price: formatPrice(order.totalHKD) };

  function refundOrder() {
    refundMutation.mutate(order.id, {
      onSuccess() {
        showToast('success', t(`${textKey}.done`));
        onClose();
      },
    });
  }

  const footer = isConfirming ? (
    <ButtonPair
      secondary={{ label: t('venueEvents.keep'), onPress: onClose }}
      primary={{
        variant: 'destructive',
        label: t(`${textKey}.confirm`, values),
        isLoading: refundMutation.isPending,
        onPress: refundOrder,
      }}
    />
  ) : (
    <ActionButton
      variant="tonal"
      icon="arrow-undo-outline"
      label={t(`${textKey}.action`)}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <BottomSheet
      title={attendee.holder.displayName}
      footer={!isRefunded && footer}
      onClose={onClose}
    >
      <View>
        <ListRow
          icon="ticket-outline"
          title={attendee.entryTypeName}
          subtitle={
            usedAt
              ? t('tickets.stateMessage.used', { time: formatDateTime(usedAt) })
              : `@${attendee.holder.handle}`
          }
          accessory={<TicketStatusTag state={attendee.status} />}
        />
        <ListRow
          icon="receipt-outline"
          title={t('venueEvents.orderedBy', values)}
          subtitle={joinDetails(
            t('tickets.count', { count: order.ticketCount }),
            isRefunded && t(`${textKey}.done`),
          )}
          value={formatTicketPrice(order.totalHKD)}
        />
      </View>
      {isConfirming && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          message={t(`${textKey}.warning`, values)}
        />
      )}
      <ErrorNotice error={refundMutation.error} />
    </BottomSheet>
  );
}
