import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import times from 'lodash/times';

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

describe('when the storage is full', () => {
  const { cache, foods } = getAccountStorage('user-1');

  async function enqueueWithFailures(queue, failureCount) {
    await Promise.all([cache.writeValue('recipe', {}), foods.writeValue('common', [])]);
    times(failureCount, () => AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full')));
    await queue.enqueueWrite(buildWrite('entry'));
  }

  it('drops the cache to store a write, and keeps the foods', async () => {
    await enqueueWithFailures(await loadQueue(), 1);
    expect(listQueuedIds(await loadQueue())).toEqual(['entry']);
    expect([await cache.readAllValues(), await foods.readAllValues()]).toEqual([{}, { common: [] }]);
  });

  it('drops the foods if the write still does not fit', async () => {
    await enqueueWithFailures(await loadQueue(), 2);
    expect(listQueuedIds(await loadQueue())).toEqual(['entry']);
    expect(await foods.readAllValues()).toEqual({});
  });

  it('does not show a write that cannot be stored', async () => {
    const queue = await loadQueue();
    await expect(enqueueWithFailures(queue, 3)).rejects.toThrow('disk is full');
    expect(listQueuedIds(queue)).toEqual([]);
  });
});
