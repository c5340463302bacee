import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import { useAccountQuery } from '../../queries/account';
import { useBookingRequestsQuery, useBusinessQuery } from '../../queries/business';

/** Leads a provider to the dashboard, and anyone else to Become a provider. */
export default function ProviderEntryCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const business = useBusinessQuery().data;
  const role = useAccountQuery().data?.role;
  // The role is known sooner, but an admin who is also a provider keeps the admin role.
  const isProvider = role === 'musician' || role === 'venue' || Boolean(business);

  return (
    <ListGroup>
      {isProvider ? (
        <DashboardRow />
      ) : (
        <ListRow
          icon="sparkles-outline"
          color="accent"
          title={t('providerProfile.becomeProvider')}
          subtitle={t('providerProfile.becomeProviderHint')}
          onPress={() => navigation.navigate('BecomeProvider')}
        />
      )}
    </ListGroup>
  );
}

function DashboardRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestCount = useBookingRequestsQuery().data?.pages[0]?.totalCount;

  return (
    <ListRow
      icon="grid-outline"
      color="accent"
      title={t('dashboard.entry')}
      subtitle={
        requestCount
          ? t('dashboard.requestsWaiting', { count: requestCount })
          : t('dashboard.entryHint')
      }
      onPress={() => navigation.navigate('ProviderDashboard')}
    />
  );
}
