import { useTranslation } from 'react-i18next';

import type { VenueEventResponse } from '../../../api/generated';
import ConfirmSheet from '../../../components/ConfirmSheet';
import { useSaveEventMutation } from '../../../queries/venueEvents';

interface PublishSheetProps {
  draft: VenueEventResponse;
  onClose: () => void;
}

/** Puts a draft on sale without changing it. */
export default function PublishSheet({ draft, onClose }: PublishSheetProps) {
  const { t } = useTranslation();
  const saveMutation = useSaveEventMutation(draft.id);

  function publishDraft() {
    const { title, description, imageId, roomId, start, end, capacity } = draft;
    saveMutation.mutate({
      title,
      description,
      imageId,
      roomId,
      start,
      end,
      capacity,
      entryTypes: draft.entryTypes.map(({ id, name, priceHKD, quota }) => ({
        id,
        name,
        priceHKD,
        quota,
      })),
      isPublished: true,
    });
  }

  return (
    <ConfirmSheet
      title={t('venueEvents.publishTitle')}
      message={t('venueEvents.publishMessage')}
      error={saveMutation.error}
      action={{
        label: t('venueEvents.form.status.published'),
        isLoading: saveMutation.isPending,
        onPress: publishDraft,
      }}
      onClose={onClose}
    />
  );
}
