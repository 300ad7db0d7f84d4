import {
  queryOptions,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type Mutation,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { apiClient } from '../api/client';
import type { User, UserUpdate } from '../api/schema';
import { getSession } from '../auth/authStore';
import { i18n } from '../i18n';
import { getErrorMessage } from '../i18n/errorMessages';
import { showSnackbar } from '../store/feedbackStore';
import { applyUserPreferences } from '../store/preferencesStore';

const UPDATE_MUTATION_KEY = ['updateUser'];
const PENDING_UPDATE_FILTERS = { mutationKey: UPDATE_MUTATION_KEY, status: 'pending' } as const;

/** The user as the server last reported it, without pending updates. */
export const userQuery = queryOptions({
  queryKey: ['user'],
  meta: { dependsOnCollection: true },
  queryFn: async ({ signal }) => (await apiClient.get<User>('/me', { signal })).data,
});

function getUpdate(mutation: Mutation): UserUpdate {
  return mutation.state.variables as UserUpdate;
}

function applyUpdates(user: User, updates: UserUpdate[]): User {
  return Object.assign({}, user, ...updates);
}

/** `data` includes the pending updates, so an update applies at once and a failed one reverts. */
export function useUser(): UseQueryResult<User> {
  const pendingUpdates = useMutationState({ filters: PENDING_UPDATE_FILTERS, select: getUpdate });
  const select = useCallback((user: User) => applyUpdates(user, pendingUpdates), [pendingUpdates]);
  return useQuery({ ...userQuery, select });
}

function reportFailedUpdate(queryClient: QueryClient, error: Error, update: UserUpdate): void {
  const user = queryClient.getQueryData(userQuery.queryKey);
  if (!getSession()) return;
  const otherUpdates = queryClient
    .getMutationCache()
    .findAll(PENDING_UPDATE_FILTERS)
    .map(getUpdate)
    .filter((pendingUpdate) => pendingUpdate !== update);
  // A failed change of language must revert before the message is translated.
  if (user) applyUserPreferences(applyUpdates(user, otherUpdates));
  showSnackbar(i18n.t('settings:notSaved', { reason: getErrorMessage(error) }));
}

/** Sends updates one at a time, in order. It reports a failure to the user. */
export function useUpdateUser(): UseMutationResult<User, Error, UserUpdate> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: UPDATE_MUTATION_KEY,
    scope: { id: 'user' },
    mutationFn: async (update) => (await apiClient.patch<User>('/me', update)).data,
    onSuccess(user) {
      queryClient.setQueryData(userQuery.queryKey, user);
      // A refetch that started before the update would overwrite it, so it is restarted.
      if (queryClient.isFetching(userQuery) > 0) void queryClient.refetchQueries(userQuery);
    },
    onError: (error, update) => reportFailedUpdate(queryClient, error, update),
  });
}
