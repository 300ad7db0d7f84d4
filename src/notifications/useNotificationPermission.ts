import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useGateways } from '../gateways/gateways';
import type { NotificationPermission } from '../gateways/pushGateway';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

interface PermissionState {
  /** Undefined until it has been read. */
  permission: NotificationPermission | undefined;
  /** Shows the system prompt if that is still possible, and otherwise opens system settings. */
  changePermission(): Promise<void>;
}

export function useNotificationPermission(): PermissionState {
  const { push } = useGateways();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
    meta: { isTransient: true },
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });

  return {
    permission,
    async changePermission() {
      if (permission !== 'undetermined') return push.openSystemSettings();
      queryClient.setQueryData(PERMISSION_QUERY_KEY, await push.requestPermission());
    },
  };
}
