import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '../../../navigation/types';
import { useBusinessQuery } from '../../../queries/business';
import BusinessScreen from '../BusinessScreen';
import RoomForm from './RoomForm';
import ServiceForm from './ServiceForm';

export default function OfferingEditorScreen({
  navigation,
  route,
}: RootScreenProps<'OfferingEditor'>) {
  const { t } = useTranslation();
  const kind = useBusinessQuery().data?.kind;
  const [offeringId] = useState(() => route.params?.offeringId ?? randomUUID());
  const isNew = !route.params;
  const OfferingForm = kind === 'venue' ? RoomForm : ServiceForm;

  function leaveEditor() {
    if (isNew) {
      // It cannot be booked until it has hours.
      navigation.popTo('ProviderCalendar', { offeringId });
    } else {
      navigation.goBack();
    }
  }

  return (
    <BusinessScreen title={kind && t(`offerings.${kind}.${isNew ? 'add' : 'edit'}`)}>
      {(business) => (
        <OfferingForm business={business} offeringId={offeringId} onSaved={leaveEditor} />
      )}
    </BusinessScreen>
  );
}
