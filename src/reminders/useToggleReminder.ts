import { onlineManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { apiClient } from '../api/client';
import type { CompletionCreate, Reminder } from '../api/schema';
import { getErrorMessage } from '../i18n/errorMessages';
import { showSnackbar } from '../store/feedbackStore';
import { userQuery } from '../users/userQueries';
import { getToday } from '../utils/dates';
import { remindersQuery, storeReminder, updateReminder } from './reminderQueries';
import { applyCompletion, isReminderDone } from './reminderSchedule';

/** A completed row moves away, so the second half of a double tap would hit the next reminder. */
const DOUBLE_TAP_INTERVAL_MS = 400;
const TOGGLE_MUTATION_KEY = ['toggleReminder'];

/** The ids of inspection completions without a response yet, by reminder id and due time. */
const unconfirmedCompletionIds = new Map<string, string>();

interface Toggle {
  reminder: Reminder;
  isDone: boolean;
}

async function completeReminder({ id, kind, dueAt }: Reminder): Promise<Reminder> {
  const key = `${id}/${dueAt}`;
  const completion: CompletionCreate = {
    id: unconfirmedCompletionIds.get(key) ?? randomUUID(),
    completedOn: getToday(),
  };
  // A second attempt after a lost response repeats the id, so the points count once.
  if (kind === 'inspection') unconfirmedCompletionIds.set(key, completion.id);
  const { data } = await apiClient.post<Reminder>(`/reminders/${id}/completions`, completion);
  unconfirmedCompletionIds.delete(key);
  return data;
}

/** Returns a function that completes a reminder or reopens it, and shows the result at once. */
export function useToggleReminder(): (reminder: Reminder) => void {
  const { t } = useTranslation('reminders');
  const queryClient = useQueryClient();
  const lastToggleTime = useRef(0);

  const { mutate } = useMutation({
    mutationKey: TOGGLE_MUTATION_KEY,
    // Sends the requests one at a time, so that an undo cannot overtake its completion.
    scope: { id: 'reminders' },
    mutationFn: ({ reminder, isDone }: Toggle) =>
      isDone ? completeReminder(reminder) : updateReminder(reminder.id, { done: false }),
    onMutate: ({ reminder, isDone }) =>
      storeReminder(
        queryClient,
        isDone
          ? applyCompletion(reminder, Date.now())
          : { ...reminder, done: false, lastCompletedOn: null },
      ),
    onSuccess(_savedReminder, { reminder, isDone }) {
      if (reminder.kind === 'inspection') {
        showSnackbar(t('inspectionLogged'));
        void queryClient.invalidateQueries(userQuery);
      } else if (reminder.kind === 'scheduled' && isDone) {
        showSnackbar(t('markedDone'), {
          label: t('undo'),
          onPress: () => undoCompletion(reminder),
        });
      }
    },
    async onError(error, { reminder }) {
      await storeReminder(queryClient, reminder);
      showSnackbar(getErrorMessage(error));
    },
    onSettled() {
      // An earlier refetch would briefly revert the toggles that are still pending.
      const isLastToggle = queryClient.isMutating({ mutationKey: TOGGLE_MUTATION_KEY }) === 1;
      if (isLastToggle) void queryClient.invalidateQueries(remindersQuery);
    },
  });

  function undoCompletion(reminder: Reminder): void {
    mutate({ reminder: { ...reminder, done: true }, isDone: false });
  }

  return (reminder) => {
    const currentTime = Date.now();
    if (Math.abs(currentTime - lastToggleTime.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastToggleTime.current = currentTime;
    if (!onlineManager.isOnline()) return showSnackbar(t('needsConnection'));
    const isDone = !isReminderDone(reminder, currentTime);
    if (!isDone && reminder.kind === 'inspection') return showSnackbar(t('alreadyInspected'));
    void Haptics.selectionAsync();
    mutate({ reminder, isDone });
  };
}
