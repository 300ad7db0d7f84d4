import { useEffect } from 'react';

import { useAuthStore } from '../auth/authStore';
import { useGateways } from '../gateways/gateways';
import { clearNotifications } from './alertCheck';
import { enqueueRepeatedTask } from './notificationQueue';

/** Registers the session for alerts. A session that ends, for any reason, leaves nothing behind. */
export function useNotificationRegistration(): void {
  const { push } = useGateways();
  const authState = useAuthStore();

  useEffect(() => {
    if (authState.status === 'signedIn') {
      enqueueRepeatedTask(push, () => push.register(authState.session.token));
    } else if (authState.status === 'signedOut') {
      enqueueRepeatedTask(push, () => clearNotifications(push));
    }
  }, [authState, push]);
}
