import { createHash } from 'node:crypto';

import type { ApiCall } from '../../api/operations';
import { LOG_LIST_NAME } from '../../domain/logDays';
import type { NewWrite } from '../../storage/writeQueue';

/** `expectedState` is what backend/tests/system/write_faults.sql records when the write is committed. */
type PlannedWrite = { write: NewWrite; expectedState: string };

/** Returns a function that gives a repeatable series of integers in [0, limit). */
export function createRandomGenerator(seed: string) {
  let callCount = 0;
  return (limit: number) =>
    createHash('sha256').update(`${seed}:${callCount++}`).digest().readUInt32BE() % limit;
}

function planWrite(
  listName: string,
  itemId: string,
  item,
  state: string | number,
  call: ApiCall,
): PlannedWrite {
  return {
    write: { call, change: { listName, itemId, item }, label: itemId },
    expectedState: `${itemId} ${state}`,
  };
}

function buildId(number: number) {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

/** A custom food, and an entry of it that is edited, deleted and restored. Each write needs the one before. */
function planEntrySeries(number: number, date: string): PlannedWrite[] {
  const [foodId, id] = [buildId(2 * number), buildId(2 * number + 1)];
  const food = { name: `Food ${number}`, per100g: { kcal: 100 } };
  const entry = { id, date, meal: 'lunch' as const, foodId, grams: 100 };
  const path = { entry_id: id };
  const planEdit = (grams: number) =>
    planWrite(LOG_LIST_NAME, id, { ...entry, grams }, grams, {
      operation: 'updateLogEntry',
      options: { path, body: { grams } },
    });
  return [
    planWrite('customFoods', foodId, { id: foodId, ...food }, food.name, {
      operation: 'saveCustomFood',
      options: { path: { food_id: foodId }, body: food },
    }),
    planWrite(LOG_LIST_NAME, id, entry, 100, { operation: 'createLogEntry', options: { body: entry } }),
    planEdit(150),
    planEdit(200),
    planWrite(LOG_LIST_NAME, id, null, 'deleted', { operation: 'deleteLogEntry', options: { path } }),
    planWrite(LOG_LIST_NAME, id, { ...entry, grams: 200 }, 200, {
      operation: 'restoreLogEntry',
      options: { path },
    }),
    planEdit(250),
  ];
}

function planWeightSeries(number: number, date: string): PlannedWrite[] {
  const entry = { id: buildId(2 * number), date, kg: 60 };
  const { id } = entry;
  return [
    planWrite('weightEntries', id, entry, entry.kg, {
      operation: 'createWeightEntry',
      options: { body: entry },
    }),
    planWrite('weightEntries', id, null, 'deleted', {
      operation: 'deleteWeightEntry',
      options: { path: { entry_id: id } },
    }),
  ];
}

/** Each series ends at a random write, so the items end in every possible state. */
export function planWrites(seed: string, writeCount: number, date: string): PlannedWrite[] {
  const getRandomInteger = createRandomGenerator(seed);
  const writes: PlannedWrite[] = [];
  while (writes.length < writeCount) {
    const planSeries = getRandomInteger(4) === 0 ? planWeightSeries : planEntrySeries;
    const series = planSeries(writes.length, date);
    writes.push(...series.slice(0, 1 + getRandomInteger(series.length)));
  }
  return writes.slice(0, writeCount);
}
