import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type SearchResponse, SearchSort } from '../../api/generated';
import LinkButton from '../../components/LinkButton';
import OptionSheet from '../../components/OptionSheet';
import SectionHeader from '../../components/SectionHeader';
import { type SearchFilters, updateFilters } from '../../store/filterStore';
import { formatResultCount } from './labels';

interface ResultsHeaderProps {
  filters: SearchFilters;
  page: SearchResponse;
}

export default function ResultsHeader({ filters, page }: ResultsHeaderProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <SectionHeader title={formatResultCount(t, filters.kind, page)}>
      <LinkButton
        icon="swap-vertical"
        color="contentSecondary"
        label={t(`discover.sort.${filters.sort}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('discover.sortBy')}
          options={Object.values(SearchSort).map((value) => ({
            value,
            label: t(`discover.sort.${value}`),
          }))}
          value={filters.sort}
          onChange={(sort) => updateFilters({ sort })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </SectionHeader>
  );
}
