import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import HorizontalList from '../../components/HorizontalList';
import { useFormatters } from '../../i18n/useFormatters';
import { type SearchFilters, updateFilters } from '../../store/filterStore';
import FilterChip from './FilterChip';
import FilterSheet, { CLEARED_VALUES, type FilterName } from './FilterSheet';
import { formatPriceRange } from './labels';

const FILTER_NAMES: FilterName[] = ['district', 'price', 'date'];

export default function FilterChips({ filters }: { filters: SearchFilters }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [openFilterName, setOpenFilterName] = useState<FilterName | null>(null);
  const [firstDistrict, ...otherDistricts] = filters.district;
  const values = {
    district:
      firstDistrict &&
      t(`codes.district.${firstDistrict}`) +
        (otherDistricts.length ? ` +${otherDistricts.length}` : ''),
    price: formatPriceRange(t, filters),
    date: filters.date ? formatDate(filters.date) : undefined,
  };

  return (
    <>
      <HorizontalList>
        {FILTER_NAMES.map((name) => (
          <FilterChip
            key={name}
            label={t(`discover.filter.${name}`)}
            value={values[name]}
            onPress={() => setOpenFilterName(name)}
            onClear={() => updateFilters(CLEARED_VALUES[name])}
          />
        ))}
      </HorizontalList>
      {openFilterName && (
        <FilterSheet
          name={openFilterName}
          filters={filters}
          onClose={() => setOpenFilterName(null)}
        />
      )}
    </>
  );
}
