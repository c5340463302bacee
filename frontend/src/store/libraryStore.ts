import { useStore } from 'zustand';

import {
  createLibraryStore,
  type LibraryState,
  type LibraryStore,
} from '../practice/library/libraryStore';
import type { Track } from '../practice/library/track';
import { useServices } from '../services/context';
import type { PracticeServices } from '../services/practice';

// Outside React, so that an analysis survives signing in or out, which remounts every screen.
const stores = new WeakMap<PracticeServices, LibraryStore>();

function getLibraryStore(services: PracticeServices): LibraryStore {
  const store = stores.get(services) ?? createLibraryStore(services);
  stores.set(services, store);
  return store;
}

export function useLibrary<Selection>(selector: (library: LibraryState) => Selection): Selection {
  return useStore(getLibraryStore(useServices().practice), selector);
}

export function useTrack(trackId: string): Track | undefined {
  return useLibrary(({ tracks }) => tracks.find(({ id }) => id === trackId));
}
