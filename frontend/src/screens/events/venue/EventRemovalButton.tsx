import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { VenueEventResponse } from '../../../api/generated';
import ConfirmSheet from '../../../components/ConfirmSheet';
import LinkButton from '../../../components/LinkButton';
import { showToast } from '../../../components/ToastHost';
import { formatPrice } from '../../../i18n/formatters';
import { useCancelEventMutation, useDeleteDraftMutation } from '../../../queries/venueEvents';

/** Deletes a draft or cancels a published event, then leaves the event's screen. */
export default function EventRemovalButton({ event }: { event: VenueEventResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutations = { delete: useDeleteDraftMutation(), cancel: useCancelEventMutation() };
  const operation = event.status === 'draft' ? 'delete' : 'cancel';
  const mutation = mutations[operation];

  function closeSheet() {
    setIsConfirming(false);
  }

  function leaveScreen() {
    showToast('success', t(`venueEvents.${operation}.done`));
    closeSheet();
    navigation.goBack();
  }

  return (
    <>
      <LinkButton
        color="statusError"
        label={t(`venueEvents.${operation}.action`)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t(`venueEvents.${operation}.title`)}
          message={
            event.grossHKD > 0
              ? t('venueEvents.cancel.refundMessage', { price: formatPrice(event.grossHKD) })
              : t(`venueEvents.${operation}.message`)
          }
          closeLabel={t('venueEvents.keep')}
          error={mutation.error}
          action={{
            variant: 'destructive',
            label: t(`venueEvents.${operation}.action`),
            isLoading: mutation.isPending,
            onPress: () => mutation.mutate(event.id, { onSuccess: leaveScreen }),
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
