import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { apiClient } from '../api/client';
import { getErrorStatus, isRetryableError } from '../api/errors';
import { i18n } from '../i18n';
import { showSnackbar } from '../store/feedbackStore';
import { resetPreferences } from '../store/preferencesStore';
import { useSyncSession } from '../sync/SyncProvider';
import { endSession } from './session';

function isTokenRevoked(): Promise<boolean> {
  return apiClient.get('/me').then(
    () => false,
    (error: unknown) => getErrorStatus(error) === 401,
  );
}

async function deleteAccount(): Promise<void> {
  try {
    await apiClient.delete('/me');
  } catch (error) {
    // If only the response was lost, the deletion has revoked the token.
    const isDeleted = isRetryableError(error) && (await isTokenRevoked());
    if (!isDeleted) throw error;
  }
}

/** Deletes the account on the server. The phone is cleared only after that has succeeded. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const syncSession = useSyncSession();
  return useMutation({
    mutationFn: deleteAccount,
    async onSuccess() {
      await Promise.all([syncSession.deleteLocalData(), endSession({ isSessionExpired: false })]);
      // The message appears on the sign-in screen, which is in the phone's language.
      resetPreferences();
      showSnackbar(i18n.t('settings:deletion.done'));
    },
  });
}
