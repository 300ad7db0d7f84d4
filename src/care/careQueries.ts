import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { apiClient } from '../api/client';
import type { Cabinet, Care } from '../api/schema';

const CARE_POLL_INTERVAL_MS = 5 * 60_000;

export function useCare(cabinet: Cabinet): UseQueryResult<Care> {
  const query = useQuery({
    queryKey: ['care', cabinet.id],
    queryFn: async ({ signal }) =>
      (await apiClient.get<Care>(`/cabinets/${cabinet.id}/care`, { signal })).data,
    refetchInterval: CARE_POLL_INTERVAL_MS,
  });

  // Time in range depends on the thresholds. In the key, each change would leave an entry on disk.
  const { tempAlertMin, tempAlertMax, humAlertMin, humAlertMax } = cabinet;
  const thresholds = [tempAlertMin, tempAlertMax, humAlertMin, humAlertMax].join();
  const previousThresholds = useRef(thresholds);
  const { refetch } = query;
  useEffect(() => {
    if (previousThresholds.current !== thresholds) void refetch();
    previousThresholds.current = thresholds;
  }, [thresholds, refetch]);

  return query;
}
