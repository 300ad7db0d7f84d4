import { useIsFocused } from '@react-navigation/native';
import {
  queryOptions,
  useQuery,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { apiClient } from '../api/client';
import type { Cabinet } from '../api/schema';
import { useIsOnline } from '../hooks/useIsOnline';

const CABINET_POLL_INTERVAL_MS = 15_000;

export const cabinetsQuery = queryOptions({
  queryKey: ['cabinets'],
  queryFn: async ({ signal }) => (await apiClient.get<Cabinet[]>('/cabinets', { signal })).data,
});

export function useCabinets(): UseQueryResult<Cabinet[]> {
  return useQuery(cabinetsQuery);
}

/** Like `useCabinets`, and polls while the calling screen is visible. */
export function usePolledCabinets(): UseQueryResult<Cabinet[]> {
  const isFocused = useIsFocused();
  return useQuery({
    ...cabinetsQuery,
    // The values are live, so even a recent cache entry is refreshed when a screen opens.
    refetchOnMount: 'always',
    refetchInterval: isFocused && CABINET_POLL_INTERVAL_MS,
  });
}

/** False while the phone has no network, or the last request for the cabinets failed. */
export function useIsServerReachable(): boolean {
  const isOnline = useIsOnline();
  const { isError, failureCount } = useCabinets();
  return isOnline && !isError && failureCount === 0;
}

/** Replaces one cabinet in the cache. A poll in flight is cancelled, since its data is older. */
export async function storeCabinet(queryClient: QueryClient, cabinet: Cabinet): Promise<void> {
  await queryClient.cancelQueries(cabinetsQuery);
  queryClient.setQueryData(cabinetsQuery.queryKey, (cabinets) =>
    cabinets?.map((cachedCabinet) => (cachedCabinet.id === cabinet.id ? cabinet : cachedCabinet)),
  );
}
