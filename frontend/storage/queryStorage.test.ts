import { getAccountStorage, removeServerCopies } from './accountStorage';
import {
  cachedQueryOptions,
  essentialQueryOptions,
  MAX_CACHED_QUERY_COUNT,
  persistQueries,
  restoreQueries,
  settingsQueryOptions,
} from './queryStorage';
import { createQueryClient } from '../api/queryClient';

const storage = getAccountStorage('user-1');

async function fetchQueries(queries) {
  const queryClient = createQueryClient();
  const unsubscribe = persistQueries(queryClient, storage);
  for (const options of queries) {
    await queryClient.fetchQuery({ queryFn: () => 'data', ...options });
    Date.now.mockReturnValue(Date.now() + 1);
  }
  unsubscribe();
}

async function restoreClient(accountStorage = storage) {
  const queryClient = createQueryClient();
  await restoreQueries(queryClient, accountStorage);
  return queryClient;
}

beforeEach(() => jest.spyOn(Date, 'now'));
afterEach(() => Date.now.mockRestore());

it('restores a stored query as stale data', async () => {
  await fetchQueries([{ queryKey: ['targets'], ...essentialQueryOptions }]);
  expect((await restoreClient()).getQueryState(['targets'])).toMatchObject({
    data: 'data',
    isInvalidated: true,
  });
});

it('restores a query of the settings tier after a sign-out', async () => {
  await fetchQueries([{ queryKey: ['shoppingList'], ...settingsQueryOptions }]);
  await removeServerCopies('user-1');
  expect((await restoreClient()).getQueryData(['shoppingList'])).toBe('data');
});

it('does not store a query without a tier', async () => {
  await fetchQueries([{ queryKey: ['threads'] }]);
  expect((await restoreClient()).getQueryData(['threads'])).toBeUndefined();
});

it("does not restore another account's query", async () => {
  await fetchQueries([{ queryKey: ['targets'], ...essentialQueryOptions }]);
  expect((await restoreClient(getAccountStorage('user-2'))).getQueryData(['targets'])).toBeUndefined();
});

it('evicts the oldest query of the cache tier only', async () => {
  const cachedQueries = Array.from({ length: MAX_CACHED_QUERY_COUNT + 1 }, (_, index) => ({
    queryKey: [index],
    ...cachedQueryOptions,
  }));
  await fetchQueries([{ queryKey: ['targets'], ...essentialQueryOptions }, ...cachedQueries]);
  const queryClient = await restoreClient();
  expect(['targets', 0, 1].map((key) => queryClient.getQueryData([key]))).toEqual([
    'data',
    undefined,
    'data',
  ]);
});
