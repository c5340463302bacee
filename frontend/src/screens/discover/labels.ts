import type { TFunction } from 'i18next';

import type { ProviderKind, SearchResponse } from '../../api/generated';
import { formatPrice } from '../../i18n/formatters';
import type { SearchFilters } from '../../store/filterStore';

export type PriceRange = Pick<SearchFilters, 'minPriceHKD' | 'maxPriceHKD'>;

export function formatPriceRange(
  t: TFunction,
  { minPriceHKD, maxPriceHKD }: PriceRange,
): string | undefined {
  if (minPriceHKD && maxPriceHKD) {
    return `${formatPrice(minPriceHKD)}–${formatPrice(maxPriceHKD)}`;
  }
  if (maxPriceHKD) {
    return t('discover.upToPrice', { price: formatPrice(maxPriceHKD) });
  }
  return minPriceHKD ? t('discover.atLeastPrice', { price: formatPrice(minPriceHKD) }) : undefined;
}

export function formatResultCount(t: TFunction, kind: ProviderKind, page: SearchResponse): string {
  const total = `${page.totalCount}${page.isTotalExact ? '' : '+'}`;
  return t(`discover.resultCount.${kind}`, { count: page.totalCount, total });
}
