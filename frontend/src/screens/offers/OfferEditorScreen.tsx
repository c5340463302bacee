import { useTranslation } from 'react-i18next';

import AppBar from '../../components/AppBar';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { BlocksSkeleton } from '../../components/Skeleton';
import StateView from '../../components/StateView';
import type { RootScreenProps } from '../../navigation/types';
import { useBusinessQuery } from '../../queries/business';
import OfferForm from './OfferForm';

export default function OfferEditorScreen({ navigation, route }: RootScreenProps<'OfferEditor'>) {
  const { t } = useTranslation();
  const businessQuery = useBusinessQuery();

  return (
    <Screen>
      <AppBar title={t('offers.create')} backIcon="close" />
      <QueryView query={businessQuery} skeleton={<BlocksSkeleton heights={[40, 76, 76, 96, 76]} />}>
        {(business) => {
          const offerings = business ? [...business.services, ...business.rooms] : [];
          const activeOfferings = offerings.filter((offering) => offering.active);

          return business && activeOfferings.length > 0 ? (
            <OfferForm {...route.params} business={business} offerings={activeOfferings} />
          ) : (
            <StateView
              icon="pricetag-outline"
              title={t('offers.emptyTitle')}
              message={t(`offers.emptyMessage.${business?.kind ?? 'musician'}`)}
              action={{
                label: t('offers.emptyAction'),
                onPress: () => navigation.navigate('ProviderDashboard'),
              }}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
