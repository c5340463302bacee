import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BusinessResponse } from '../../api/generated';
import AppBar from '../../components/AppBar';
import { QueryPlaceholder } from '../../components/QueryView';
import Screen from '../../components/Screen';
import { BlocksSkeleton } from '../../components/Skeleton';
import StateView from '../../components/StateView';
import { useBusinessQuery } from '../../queries/business';

interface BusinessScreenProps {
  title: string | undefined;
  trailing?: ReactNode;
  children: (business: BusinessResponse) => ReactNode;
}

/** The frame of a screen whose content needs the user's provider profile. */
export default function BusinessScreen({ title, trailing, children }: BusinessScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const businessQuery = useBusinessQuery();
  const business = businessQuery.data;

  return (
    <Screen>
      <AppBar title={title} trailing={trailing} />
      {business && children(business)}
      {business === undefined && (
        <QueryPlaceholder
          query={businessQuery}
          skeleton={<BlocksSkeleton heights={[64, 190, 290]} />}
        />
      )}
      {business === null && (
        <StateView
          icon="storefront-outline"
          title={t('errors.provider_required')}
          action={{
            label: t('providerProfile.becomeProvider'),
            onPress: () => navigation.navigate('BecomeProvider'),
          }}
        />
      )}
    </Screen>
  );
}
