import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ProviderKind } from '../../../api/generated';
import StateView from '../../../components/StateView';

export default function NoOfferingsView({ kind }: { kind: ProviderKind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <StateView
      icon="pricetags-outline"
      title={t(`offerings.${kind}.empty`)}
      message={t(`offerings.${kind}.emptyMessage`)}
      action={{
        label: t(`offerings.${kind}.add`),
        onPress: () => navigation.navigate('OfferingEditor'),
      }}
    />
  );
}
