import { getChartRange, getNextEndDate, getPeriodRange, getPreviousEndDate } from './reportPeriods';

const TODAY = '2027-01-08';

it('spans seven days across a clock change', () => {
  expect(getPeriodRange('week', '2027-03-30')).toEqual({ startDate: '2027-03-24', endDate: '2027-03-30' });
});

it.each([
  ['day', TODAY, '2027-01-09'],
  ['day', '2027-01-09', null],
  ['week', '2026-12-25', '2027-01-01'],
  ['week', '2027-01-05', TODAY],
  ['week', TODAY, null],
])('follows the %s that ends on %s with %s', (period, endDate, expectedDate) => {
  expect(getNextEndDate(period, endDate, TODAY)).toBe(expectedDate);
});

it.each([
  [TODAY, '2027-01-01'],
  ['2000-01-05', null],
])('precedes the week that ends on %s with %s', (endDate, expectedDate) => {
  expect(getPreviousEndDate('week', endDate)).toBe(expectedDate);
});

it('charts the last 30 days for a recent date', () => {
  expect(getChartRange('2026-12-20', TODAY)).toEqual({ startDate: '2026-12-10', endDate: TODAY });
});

it('charts the 30 days up to an older date', () => {
  expect(getChartRange('2026-11-30', TODAY)).toEqual({ startDate: '2026-11-01', endDate: '2026-11-30' });
});
