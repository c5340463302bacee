import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Column from '../../../components/Column';
import LinkButton from '../../../components/LinkButton';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import QueryView from '../../../components/QueryView';
import SectionHeader from '../../../components/SectionHeader';
import { BlocksSkeleton } from '../../../components/Skeleton';
import TintedIcon from '../../../components/TintedIcon';
import { spacing } from '../../../constants/theme';
import { useBookingRequestsQuery } from '../../../queries/business';
import ApprovalCard from '../bookings/ApprovalCard';

export default function RequestsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestsQuery = useBookingRequestsQuery();
  const firstPage = requestsQuery.data?.pages[0];
  const mostUrgentRequest = firstPage?.items[0];

  return (
    <Column gap={spacing.small}>
      <SectionHeader title={t('dashboard.requests')}>
        {mostUrgentRequest && (
          <LinkButton
            label={t('dashboard.seeAllRequests', { count: firstPage.totalCount })}
            onPress={() => navigation.navigate('ProviderRequests')}
          />
        )}
      </SectionHeader>
      <QueryView
        query={requestsQuery}
        isCompact
        skeleton={<BlocksSkeleton heights={[190]} isPadded={false} />}
      >
        {() =>
          mostUrgentRequest ? (
            <ApprovalCard key={mostUrgentRequest.id} request={mostUrgentRequest} />
          ) : (
            <ListGroup>
              <ListRow
                leading={<TintedIcon icon="checkmark-done" tone="success" />}
                title={t('dashboard.noRequests')}
              />
            </ListGroup>
          )
        }
      </QueryView>
    </Column>
  );
}
