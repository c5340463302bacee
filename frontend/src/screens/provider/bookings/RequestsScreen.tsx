import { useTranslation } from 'react-i18next';

import AppBar from '../../../components/AppBar';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import { BlocksSkeleton } from '../../../components/Skeleton';
import StateView from '../../../components/StateView';
import type { RootScreenProps } from '../../../navigation/types';
import { useBookingRequestsQuery } from '../../../queries/business';
import ApprovalCard from './ApprovalCard';

export default function RequestsScreen({ navigation }: RootScreenProps<'ProviderRequests'>) {
  const { t } = useTranslation();
  const requestsQuery = useBookingRequestsQuery();

  return (
    <Screen>
      <AppBar title={t('dashboard.requests')} />
      <PagedList
        query={requestsQuery}
        // The key keeps a recycled row from inheriting another request's pending answer.
        renderItem={(request) => <ApprovalCard key={request.id} request={request} />}
        skeleton={<BlocksSkeleton heights={[190, 190, 190]} isPadded={false} />}
        empty={
          <StateView
            icon="checkmark-done"
            tone="success"
            title={t('dashboard.noRequests')}
            message={t('dashboard.noRequestsMessage')}
            action={{
              label: t('dashboard.bookings'),
              onPress: () => navigation.replace('ProviderBookings'),
            }}
          />
        }
      />
    </Screen>
  );
}
