import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Column from '../../components/Column';
import HorizontalList from '../../components/HorizontalList';
import LinkButton from '../../components/LinkButton';
import RemotePhoto from '../../components/RemotePhoto';
import SectionHeader from '../../components/SectionHeader';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatTime } from '../../i18n/formatters';
import { useProviderSearchQuery } from '../../queries/providers';
import { type SearchFilters, updateFilters } from '../../store/filterStore';
import { getLocalDate } from '../../utils/dates';
import { FreeTodaySkeleton } from './skeletons';

const MAX_TILE_COUNT = 10;
const MAX_FULL_NAME_LENGTH = 10;

export default function FreeTodayRow({ filters }: { filters: SearchFilters }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const today = getLocalDate(useCurrentTime());
  const searchQuery = useProviderSearchQuery({ ...filters, date: today });
  const tiles = (searchQuery.data?.pages[0]?.items ?? [])
    .slice(0, MAX_TILE_COUNT)
    .flatMap((provider) => provider.nextStarts.slice(0, 1).map((start) => ({ provider, start })))
    .sort((first, second) => Date.parse(first.start) - Date.parse(second.start));

  if (searchQuery.isLoading) {
    return <FreeTodaySkeleton />;
  }
  if (tiles.length === 0) {
    return null;
  }
  return (
    <Column gap={spacing.small}>
      <SectionHeader title={t('discover.freeToday')}>
        <LinkButton label={t('common.seeAll')} onPress={() => updateFilters({ date: today })} />
      </SectionHeader>
      <HorizontalList>
        {tiles.map(({ provider, start }) => (
          <Touchable
            key={provider.id}
            aria-label={`${provider.name}, ${formatTime(start)}`}
            onPress={() =>
              navigation.navigate('ProviderProfile', { providerId: provider.id, date: today })
            }
            style={isLargeText ? styles.wideTile : styles.tile}
          >
            <View style={styles.frame}>
              <RemotePhoto photo={provider.photo} style={styles.photo} />
            </View>
            <AppText variant="label" align="center" numberOfLines={1}>
              {shortenName(provider.name)}
            </AppText>
            <AppText variant="micro" color="statusSuccess" align="center" isTabular>
              {formatTime(start)}
            </AppText>
          </Touchable>
        ))}
      </HorizontalList>
    </Column>
  );
}

function shortenName(name: string): string {
  return name.length > MAX_FULL_NAME_LENGTH ? name.replace(/\s.*/, '') : name;
}

const styles = StyleSheet.create({
  tile: { width: 68 },
  wideTile: { width: 104 },
  frame: {
    height: 88,
    marginBottom: spacing.tiny,
    padding: 2,
    borderRadius: 14,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  photo: { flex: 1, borderRadius: radii.field },
});
