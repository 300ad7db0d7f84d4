import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { apiClient } from '../api/client';
import type { Reminder, ReminderUpdate } from '../api/schema';

export const remindersQuery = queryOptions({
  queryKey: ['reminders'],
  queryFn: async ({ signal }) => (await apiClient.get<Reminder[]>('/reminders', { signal })).data,
});

export function useReminders(): UseQueryResult<Reminder[]> {
  return useQuery(remindersQuery);
}

/** Adds or replaces one reminder. A fetch in flight is cancelled, since its data is older. */
export async function storeReminder(queryClient: QueryClient, reminder: Reminder): Promise<void> {
  await queryClient.cancelQueries(remindersQuery);
  queryClient.setQueryData(remindersQuery.queryKey, (reminders) =>
    reminders?.some(({ id }) => id === reminder.id)
      ? reminders.map((cached) => (cached.id === reminder.id ? reminder : cached))
      : reminders && [...reminders, reminder],
  );
}

export async function updateReminder(id: string, changes: ReminderUpdate): Promise<Reminder> {
  return (await apiClient.patch<Reminder>(`/reminders/${id}`, changes)).data;
}

/** Updates `reminderId`, or creates a reminder without it. */
export function useSaveReminder(
  reminderId: string | undefined,
): UseMutationResult<Reminder, Error, ReminderUpdate> {
  const queryClient = useQueryClient();
  // One id for all attempts, so that saving again after a lost response creates no duplicate.
  const [newId] = useState(() => randomUUID());
  const [hasFailed, setHasFailed] = useState(false);

  return useMutation({
    async mutationFn(fields) {
      if (reminderId) return updateReminder(reminderId, fields);
      const { data } = await apiClient.post<Reminder>('/reminders', { ...fields, id: newId });
      // The server ignores a repeated id, and `fields` may have changed since the failed attempt.
      return hasFailed ? updateReminder(newId, fields) : data;
    },
    onError: () => setHasFailed(true),
    async onSuccess(reminder) {
      await storeReminder(queryClient, reminder);
      void queryClient.invalidateQueries(remindersQuery);
    },
  });
}

export function useDeleteReminder(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (reminderId) => apiClient.delete(`/reminders/${reminderId}`),
    onSuccess(_response, reminderId) {
      queryClient.setQueryData(remindersQuery.queryKey, (reminders) =>
        reminders?.filter(({ id }) => id !== reminderId),
      );
    },
    onSettled: () => void queryClient.invalidateQueries(remindersQuery),
  });
}
