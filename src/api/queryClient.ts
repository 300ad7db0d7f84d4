import { QueryClient } from '@tanstack/react-query';

import { isRetryableError } from './errors';

const MAX_QUERY_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        staleTime: 10_000,
        retry: (failureCount, error) =>
          failureCount < MAX_QUERY_RETRY_COUNT && isRetryableError(error),
      },
      // The default mode pauses an offline mutation and sends it later, which is wrong for a command.
      mutations: { networkMode: 'always' },
    },
  });
}
