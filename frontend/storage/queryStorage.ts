/** Stores the queries that have a `storageTier`, one per key: Android limits a key to about 2 MB. */
import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

import { type AccountStorage, writeServerCopy } from './accountStorage';

const TIERS = ['settings', 'essential', 'cache'] as const;
/** The bound of the cache tier. Its queries, such as an opened recipe, are about 5 KB each. */
export const MAX_CACHED_QUERY_COUNT = 150;

type StoredQuery = { queryKey: QueryKey; data: unknown; updatedAt: number };

export async function restoreQueries(queryClient: QueryClient, storage: AccountStorage): Promise<void> {
  for (const storageTier of TIERS) {
    const storedQueries = await storage[storageTier].createScope('query').readAllValues<StoredQuery>();
    for (const { queryKey, data, updatedAt } of Object.values(storedQueries)) {
      queryClient.getQueryCache().build(queryClient, { queryKey, gcTime: Infinity, meta: { storageTier } });
      queryClient.setQueryData(queryKey, data, { updatedAt });
    }
  }
  await queryClient.invalidateQueries();
}

function evictOldestQueries(queryClient: QueryClient): void {
  const queryCache = queryClient.getQueryCache();
  queryCache
    .findAll({ type: 'inactive', predicate: (query) => query.meta?.storageTier === 'cache' })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(MAX_CACHED_QUERY_COUNT)
    .forEach((query) => queryCache.remove(query));
}

/** Mirrors later changes to `storage`. Returns a function that unsubscribes. */
export function persistQueries(queryClient: QueryClient, storage: AccountStorage): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    const { meta, queryKey, queryHash, state }: Query = event.query;
    if (!meta?.storageTier) return;
    const scope = storage[meta.storageTier].createScope('query');
    if (event.type === 'removed') {
      void scope.removeValue(queryHash);
    } else if (event.type === 'updated' && event.action.type === 'success') {
      const storedQuery: StoredQuery = { queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
      void writeServerCopy(scope, queryHash, storedQuery);
      evictOldestQueries(queryClient);
    }
  });
}

/** Spread one of these into a query's options to keep its data on the phone. */
export const settingsQueryOptions = { gcTime: Infinity, meta: { storageTier: 'settings' } } as const;
export const essentialQueryOptions = { gcTime: Infinity, meta: { storageTier: 'essential' } } as const;
export const cachedQueryOptions = { gcTime: Infinity, meta: { storageTier: 'cache' } } as const;
