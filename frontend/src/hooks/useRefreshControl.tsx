import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '../constants/theme';
import { useIsOnline } from './useIsOnline';

/** Returns a pull-to-refresh control whose spinner ignores background refetches. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();

  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      // Offline, a refetch stays paused until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setIsRefreshing(true);
        onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.backgroundRaised}
    />
  );
}
