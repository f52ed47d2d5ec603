import { QueryClient } from '@tanstack/react-query';

import { isRejection } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    /** `storageTier` stores a query's data on the phone, for offline use. */
    queryMeta: { storageTier?: 'settings' | 'essential' | 'cache' };
  }
}

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < 1 && !isRejection(error),
      },
      // An offline mutation fails at once and offers Retry. Writes that can wait use the write queue.
      mutations: { networkMode: 'always' },
    },
  });
}
