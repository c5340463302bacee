import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ProviderCard } from '../../api/generated';
import Column from '../../components/Column';
import HomeAppBar from '../../components/HomeAppBar';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import { spacing } from '../../constants/theme';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { providerKeys, useProviderSearchQuery } from '../../queries/providers';
import { useRefetchOnFocus } from '../../queries/refetchOnFocus';
import { clearFilters, useFilterStore } from '../../store/filterStore';
import { getLocalDate } from '../../utils/dates';
import FreeTodayRow from './FreeTodayRow';
import MusicianCard from './MusicianCard';
import ResultsHeader from './ResultsHeader';
import SearchControls from './SearchControls';
import { ResultsSkeleton } from './skeletons';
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
  const hasResults = firstPage !== undefined && firstPage.totalCount > 0;
  useRefetchOnFocus(providerKeys.searches);

  function openProfile({ id, nextStarts: [nextStart] }: ProviderCard) {
    // A venue lists one date at a time, so it opens on the date of the times on its card.
    const cardDate = !isMusicianSearch && nextStart ? getLocalDate(nextStart) : undefined;
    navigation.navigate('ProviderProfile', { providerId: id, date: filters.date ?? cardDate });
  }

  return (
    <Screen>
      <HomeAppBar />
      <PagedList
        query={searchQuery}
        header={
          <Column gap={spacing.medium} style={styles.header}>
            <SearchControls filters={typedFilters} />
            {isMusicianSearch && !filters.date && (hasResults || searchQuery.isLoading) && (
              <FreeTodayRow filters={filters} />
            )}
            {hasResults && <ResultsHeader filters={filters} page={firstPage} />}
          </Column>
        }
        renderItem={(provider) => (
          <ResultCard provider={provider} onPress={() => openProfile(provider)} />
        )}
        skeleton={<ResultsSkeleton kind={filters.kind} />}
        empty={
          <StateView
            icon="search-outline"
            title={t('discover.emptyTitle')}
            message={t(filters.text ? 'discover.emptyTextMessage' : 'discover.emptyMessage')}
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
