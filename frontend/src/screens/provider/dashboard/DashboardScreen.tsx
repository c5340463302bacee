import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import NotificationBell from '../../../components/NotificationBell';
import { StaleDataBanner } from '../../../components/QueryView';
import ScrollContent from '../../../components/ScrollContent';
import { spacing } from '../../../constants/theme';
import type { RootScreenProps } from '../../../navigation/types';
import { useBusinessQuery, useRefreshBusiness } from '../../../queries/business';
import BusinessScreen from '../BusinessScreen';
import EarningsSection from '../earnings/EarningsSection';
import RecentPayouts from './RecentPayouts';
import RequestsSection from './RequestsSection';
import SetupChecklist from './SetupChecklist';
import Shortcuts from './Shortcuts';
import TodaySection from './TodaySection';

export default function DashboardScreen({ navigation }: RootScreenProps<'ProviderDashboard'>) {
  const { t } = useTranslation();
  const refreshBusiness = useRefreshBusiness();
  const businessQuery = useBusinessQuery();

  return (
    <BusinessScreen title={t('dashboard.title')} trailing={<NotificationBell />}>
      {(business) => (
        <>
          <StaleDataBanner query={businessQuery} />
          <ScrollContent onRefresh={refreshBusiness} contentContainerStyle={styles.content}>
            <Shortcuts kind={business.kind} />
            {!business.isBookable && <SetupChecklist business={business} />}
            <RequestsSection />
            {business.isBookable && <SetupChecklist business={business} />}
            <TodaySection />
            <EarningsSection title={t('earnings.title')} feePercent={business.feePercent}>
              <RecentPayouts />
            </EarningsSection>
            <ListGroup>
              <ListRow
                icon="list-outline"
                title={t('dashboard.bookings')}
                onPress={() => navigation.navigate('ProviderBookings')}
              />
              <ListRow
                icon="star-outline"
                title={t('profile.tabs.reviews')}
                value={
                  business.ratingCount > 0
                    ? `${business.ratingAvg.toFixed(1)} (${business.ratingCount})`
                    : undefined
                }
                onPress={() => navigation.navigate('ProviderReviews')}
              />
              <ListRow
                icon="eye-outline"
                title={t('providerProfile.preview')}
                onPress={() => navigation.navigate('ProviderProfile', { providerId: business.id })}
              />
            </ListGroup>
          </ScrollContent>
        </>
      )}
    </BusinessScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.medium },
});
