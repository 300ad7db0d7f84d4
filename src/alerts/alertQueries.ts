import {
  infiniteQueryOptions,
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import { apiClient } from '../api/client';
import type { DeviceAlert } from '../api/schema';

const FEED_PAGE_SIZE = 30;

export const UNREAD_COUNT_QUERY_KEY = ['unreadAlertCount'];

export const alertFeedQuery = infiniteQueryOptions({
  queryKey: ['alerts'],
  queryFn: async ({ pageParam, signal }) => {
    const params = { beforeSequence: pageParam ?? undefined, limit: FEED_PAGE_SIZE };
    return (await apiClient.get<DeviceAlert[]>('/alerts', { params, signal })).data;
  },
  initialPageParam: null as number | null,
  getNextPageParam: (page) => (page.length < FEED_PAGE_SIZE ? null : page.at(-1)?.sequence),
});

/** One alert, or all alerts up to the newest that the user has seen. */
type AlertSelection = { alertId: string } | { throughSequence: number };

function isSelected(alert: DeviceAlert, selection: AlertSelection): boolean {
  return 'alertId' in selection
    ? alert.id === selection.alertId
    : alert.sequence <= selection.throughSequence;
}

/** Updates the feed at once, and restores it if the request fails. */
export function useMarkAlertsRead(): UseMutationResult<unknown, Error, AlertSelection> {
  const queryClient = useQueryClient();
  const { queryKey } = alertFeedQuery;
  return useMutation({
    mutationFn: (selection: AlertSelection) =>
      'alertId' in selection
        ? apiClient.patch(`/alerts/${selection.alertId}`, { read: true })
        : apiClient.post('/alerts/read', selection),
    async onMutate(selection) {
      await queryClient.cancelQueries({ queryKey });
      const previousFeed = queryClient.getQueryData(queryKey);
      if (!previousFeed) return undefined;
      const pages = previousFeed.pages.map((page) =>
        page.map((alert) => (isSelected(alert, selection) ? { ...alert, read: true } : alert)),
      );
      queryClient.setQueryData(queryKey, { ...previousFeed, pages });
      return previousFeed;
    },
    onError: (_error, _selection, previousFeed) => queryClient.setQueryData(queryKey, previousFeed),
    onSettled() {
      void queryClient.invalidateQueries({ queryKey });
      void queryClient.invalidateQueries({ queryKey: UNREAD_COUNT_QUERY_KEY });
    },
  });
}
