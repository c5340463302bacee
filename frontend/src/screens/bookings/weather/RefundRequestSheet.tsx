import { useTranslation } from 'react-i18next';

import type { BookingResponse } from '../../../api/generated';
import ConfirmSheet from '../../../components/ConfirmSheet';
import { showToast } from '../../../components/ToastHost';
import { formatPrice } from '../../../i18n/formatters';
import { useRequestRefundMutation } from '../../../queries/weather';

interface RefundRequestSheetProps {
  booking: BookingResponse;
  onClose: () => void;
}

export default function RefundRequestSheet({ booking, onClose }: RefundRequestSheetProps) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useRequestRefundMutation(booking.id);

  function sendRequest() {
    mutate(undefined, {
      onSuccess() {
        onClose();
        showToast('success', t('weather.refundRequest.sent'));
      },
    });
  }

  return (
    <ConfirmSheet
      title={t('weather.refundRequest.title')}
      message={t('weather.refundRequest.message', {
        name: booking.provider.name,
        price: formatPrice(booking.priceHKD),
      })}
      closeLabel={t('common.back')}
      action={{
        label: t('weather.refundRequest.confirm'),
        isLoading: isPending,
        onPress: sendRequest,
      }}
      error={error}
      onClose={onClose}
    />
  );
}
