import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False while the app is in the background or another screen covers this one. */
export function useIsScreenVisible(): boolean {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  return useIsFocused() && appState !== 'background';
}
