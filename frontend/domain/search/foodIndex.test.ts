import { FoodIndex } from './foodIndex';
import { buildFood } from '../../tests/foodFactories';

it('finds each food once when a search interrupts the indexing', () => {
  const foods = ['first', 'second', 'third'].map((id) => buildFood({ id, name: 'Tofu' }));
  const index = new FoodIndex(foods);
  index.indexNextFoods(2);
  expect(index.matchStem('tofu')[0].indexedFoods.map(({ food }) => food)).toEqual(foods);
});
