import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { apiClient } from '../api/client';
import type { Report, ReportSummary } from '../api/schema';

export function useReportSummaries(): UseQueryResult<ReportSummary[]> {
  return useQuery({
    queryKey: ['reports'],
    meta: { dependsOnCollection: true },
    queryFn: async ({ signal }) =>
      (await apiClient.get<ReportSummary[]>('/reports', { signal })).data,
  });
}

export function useReport(period: string): UseQueryResult<Report> {
  return useQuery({
    queryKey: ['reports', period],
    meta: { dependsOnCollection: true },
    queryFn: async ({ signal }) =>
      (await apiClient.get<Report>(`/reports/${period}`, { signal })).data,
  });
}
