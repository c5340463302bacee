import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Column from '../../components/Column';
import HomeAppBar from '../../components/HomeAppBar';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { BlocksSkeleton, CardListSkeleton } from '../../components/Skeleton';
import StateView from '../../components/StateView';
import { spacing } from '../../constants/theme';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useProviderSearchQuery } from '../../queries/providers';
import { clearFilters, useFilterStore } from '../../store/filterStore';
import FreeTodayRow from './FreeTodayRow';
import MusicianCard from './MusicianCard';
import ResultsHeader from './ResultsHeader';
import SearchControls from './SearchControls';
import VenueCard from './VenueCard';

export default function DiscoverScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const typedFilters = useFilterStore();
  const filters = { ...typedFilters, text: useDebouncedValue(typedFilters.text.trim()) };
  const searchQuery = useProviderSearchQuery(filters);
  const firstPage = searchQuery.data?.pages[0];
  const isMusicianSearch = filters.kind === 'musician';
  const ResultCard = isMusicianSearch ? MusicianCard : VenueCard;

  return (
    <Screen>
      <HomeAppBar />
      <PagedList
        query={searchQuery}
        header={
          <Column gap={spacing.medium} style={styles.header}>
            <SearchControls filters={typedFilters} />
            {firstPage && firstPage.totalCount > 0 && (
              <>
                {isMusicianSearch && !filters.date && <FreeTodayRow filters={filters} />}
                <ResultsHeader filters={filters} page={firstPage} />
              </>
            )}
          </Column>
        }
        renderItem={(provider) => (
          <ResultCard
            provider={provider}
            onPress={() =>
              navigation.navigate('ProviderProfile', {
                providerId: provider.id,
                date: filters.date ?? undefined,
              })
            }
          />
        )}
        skeleton={
          isMusicianSearch ? (
            <CardListSkeleton imageSize={96} />
          ) : (
            <BlocksSkeleton heights={[228, 228]} isPadded={false} />
          )
        }
        empty={
          <StateView
            icon="search-outline"
            title={t('discover.emptyTitle')}
            message={t('discover.emptyMessage')}
            action={{ label: t('discover.clearFilters'), onPress: clearFilters }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.small },
});
