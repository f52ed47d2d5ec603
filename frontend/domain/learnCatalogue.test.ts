import { filterLearnItems } from './learnCatalogue';

const ITEMS = [
  { title: 'Tofu you’ll want to eat', summary: '', category: 'cooking', lessons: [{ title: 'A scramble' }] },
  { title: 'Omega-3 without fish', summary: 'Seeds and tofu', category: 'nutrition' },
];

it.each([
  [{ category: null, searchText: ' TOFU ' }, ITEMS],
  [{ category: 'nutrition', searchText: 'tofu' }, [ITEMS[1]]],
  [{ category: null, searchText: 'omega 3' }, [ITEMS[1]]],
  [{ category: null, searchText: "you'll scramble" }, [ITEMS[0]]],
])('filters by %j', (filter, expected) => {
  expect(filterLearnItems(ITEMS, filter)).toEqual(expected);
});
