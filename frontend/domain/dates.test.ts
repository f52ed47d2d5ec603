import { addCalendarDays, clampEntryDate, listDates, listWeekDates, toCalendarDate } from './dates';

it.each([0, 23])('gives the local date at hour %p', (hour) => {
  expect(toCalendarDate(new Date(2027, 0, 8, hour, 30))).toBe('2027-01-08');
});

it.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
])('moves %s by %p days to %s', (date, dayCount, expected) => {
  expect(addCalendarDays(date, dayCount)).toBe(expected);
});

it('lists both ends of a date range', () => {
  expect(listDates('2027-03-27', '2027-03-29')).toEqual(['2027-03-27', '2027-03-28', '2027-03-29']);
});

it('puts a Sunday at the end of its week', () => {
  expect(listWeekDates('2027-01-03')).toEqual(listDates('2026-12-28', '2027-01-03'));
});

it.each([
  ['2027-01-15', '2027-01-09'],
  ['2027-01-09', '2027-01-09'],
  ['1999-12-27', '2000-01-01'],
])('clamps the entry date %s to %s', (date, expected) => {
  expect(clampEntryDate(date, '2027-01-08')).toBe(expected);
});
