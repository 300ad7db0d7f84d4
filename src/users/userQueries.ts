import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { apiClient } from '../api/client';
import type { User, UserUpdate } from '../api/schema';

export const userQuery = queryOptions({
  queryKey: ['user'],
  meta: { dependsOnCollection: true },
  queryFn: async ({ signal }) => (await apiClient.get<User>('/me', { signal })).data,
});

export function useUser(): UseQueryResult<User> {
  return useQuery(userQuery);
}

export function useUpdateUser(): UseMutationResult<User, Error, UserUpdate> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (changes) => (await apiClient.patch<User>('/me', changes)).data,
    onSuccess: (user) => queryClient.setQueryData(userQuery.queryKey, user),
  });
}
