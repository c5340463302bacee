import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import BottomSheet from '../../components/BottomSheet';
import ButtonPair from '../../components/ButtonPair';
import DistrictPicker from '../../components/DistrictPicker';
import MonthCalendar from '../../components/MonthCalendar';
import Notice from '../../components/Notice';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useProviderSearchQuery } from '../../queries/providers';
import { type SearchFilters, updateFilters } from '../../store/filterStore';
import { toggleItem } from '../../utils/lists';
import { formatResultCount } from './labels';
import PriceFilter from './PriceFilter';

export const CLEARED_VALUES = {
  district: { district: [] },
  price: { minPriceHKD: null, maxPriceHKD: null },
  date: { date: null },
} satisfies Record<string, Partial<SearchFilters>>;

export type FilterName = keyof typeof CLEARED_VALUES;

interface FilterSheetProps {
  name: FilterName;
  filters: SearchFilters;
  onClose: () => void;
}

export default function FilterSheet({ name, filters, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(filters);
  const previewPage = useProviderSearchQuery(useDebouncedValue(draft)).data?.pages[0];
  const isRangeInverted = (draft.minPriceHKD ?? 0) > (draft.maxPriceHKD ?? Infinity);

  function applyFilters(changes: Partial<SearchFilters>) {
    updateFilters(changes);
    onClose();
  }

  return (
    <BottomSheet
      title={t(`discover.filter.${name}`)}
      onClose={onClose}
      footer={
        <>
          {previewPage?.totalCount === 0 && !isRangeInverted && (
            <Notice tone="warning" icon="search-outline" message={t('discover.emptyTitle')} />
          )}
          <ButtonPair
            secondary={{
              label: t('common.clear'),
              onPress: () => applyFilters(CLEARED_VALUES[name]),
            }}
            primary={{
              label: previewPage
                ? t('discover.showCount', {
                    results: formatResultCount(t, draft.kind, previewPage),
                  })
                : t('discover.showResults'),
              disabled: isRangeInverted,
              onPress: () => applyFilters(draft),
            }}
          />
        </>
      }
    >
      {name === 'district' && (
        <DistrictPicker
          selectedDistricts={draft.district}
          onToggle={(district) =>
            setDraft({ ...draft, district: toggleItem(draft.district, district) })
          }
        />
      )}
      {name === 'price' && (
        <PriceFilter
          kind={draft.kind}
          range={draft}
          isInverted={isRangeInverted}
          onChange={(range) => setDraft({ ...draft, ...range })}
        />
      )}
      {name === 'date' && (
        <MonthCalendar
          selectedDate={draft.date}
          onSelectDate={(date) => setDraft({ ...draft, date })}
        />
      )}
    </BottomSheet>
  );
}
