import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../store/feedbackStore';
import { useSyncSession } from '../sync/SyncProvider';
import { revokeSession } from './session';

/** Returns a function that signs out and clears the phone. It asks first if edits would be lost. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation(['sync', 'auth']);
  const syncSession = useSyncSession();

  return async () => {
    const count = syncSession.queue.listEdits().length;
    const canSignOut =
      count === 0 ||
      (await requestConfirmation({
        title: t('signOut.title'),
        message: t('signOut.message', { count }),
        confirmLabel: t('auth:signOut'),
        isDestructive: true,
      }));
    if (canSignOut) await Promise.all([syncSession.deleteLocalData(), revokeSession()]);
  };
}
