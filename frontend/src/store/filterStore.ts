import { create } from 'zustand';

import type { ProviderKind, SearchProvidersData } from '../api/generated';
import { useSessionStore } from './sessionStore';

export type SearchFilters = Required<
  Omit<NonNullable<SearchProvidersData['query']>, 'offset' | 'limit'>
> & { kind: ProviderKind };

const EMPTY_FILTERS: Omit<SearchFilters, 'kind' | 'sort'> = {
  text: '',
  category: null,
  district: [],
  minPriceHKD: null,
  maxPriceHKD: null,
  date: null,
};

export const useFilterStore = create<SearchFilters>(() => ({
  ...EMPTY_FILTERS,
  kind: 'musician',
  sort: 'rating',
}));

useSessionStore.subscribe(() => useFilterStore.setState(useFilterStore.getInitialState()));

export function updateFilters(changes: Partial<SearchFilters>): void {
  useFilterStore.setState(changes);
}

/** Categories and prices mean different things for musicians and venues, so they are cleared. */
export function selectProviderKind(kind: ProviderKind): void {
  if (kind !== useFilterStore.getState().kind) {
    updateFilters({ kind, category: null, minPriceHKD: null, maxPriceHKD: null });
  }
}

export function clearFilters(): void {
  updateFilters(EMPTY_FILTERS);
}
