import { useEffect } from 'react';

import { useSyncSession } from '../sync/SyncProvider';
import { useAuthStore } from './authStore';

/** Clears this phone when the server reports that the account was deleted on another one. */
export function useDeletedAccountCleanup(): void {
  const syncSession = useSyncSession();
  useEffect(
    // The subscription runs before React unmounts the signed-in screens and closes the session.
    () =>
      useAuthStore.subscribe((state) => {
        if (state.status === 'signedOut' && state.isAccountDeleted)
          void syncSession.deleteLocalData();
      }),
    [syncSession],
  );
}
