import { buildWeightChart } from './weightChart';

it('spaces points by date, not by index', () => {
  const entries = ['2027-03-25', '2027-03-26', '2027-04-04'].map((date) => ({ date, kg: 60 }));

  expect(buildWeightChart(entries, 'metric').points.map((point) => point.x)).toEqual([0, 0.1, 1]);
});

it('plots the last entry of a date', () => {
  const entries = [61, 60].map((kg) => ({ date: '2027-01-08', kg }));

  expect(buildWeightChart(entries, 'metric').points).toMatchObject([{ amount: 60 }]);
});

it('centres a single point', () => {
  expect(buildWeightChart([{ date: '2027-01-08', kg: 60 }], 'metric').points).toMatchObject([
    { x: 0.5, y: 0.5 },
  ]);
});

it("bounds the axis by whole numbers in the member's unit", () => {
  expect(buildWeightChart([{ date: '2027-01-08', kg: 60 }], 'imperial')).toMatchObject({
    axisMin: 131,
    axisMax: 133,
  });
});
