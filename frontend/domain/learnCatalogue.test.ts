import { filterLearnItems } from './learnCatalogue';

const ITEMS = [
  { title: 'Tofu you’ll want to eat', summary: '', category: 'cooking', lessons: [{ title: 'A scramble' }] },
  { title: 'Omega-3 without fish', summary: 'Seeds, soya and tofu have fibre', category: 'nutrition' },
];

it.each([
  [{ category: null, searchText: ' TOFU ' }, ITEMS],
  [{ category: 'nutrition', searchText: 'tofu' }, [ITEMS[1]]],
  [{ category: null, searchText: 'omega 3' }, [ITEMS[1]]],
  [{ category: null, searchText: "you'll scramble" }, [ITEMS[0]]],
])('filters by %j', (filter, expected) => {
  expect(filterLearnItems(ITEMS, filter)).toEqual(expected);
});

it.each(['omega3', 'ómega', 'omeg', 'fishes', 'soy', 'fiber', 'seeds?'])(
  'finds the omega-3 course by %j',
  (searchText) => {
    expect(filterLearnItems(ITEMS, { category: null, searchText })).toEqual([ITEMS[1]]);
  },
);

it('does not match the middle of a word', () => {
  expect(filterLearnItems(ITEMS, { category: null, searchText: 'ramble' })).toEqual([]);
});
