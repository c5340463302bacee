import { type QueryKey, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

interface MountedHoldOptions<Hold> {
  queryKey: QueryKey;
  createHold: () => Promise<{ data: Hold }>;
  releaseHold: (holdId: string) => Promise<unknown>;
}

/** Holds a slot or tickets for as long as the calling component is mounted. */
export function useMountedHold<Hold extends { id: string }>({
  queryKey,
  createHold,
  releaseHold,
}: MountedHoldOptions<Hold>) {
  function requestRelease(holdId: string) {
    releaseHold(holdId).catch(() => {
      // A hold that could not be released expires by itself.
    });
  }

  const holdQuery = useQuery({
    queryKey,
    // A refetch would silently take a new hold after the first one expired.
    staleTime: 'static',
    gcTime: 0,
    queryFn: async ({ signal }) => {
      // The request is not aborted, because only its response names the hold to release.
      const response = await createHold();
      if (signal.aborted) {
        requestRelease(response.data.id);
      }
      return response.data;
    },
  });

  const holdId = holdQuery.data?.id;
  const releaseOnCleanup = useEffectEvent(requestRelease);
  useEffect(() => (holdId ? () => releaseOnCleanup(holdId) : undefined), [holdId]);

  return holdQuery;
}
