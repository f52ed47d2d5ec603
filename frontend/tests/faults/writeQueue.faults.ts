/**
 * The app's queue and synchroniser send writes to a real API process. FaultProxy injects the network and
 * process faults. Triggers in the test's own database cause the API's 500s and cut its connections.
 */
import { setTimeout as sleep } from 'node:timers/promises';

import nodeAxios from 'axios/dist/node/axios.cjs';
import chunk from 'lodash/chunk';

import { ApiProcess, runDatabaseCommand } from './apiProcess';
import { type Fault, FaultProxy } from './faultProxy';
import { createRandomGenerator, planWrites } from './plannedWrites';
import { configureApiClient, setSessionToken } from '../../api/client';
import { listLogEntries, type LogEntryRead, registerUser } from '../../api/generated';
import { client } from '../../api/generated/client.gen';
import { toCalendarDate } from '../../domain/dates';
import { loadAccountData, startSynchronization } from '../../services/accountData';

const SEED = process.env.FAULT_SEED ?? '1';
const WRITE_COUNT = 1_000;
const BATCH_SIZE = 50;
const RUN_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 5;
const MAX_DELAY_LENGTH = 8;
const DATE = toCalendarDate(new Date());
/** Each one affects 3% of the requests. */
const RANDOM_FAULTS: Fault[] = [
  'dropRequest',
  'delayRequest',
  'dropResponse',
  'replaceResponseWith500',
  'restartAppBeforeCommit',
  'restartAppAfterCommit',
];
/** Starting the API takes seconds, so it is killed at these request numbers only. */
const API_KILLS: Record<number, Fault> = { 400: 'killApiDuringRequest', 800: 'killApiAfterCommit' };

const plannedWrites = planWrites(SEED, WRITE_COUNT, DATE);
const getRandomInteger = createRandomGenerator(`faults:${SEED}`);
let requestCount = 0;
let isInjectingFaults = false;
let userId: string;
let api: ApiProcess;
let proxy: FaultProxy;
let app: ReturnType<typeof startApp>;
let serverEntries: LogEntryRead[];

function getNextFault() {
  if (!isInjectingFaults) return undefined;
  requestCount += 1;
  return API_KILLS[requestCount] ?? RANDOM_FAULTS[getRandomInteger(33)];
}

function getDelayLength() {
  return 1 + getRandomInteger(MAX_DELAY_LENGTH);
}

async function startApp() {
  const data = await loadAccountData(userId);
  return { ...data, stopSynchronization: startSynchronization(data) };
}

/** Discards everything that the app holds in memory. Only the phone's storage remains. */
function restartApp() {
  app = app.then(({ stopSynchronization }) => stopSynchronization()).then(startApp);
  return app;
}

async function listQueuedWrites() {
  return (await app).queue.store.getState().writes;
}

/** Fake timers let the synchroniser's own retries run without their delay. */
async function waitForPendingCount(maxCount: number) {
  while ((await listQueuedWrites()).filter((write) => write.rejectionCode === null).length > maxCount) {
    await sleep(POLL_INTERVAL_MS);
    jest.advanceTimersByTime(1_000);
  }
}

beforeAll(async () => {
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'] });
  api = new ApiProcess(runDatabaseCommand('create'));
  proxy = new FaultProxy({ api, restartApp, getNextFault, getDelayLength });
  await api.startProcess();
  configureApiClient(await proxy.startServer());
  client.setConfig({ adapter: nodeAxios.getAdapter('http'), proxy: false, timeout: 0 });
  const body = { email: 'ana@example.com', password: 'correct horse battery', displayName: 'Ana' };
  const { token, user } = (await registerUser({ body })).data;
  setSessionToken(token);
  userId = user.id;
  app = startApp();

  isInjectingFaults = true;
  for (const batch of chunk(plannedWrites, BATCH_SIZE)) {
    for (const { write } of batch) await (await app).queue.enqueueWrite(write);
    await waitForPendingCount(BATCH_SIZE);
  }
  await waitForPendingCount(0);
  isInjectingFaults = false;
  await restartApp();
  serverEntries = (await listLogEntries({ query: { startDate: DATE, endDate: DATE } })).data;
}, RUN_TIMEOUT_MS);

afterAll(async () => {
  (await app)?.stopSynchronization();
  proxy.stopServer();
  await api.killProcess();
  runDatabaseCommand('drop');
});

it('commits each of 1,000 writes exactly once and in order', () => {
  expect(runDatabaseCommand('list-changes')).toEqual(plannedWrites.map((write) => write.expectedState));
});

it('leaves no pending or rejected write in the queue', async () => {
  expect(await listQueuedWrites()).toEqual([]);
});

it('stores the same log on the phone as on the server', async () => {
  expect((await app).logStore.store.getState().days[DATE]).toEqual(serverEntries);
});

it('meets every kind of fault', () => {
  expect(new Set(proxy.injectedFaults)).toEqual(new Set([...RANDOM_FAULTS, ...Object.values(API_KILLS)]));
  expect(proxy.apiStatuses).toEqual(expect.arrayContaining([500, 503]));
});

it('reaches the database again at the first request after cut connections, without an API restart', () => {
  const statusesAfterCuts = proxy.apiStatuses.filter((_, index) => proxy.apiStatuses[index - 1] === 503);

  expect(statusesAfterCuts).not.toContain(503);
  expect(api.startCount).toBe(1 + Object.keys(API_KILLS).length);
});
