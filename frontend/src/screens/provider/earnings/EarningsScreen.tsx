import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BusinessResponse, PayoutResponse } from '../../../api/generated';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import ListSectionTitle from '../../../components/ListSectionTitle';
import PagedList from '../../../components/PagedList';
import SegmentedControl from '../../../components/SegmentedControl';
import { BlocksSkeleton } from '../../../components/Skeleton';
import StateView from '../../../components/StateView';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../i18n/useFormatters';
import type { RootScreenProps } from '../../../navigation/types';
import { useRefreshBusiness } from '../../../queries/business';
import { usePayoutsQuery, useSalesQuery } from '../../../queries/earnings';
import BusinessScreen from '../BusinessScreen';
import BalanceGroup from './BalanceGroup';
import EarningsSection from './EarningsSection';
import PayoutRow from './PayoutRow';
import SaleCard from './SaleCard';

const LIST_NAMES = ['sales', 'payouts'] as const;

type ListName = (typeof LIST_NAMES)[number];

export default function EarningsScreen({ route }: RootScreenProps<'Earnings'>) {
  const { t } = useTranslation();
  const initialListName = route.params?.listName ?? 'sales';

  return (
    <BusinessScreen title={t('earnings.title')}>
      {(business) => <EarningsLists business={business} initialListName={initialListName} />}
    </BusinessScreen>
  );
}

interface EarningsListsProps {
  business: BusinessResponse;
  initialListName: ListName;
}

function EarningsLists({ business, initialListName }: EarningsListsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [listName, setListName] = useState(initialListName);
  const salesQuery = useSalesQuery();
  const payoutsQuery = usePayoutsQuery();
  const listProps = {
    onRefresh: useRefreshBusiness(),
    skeleton: <BlocksSkeleton heights={[88, 88]} isPadded={false} />,
    empty: (
      <StateView
        isCompact
        icon="receipt-outline"
        title={t(`earnings.empty.${listName}`)}
        message={t(`earnings.emptyMessage.${listName}`)}
      />
    ),
    header: (
      <Column gap={spacing.compact} style={styles.header}>
        <EarningsSection title={t('earnings.overview')} feePercent={business.feePercent} />
        <BalanceGroup business={business} />
        <SegmentedControl
          options={LIST_NAMES.map((value) => ({ value, label: t(`earnings.list.${value}`) }))}
          value={listName}
          onChange={setListName}
        />
      </Column>
    ),
  };

  function renderPayout(payout: PayoutResponse, previousPayout: PayoutResponse | undefined) {
    const month = formatDate(payout.payoutDate, 'monthAndYear');
    const previousMonth = previousPayout && formatDate(previousPayout.payoutDate, 'monthAndYear');
    return (
      <>
        <ListSectionTitle title={month} previousTitle={previousMonth} />
        <Card>
          <PayoutRow payout={payout} />
        </Card>
      </>
    );
  }

  return listName === 'sales' ? (
    <PagedList {...listProps} query={salesQuery} renderItem={(sale) => <SaleCard sale={sale} />} />
  ) : (
    <PagedList {...listProps} query={payoutsQuery} renderItem={renderPayout} />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.compact },
});
