import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { apiClient } from '../api/client';
import type { Chart, ChartRange } from '../api/schema';

export const CHART_RANGES = ['24h', '7d', '30d'] as const satisfies ChartRange[];

const READING_INTERVAL_MS = 60_000;

interface ChartQuery {
  queryKey: ['charts', string, ChartRange];
  queryFn: () => Promise<Chart>;
}

function createChartQuery(cabinetId: string, range: ChartRange): ChartQuery {
  return {
    queryKey: ['charts', cabinetId, range],
    queryFn: async () =>
      (await apiClient.get<Chart>(`/cabinets/${cabinetId}/readings`, { params: { range } })).data,
  };
}

/** Polls while the calling screen is visible. The other ranges are prefetched for a fast switch. */
export function useChart(cabinetId: string, range: ChartRange): UseQueryResult<Chart> {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();

  useEffect(() => {
    for (const otherRange of CHART_RANGES) {
      void queryClient.prefetchQuery(createChartQuery(cabinetId, otherRange));
    }
  }, [queryClient, cabinetId]);

  return useQuery({
    ...createChartQuery(cabinetId, range),
    refetchInterval: isFocused && READING_INTERVAL_MS,
  });
}
