import { useTranslation } from 'react-i18next';

import { MusicianCategory, ProviderKind, RoomType } from '../../api/generated';
import Chip from '../../components/Chip';
import Column from '../../components/Column';
import HorizontalList from '../../components/HorizontalList';
import SearchField from '../../components/SearchField';
import SegmentedControl from '../../components/SegmentedControl';
import { spacing } from '../../constants/theme';
import { type SearchFilters, selectProviderKind, updateFilters } from '../../store/filterStore';
import FilterChips from './FilterChips';

export default function SearchControls({ filters }: { filters: SearchFilters }) {
  const { t } = useTranslation();
  const categories =
    filters.kind === 'musician' ? Object.values(MusicianCategory) : Object.values(RoomType);

  return (
    <Column gap={spacing.small}>
      <SegmentedControl
        options={Object.values(ProviderKind).map((value) => ({
          value,
          label: t(`discover.kind.${value}`),
        }))}
        value={filters.kind}
        onChange={selectProviderKind}
      />
      <SearchField
        value={filters.text}
        placeholder={t(`discover.placeholder.${filters.kind}`)}
        onChange={(text) => updateFilters({ text })}
      />
      <HorizontalList key={filters.kind}>
        {[null, ...categories].map((category) => (
          <Chip
            key={category ?? 'all'}
            role="radio"
            variant="filled"
            label={t(`discover.category.${category ?? 'all'}`)}
            isSelected={category === filters.category}
            onPress={() => updateFilters({ category })}
          />
        ))}
      </HorizontalList>
      <FilterChips filters={filters} />
    </Column>
  );
}
