import { applyChangesToDay, applyChangeToDay, getMealEntries, getMealForHour, sumKcal } from './logDays';
import { buildLogEntry } from '../tests/factories';
import { buildLogChange } from '../tests/writeFactories';

const entry = buildLogEntry();
const otherEntry = buildLogEntry({ id: 'entry-2' });

it('keeps the position of an edited entry', () => {
  const editedEntry = { ...entry, grams: 10 };
  expect(applyChangeToDay(entry.date, [entry, otherEntry], buildLogChange(entry.id, editedEntry))).toEqual([
    editedEntry,
    otherEntry,
  ]);
});

it('moves an entry from one date to another', () => {
  const change = buildLogChange(entry.id, { ...entry, date: '2027-01-07' });
  expect(applyChangeToDay(entry.date, [entry], change)).toEqual([]);
  expect(applyChangeToDay('2027-01-07', [], change)).toEqual([change.item]);
});

it('shows an entry once when it is both confirmed and queued', () => {
  expect(applyChangeToDay(entry.date, [entry], buildLogChange(entry.id, entry))).toEqual([entry]);
});

it('returns the same array for a change to another date', () => {
  const entries = [otherEntry];
  expect(applyChangeToDay('2027-01-01', entries, buildLogChange(entry.id, entry))).toBe(entries);
});

it('applies changes in order', () => {
  const changes = [buildLogChange(entry.id, entry), buildLogChange(entry.id, null)];
  expect(applyChangesToDay(entry.date, [], changes)).toEqual([]);
});

it('leaves supplement doses out of a meal', () => {
  expect(getMealEntries([entry, { ...otherEntry, isSupplement: true }], 'lunch')).toEqual([entry]);
});

it('sums the known kcal', () => {
  expect(sumKcal([entry, { ...otherEntry, nutrients: {} }])).toBe(174);
});

it.each([
  [1, 'snack'],
  [7, 'breakfast'],
  [13, 'lunch'],
  [17, 'snack'],
  [20, 'dinner'],
])('maps hour %p to %s', (hour, expected) => {
  expect(getMealForHour(hour)).toBe(expected);
});
