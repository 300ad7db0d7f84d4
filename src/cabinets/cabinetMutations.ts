import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { apiClient } from '../api/client';
import type { Cabinet, CabinetUpdate } from '../api/schema';
import { cabinetsQuery, storeCabinet } from './cabinetQueries';

export function useUpdateCabinet(
  cabinetId: string,
): UseMutationResult<Cabinet, Error, CabinetUpdate> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (changes) =>
      (await apiClient.patch<Cabinet>(`/cabinets/${cabinetId}`, changes)).data,
    onSuccess: (cabinet) => storeCabinet(queryClient, cabinet),
  });
}

/** `onRemoved` runs before the cabinet leaves the cache, so that its screens can close first. */
export function useRemoveCabinet(
  cabinetId: string,
  onRemoved: () => void,
): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => apiClient.delete(`/cabinets/${cabinetId}`),
    onSuccess: () => {
      onRemoved();
      queryClient.setQueryData(cabinetsQuery.queryKey, (cabinets) =>
        cabinets?.filter(({ id }) => id !== cabinetId),
      );
      queryClient.removeQueries({ queryKey: ['charts', cabinetId] });
      queryClient.removeQueries({ queryKey: ['care', cabinetId] });
      // The cabinet's items, reminders and alerts change too.
      void queryClient.invalidateQueries();
    },
  });
}
