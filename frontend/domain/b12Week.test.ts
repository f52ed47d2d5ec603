import { summarizeB12Week } from './b12Week';
import { buildDoseEntry, buildFoodEntry, buildReportDay } from '../tests/reportFactories';

function summarizeEntries(entriesPerDay) {
  return summarizeB12Week(
    Array.from({ length: 7 }, (_, index) => buildReportDay(entriesPerDay[index] ?? [])),
  );
}

it.each([
  [0, 'insufficient'],
  [3, 'insufficient'],
  [4, 'sufficient'],
])('judges %d days at the minimum, and no other entries, as %s', (metDayCount, status) => {
  const week = summarizeEntries(Array(metDayCount).fill([buildFoodEntry({ b12: 4 })]));

  expect(week).toMatchObject({ metDayCount, status });
});

it('does not count a day just below the minimum', () => {
  expect(summarizeEntries([[buildFoodEntry({ b12: 3.9 })]]).metDayCount).toBe(0);
});

it('counts ten entries of 0.4 µg as reaching 4 µg', () => {
  expect(summarizeEntries([Array(10).fill(buildFoodEntry({ b12: 0.4 }))]).metDayCount).toBe(1);
});

it.each([
  [[2000], 'coveredBySupplement'],
  [[1000, 1000], 'coveredBySupplement'],
  [[1999], 'insufficient'],
])('judges doses of %j µg as %s', (doses, expectedStatus) => {
  expect(summarizeEntries(doses.map((b12) => [buildDoseEntry({ b12 })])).status).toBe(expectedStatus);
});

it('does not count food towards the weekly regimen', () => {
  const week = summarizeEntries([[buildDoseEntry({ b12: 1990 }), buildFoodEntry({ b12: 10 })]]);

  expect(week.status).toBe('insufficient');
});

it('separates food from supplements', () => {
  const week = summarizeEntries([[buildFoodEntry({ b12: 1 }), buildDoseEntry({ b12: 25 })]]);

  expect(week.days[0]).toMatchObject({ foodUg: 1, supplementUg: 25, totalUg: 26 });
});
