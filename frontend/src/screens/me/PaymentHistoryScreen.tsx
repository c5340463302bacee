import { useTranslation } from 'react-i18next';

import AppBar from '../../components/AppBar';
import ListSectionTitle from '../../components/ListSectionTitle';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { CardListSkeleton } from '../../components/Skeleton';
import StateView from '../../components/StateView';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../navigation/types';
import { usePaymentHistoryQuery } from '../../queries/payments';
import PaymentRow from './PaymentRow';

export default function PaymentHistoryScreen({ navigation }: RootScreenProps<'PaymentHistory'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const historyQuery = usePaymentHistoryQuery();

  return (
    <Screen>
      <AppBar title={t('me.history.title')} />
      <PagedList
        query={historyQuery}
        renderItem={(payment, previous) => (
          <>
            <ListSectionTitle
              title={formatDate(payment.createdAt, 'monthAndYear')}
              previousTitle={previous && formatDate(previous.createdAt, 'monthAndYear')}
            />
            <PaymentRow payment={payment} />
          </>
        )}
        skeleton={<CardListSkeleton imageSize={40} />}
        empty={
          <StateView
            icon="receipt-outline"
            title={t('me.history.emptyTitle')}
            message={t('me.history.emptyMessage')}
            action={{
              label: t('bookings.emptyAction'),
              onPress: () => navigation.popTo('Home', { screen: 'Discover' }),
            }}
          />
        }
      />
    </Screen>
  );
}
