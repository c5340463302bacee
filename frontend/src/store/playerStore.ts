import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { PlayerState, PlayerStore } from '../practice/playback/playerStore';

export const PlayerContext = createContext<PlayerStore | null>(null);

export function usePlayerStore(): PlayerStore {
  const store = use(PlayerContext);
  if (!store) {
    throw new Error('usePlayerStore requires a PlayerContext ancestor.');
  }
  return store;
}

/** Compares selections shallowly. The position changes 20 times a second, so derive from it here. */
export function usePlayer<Selection>(selector: (player: PlayerState) => Selection): Selection {
  return useStore(usePlayerStore(), useShallow(selector));
}

/** Like useState, for one of the open track's saved settings. */
export function usePlayerSetting<Name extends keyof PlayerState['settings']>(name: Name) {
  const value = usePlayer(({ settings }) => settings[name]);
  const updateSettings = usePlayer((player) => player.updateSettings);
  return [value, (newValue: typeof value) => updateSettings({ [name]: newValue })] as const;
}
