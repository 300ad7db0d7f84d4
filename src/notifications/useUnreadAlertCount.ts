import { useQuery } from '@tanstack/react-query';

import { UNREAD_COUNT_QUERY_KEY } from '../alerts/alertQueries';
import { useGateways } from '../gateways/gateways';
import { checkForAlerts } from './alertCheck';

const ALERT_POLL_INTERVAL_MS = 15_000;

/** Polls for alerts while the app is in the foreground. Each poll notifies of the new ones. */
export function useUnreadAlertCount(): number {
  const { push } = useGateways();
  const { data: unreadCount = 0 } = useQuery({
    queryKey: UNREAD_COUNT_QUERY_KEY,
    queryFn: ({ signal }) => checkForAlerts(push, { signal }),
    refetchInterval: ALERT_POLL_INTERVAL_MS,
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
  });
  return unreadCount;
}
