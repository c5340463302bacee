import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../../../components/ConfirmSheet';
import { useRemoveOfferingMutation } from '../../../queries/business';
import type { OwnOffering } from '../ownOfferings';

interface RemoveOfferingSheetProps {
  offering: OwnOffering;
  onClose: () => void;
}

export default function RemoveOfferingSheet({ offering, onClose }: RemoveOfferingSheetProps) {
  const { t } = useTranslation();
  const removeMutation = useRemoveOfferingMutation();

  return (
    <ConfirmSheet
      title={t('offerings.removeTitle', { name: offering.name })}
      message={t('offerings.removeMessage')}
      error={removeMutation.error}
      action={{
        label: t('offerings.remove'),
        variant: 'destructive',
        isLoading: removeMutation.isPending,
        onPress: () => removeMutation.mutate(offering.id, { onSuccess: onClose }),
      }}
      onClose={onClose}
    />
  );
}
