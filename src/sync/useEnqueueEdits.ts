import * as Haptics from 'expo-haptics';

import { i18n } from '../i18n';
import { showSnackbar } from '../store/feedbackStore';
import type { Edit } from './edits';
import { useSyncSession } from './SyncProvider';

type EnqueueEdits = (itemName: string, edits: Edit[] | Promise<Edit[]>) => Promise<boolean>;

/** The function resolves to true once the edits are on disk. It reports a failure to the user. */
export function useEnqueueEdits(): EnqueueEdits {
  const { queue } = useSyncSession();
  return async (itemName, edits) => {
    try {
      await queue.enqueueEdits(itemName, await edits);
    } catch {
      showSnackbar(i18n.t('sync:writeFailed'));
      return false;
    }
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    return true;
  };
}
