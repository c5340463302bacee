import { useTranslation } from 'react-i18next';

import ScrollContent from '../../components/ScrollContent';
import StateView from '../../components/StateView';
import type { RootScreenProps } from '../../navigation/types';
import BusinessScreen from '../provider/BusinessScreen';
import { listOfferings } from '../provider/ownOfferings';
import OfferForm from './OfferForm';

export default function OfferEditorScreen({ navigation, route }: RootScreenProps<'OfferEditor'>) {
  const { t } = useTranslation();

  return (
    <BusinessScreen title={t('offers.create')}>
      {(business) => {
        const activeOfferings = listOfferings(business).filter((offering) => offering.active);

        return activeOfferings.length > 0 ? (
          <OfferForm {...route.params} business={business} offerings={activeOfferings} />
        ) : (
          <ScrollContent>
            <StateView
              icon="pricetag-outline"
              title={t('offers.emptyTitle')}
              message={t(`offers.emptyMessage.${business.kind}`)}
              action={{
                label: t(`offers.emptyAction.${business.kind}`),
                onPress: () => navigation.navigate('ProviderOfferings'),
              }}
            />
          </ScrollContent>
        );
      }}
    </BusinessScreen>
  );
}
