import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/errors';
import ActionButton from '../../components/ActionButton';
import BottomSheet from '../../components/BottomSheet';
import StateView from '../../components/StateView';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../navigation/types';
import SlotTakenSheet from './SlotTakenSheet';

export function isSlotLost(error: unknown): boolean {
  return hasErrorCode(error, 'slot_taken', 'slot_not_offered', 'offer_closed', 'offer_expired');
}

/** Says why Checkout's time cannot be booked. Only a listed slot has alternative times. */
export default function SlotLostSheet({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const navigation = useNavigation();
  const { params } = useRoute<RootScreenProps<'Checkout'>['route']>();

  if ('offering' in params) {
    return <SlotTakenSheet {...params} error={error} />;
  }
  return (
    <BottomSheet onClose={navigation.goBack}>
      <StateView
        isCompact
        icon="pricetag-outline"
        tone="warning"
        title={formatError(error)}
        message={t('offers.lostMessage')}
      />
      <ActionButton label={t('offers.backToChat')} onPress={navigation.goBack} />
    </BottomSheet>
  );
}
