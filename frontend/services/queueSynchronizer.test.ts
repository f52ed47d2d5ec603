import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError } from 'axios';
import fc from 'fast-check';
import sortedUniq from 'lodash/sortedUniq';

import { QueueSynchronizer } from './queueSynchronizer';
import { buildApiError } from '../tests/factories';
import { buildLogChange, buildWrite, listQueuedIds, loadQueue } from '../tests/writeFactories';

const ERRORS = {
  offline: new AxiosError('Network Error'),
  serverError: buildApiError(500, 'server_error'),
  unauthorized: buildApiError(401, 'unauthorized'),
  rateLimited: buildApiError(429, 'rate_limited'),
};

async function startApp(sendCall, callbacks = {}) {
  const queue = await loadQueue();
  const options = { queue, sendCall, applyConfirmedChange: jest.fn(), refetchItem: jest.fn(), ...callbacks };
  const stopSending = new QueueSynchronizer(options).startSending();
  return { queue, stopSending };
}

async function sendWrites(sendCall, writes, callbacks = {}) {
  const { queue } = await startApp(sendCall, callbacks);
  await Promise.all(writes.map((write) => queue.enqueueWrite(write)));
  await jest.runAllTimersAsync();
  return queue;
}

/** Each request meets the next of `faults`, and succeeds after the last one. A write's id is its step's index. */
async function runScenario(steps, faults) {
  await AsyncStorage.clear();
  const remainingFaults = [...faults];
  const storedIds = [];
  const confirmedIds = [];

  async function sendCall({ options: { body } }) {
    const fault = remainingFaults.shift();
    if (fault in ERRORS) throw ERRORS[fault];
    if (steps[body.id] === 'invalidWrite') throw buildApiError(422, 'validation_failed');
    storedIds.push(body.id);
    await new Promise((resolve) => setTimeout(resolve, 400));
    if (fault === 'lostResponse') throw ERRORS.offline;
    return body;
  }

  const applyConfirmedChange = async (change) => confirmedIds.push(change.itemId);
  const restartApp = () => startApp(sendCall, { applyConfirmedChange });
  let app = await restartApp();
  for (const [index, step] of steps.entries()) {
    if (step === 'wait') {
      await jest.advanceTimersByTimeAsync(1_000);
    } else if (step === 'restart') {
      app.stopSending();
      app = await restartApp();
    } else {
      await app.queue.enqueueWrite(buildWrite(index));
    }
  }
  await jest.runAllTimersAsync();
  app.stopSending();
  return { storedIds, confirmedIds, queuedIds: listQueuedIds(await loadQueue()) };
}

function assertForAllScenarios(checkResult) {
  const arraySize = { maxLength: 25, size: 'max' };
  const property = fc.asyncProperty(
    fc.array(fc.constantFrom('validWrite', 'invalidWrite', 'wait', 'restart'), arraySize),
    fc.array(fc.constantFrom('none', 'lostResponse', ...Object.keys(ERRORS)), arraySize),
    async (steps, faults) => {
      const listIds = (stepName) => [...steps.keys()].filter((index) => steps[index] === stepName);
      checkResult({
        ...(await runScenario(steps, faults)),
        validIds: listIds('validWrite'),
        invalidIds: listIds('invalidWrite'),
      });
    },
  );
  return fc.assert(property, { seed: 1, numRuns: 30 });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('under any network faults and restarts', () => {
  // `sortedUniq` removes only consecutive repeats, which the idempotency key makes harmless.
  it('sends every write in order, and never repeats one after its successor', () =>
    assertForAllScenarios(({ storedIds, validIds }) => expect(sortedUniq(storedIds)).toEqual(validIds)));

  it('confirms every stored write in order', () =>
    assertForAllScenarios(({ confirmedIds, validIds }) =>
      expect(sortedUniq(confirmedIds)).toEqual(validIds),
    ));

  it('leaves exactly the rejected writes in the queue', () =>
    assertForAllScenarios(({ queuedIds, invalidIds }) => expect(queuedIds).toEqual(invalidIds)));
});

it("replaces the provisional item with the server's", async () => {
  const applyConfirmedChange = jest.fn();
  const storedItem = { id: 'entry', name: 'Lentils' };
  await sendWrites(async () => storedItem, [buildWrite('entry')], { applyConfirmedChange });
  expect(applyConfirmedChange).toHaveBeenCalledWith(buildLogChange('entry', storedItem));
});

it('confirms the deletion of an item that the server does not have', async () => {
  const deletion = { ...buildWrite('entry'), change: buildLogChange('entry', null) };
  const queue = await sendWrites(() => Promise.reject(buildApiError(404, 'not_found')), [deletion]);
  expect(listQueuedIds(queue)).toEqual([]);
});

describe('when an earlier copy of a write was applied', () => {
  const sendCall = () => Promise.reject(buildApiError(409, 'already_applied'));

  it('confirms the write', async () => {
    expect(listQueuedIds(await sendWrites(sendCall, [buildWrite('entry')]))).toEqual([]);
  });

  it('refetches its item', async () => {
    const refetchItem = jest.fn();
    await sendWrites(sendCall, [buildWrite('entry')], { refetchItem });
    expect(refetchItem).toHaveBeenCalledWith(buildWrite('entry').change);
  });
});

it('sends the retry of a rejected write with a new idempotency key', async () => {
  const sendCall = jest.fn().mockRejectedValueOnce(buildApiError(409, 'supplement_limit_reached'));
  const queue = await sendWrites(sendCall, [buildWrite('entry')]);
  await queue.setRejection(queue.store.getState().writes[0], null);
  await jest.runAllTimersAsync();
  expect(new Set(sendCall.mock.calls.map(([, idempotencyKey]) => idempotencyKey)).size).toBe(2);
});

it('doubles the retry delay up to 30 seconds', async () => {
  const startTime = Date.now();
  const attemptSeconds = [];
  await sendWrites(async () => {
    attemptSeconds.push((Date.now() - startTime) / 1000);
    if (attemptSeconds.length < 8) throw ERRORS.offline;
  }, [buildWrite('entry')]);
  expect(attemptSeconds).toEqual([0.1, 1.1, 3.1, 7.1, 15.1, 31.1, 61.1, 91.1]);
});
