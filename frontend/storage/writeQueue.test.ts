import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { getAccountStorage, removeServerCopies } from './accountStorage';
import { buildWrite, listQueuedIds, loadQueue } from '../tests/writeFactories';

it('keeps its order through any sequence of enqueues, removals and restarts', async () => {
  const steps = fc.array(fc.constantFrom('enqueue', 'enqueue', 'remove', 'restart'), {
    maxLength: 60,
    size: 'max',
  });
  const property = fc.asyncProperty(steps, async (stepNames) => {
    await AsyncStorage.clear();
    let queue = await loadQueue();
    const expectedIds = [];
    for (const [index, stepName] of stepNames.entries()) {
      if (stepName === 'restart') {
        queue = await loadQueue();
      } else if (stepName === 'enqueue') {
        await queue.enqueueWrite(buildWrite(`entry-${index}`));
        expectedIds.push(`entry-${index}`);
      } else if (expectedIds.shift()) {
        await queue.removeWrite(queue.getNextWrite());
      }
    }
    expect(listQueuedIds(queue)).toEqual(expectedIds);
  });
  await fc.assert(property, { seed: 1 });
});

it('outlives a sign-out, for its own account only', async () => {
  await (await loadQueue('user-1')).enqueueWrite(buildWrite('entry'));
  await removeServerCopies('user-1');
  expect(listQueuedIds(await loadQueue('user-2'))).toEqual([]);
  expect(listQueuedIds(await loadQueue('user-1'))).toEqual(['entry']);
});

it('drops the cache to store a write when the storage is full', async () => {
  const { cache } = getAccountStorage('user-1');
  await cache.writeValue('recipe', {});
  const queue = await loadQueue();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));
  await queue.enqueueWrite(buildWrite('entry'));
  expect(listQueuedIds(await loadQueue())).toEqual(['entry']);
  expect(await cache.readAllValues()).toEqual({});
});

it('does not show a write that cannot be stored', async () => {
  const queue = await loadQueue();
  const error = new Error('disk is full');
  AsyncStorage.setItem.mockRejectedValueOnce(error).mockRejectedValueOnce(error);
  await expect(queue.enqueueWrite(buildWrite('entry'))).rejects.toBe(error);
  expect(listQueuedIds(queue)).toEqual([]);
});
