import { useNavigation } from '@react-navigation/native';
import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

/** A tab stays mounted, so its stale queries are refetched when the user returns to it. */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      navigation.addListener('focus', () =>
        queryClient.refetchQueries(
          { queryKey, type: 'active', stale: true },
          { cancelRefetch: false },
        ),
      ),
    [navigation, queryClient, queryKey],
  );
}
