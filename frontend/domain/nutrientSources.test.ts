import { listFoodsWithoutValue, listTopSources } from './nutrientSources';
import { buildDoseEntry, buildFoodEntry } from '../tests/reportFactories';

const tofu = buildFoodEntry({ calcium: 300 }, { foodId: 'tofu' });
const kale = buildFoodEntry({ calcium: 400 }, { foodId: 'kale' });
const oil = buildFoodEntry({ calcium: 0 }, { foodId: 'oil' });
const seitan = buildFoodEntry({ protein: 25 }, { foodId: 'seitan' });

it('ranks foods by the sum of their entries', () => {
  expect(listTopSources([kale, tofu, tofu], 'calcium')).toEqual([
    { entry: tofu, amount: 600, share: 0.6 },
    { entry: kale, amount: 400, share: 0.4 },
  ]);
});

it('omits foods that supply nothing', () => {
  expect(listTopSources([oil, seitan], 'calcium')).toEqual([]);
});

it('lists each food without a value once', () => {
  expect(listFoodsWithoutValue([oil, seitan, seitan, buildDoseEntry({ b12: 25 })], 'calcium')).toEqual([
    seitan,
  ]);
});
