import { useQueryClient } from '@tanstack/react-query';

/** Returns the pull-to-refresh handler of a screen that shows several queries. */
export function useRefetchActiveQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ type: 'active' });
}
