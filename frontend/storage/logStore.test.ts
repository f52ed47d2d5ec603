import { getAccountStorage } from './accountStorage';
import { LogStore } from './logStore';
import { addCalendarDays, toCalendarDate } from '../domain/dates';
import { buildLogEntry } from '../tests/factories';
import { buildLogChange } from '../tests/writeFactories';

const storage = getAccountStorage('user-1');
const today = toCalendarDate(new Date());
const yesterday = addCalendarDays(today, -1);
const entries = ['first', 'second'].map((id) => buildLogEntry({ id, date: today }));

function getDays(logStore) {
  return logStore.store.getState().days;
}

async function readDaysAfterRestart() {
  const logStore = new LogStore(storage, jest.fn());
  await logStore.loadDays();
  return getDays(logStore);
}

/** Confirms `changes` while a fetch that returns `staleEntries` is in flight. */
async function refreshDuringChanges(staleEntries, changes) {
  const logStore = new LogStore(storage, async () => {
    for (const change of changes) await logStore.applyConfirmedChange(change);
    return staleEntries;
  });
  await logStore.refreshDays(today, today);
  return getDays(logStore)[today];
}

it('stores fetched days, the empty ones included', async () => {
  await new LogStore(storage, async () => entries).refreshDays(yesterday, today);
  expect(await readDaysAfterRestart()).toEqual({ [yesterday]: [], [today]: entries });
});

it('keeps two entries deleted while an older fetch is in flight', async () => {
  const deletions = entries.map((entry) => buildLogChange(entry.id, null));
  expect(await refreshDuringChanges(entries, deletions)).toEqual([]);
});

it('keeps an entry created while an older fetch is in flight', async () => {
  expect(await refreshDuringChanges([], [buildLogChange('first', entries[0])])).toEqual([entries[0]]);
});

it('stores a moved entry on its new date only', async () => {
  const logStore = new LogStore(storage, async () => entries);
  const movedEntry = { ...entries[0], date: yesterday };
  await logStore.refreshDays(yesterday, today);
  await logStore.applyConfirmedChange(buildLogChange('first', movedEntry));
  expect(await readDaysAfterRestart()).toEqual({ [yesterday]: [movedEntry], [today]: [entries[1]] });
});

it('keeps a day older than 90 days in memory only', async () => {
  const oldDate = addCalendarDays(today, -100);
  const logStore = new LogStore(storage, async () => []);
  await logStore.refreshDays(oldDate, oldDate);
  expect(getDays(logStore)).toEqual({ [oldDate]: [] });
  expect(await readDaysAfterRestart()).toEqual({});
});

it('removes expired days from storage at the start', async () => {
  const logStorage = storage.cache.createScope('log');
  await logStorage.writeValue(addCalendarDays(today, -100), []);
  await readDaysAfterRestart();
  expect(await logStorage.readAllValues()).toEqual({});
});
