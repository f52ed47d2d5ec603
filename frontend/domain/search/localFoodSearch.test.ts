import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { FoodIndex } from './foodIndex';
import { searchLocalFoods, searchQueryPhrases } from './localFoodSearch';
import { buildFood } from '../../tests/foodFactories';

const CSV_FIELD_PATTERN = /(?:^|,)(?:"((?:[^"]|"")*)"|([^,]*))/g;

function readBackendFile(path) {
  return readFileSync(join(__dirname, '../../../backend', path), 'utf8');
}

function loadCommonFoods() {
  const [columns, ...rows] = readBackendFile('data/foods.csv')
    .split('\n')
    .map((line) => [...line.matchAll(CSV_FIELD_PATTERN)].map((match) => match[1] ?? match[2]));
  return rows
    .map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])))
    .filter((record) => record.key)
    .map((record) =>
      buildFood({
        id: record.external_id,
        name: record.name,
        nameEs: record.name_es,
        description: record.description,
        aliases: record.aliases.split(';').filter(Boolean),
        searchRank: Number(record.search_rank),
      }),
    );
}

const commonFoods = loadCommonFoods();
const commonIndex = new FoodIndex(commonFoods);

function searchTopIds(query, indexes = [commonIndex], preferredIds = undefined) {
  return searchLocalFoods(indexes, query, preferredIds)
    .slice(0, 3)
    .map((food) => food.id);
}

it('has an expected food in the top 3 for 95% of the labelled queries', () => {
  // Only the server has the foods outside the common set, such as durian.
  const cases = JSON.parse(readBackendFile('tests/fixtures/food_search.json')).filter(
    ({ expectedExternalIds }) => commonFoods.some((food) => expectedExternalIds.includes(food.id)),
  );
  const failedCases = cases.filter(({ query, expectedExternalIds }) => {
    const exactMatches = searchLocalFoods([commonIndex], query);
    const foods = exactMatches.length > 0 ? exactMatches : searchQueryPhrases([commonIndex], query);
    return !foods.slice(0, 3).some((food) => expectedExternalIds.includes(food.id));
  });
  expect(failedCases.length).toBeLessThanOrEqual(0.05 * cases.length);
});

it.each(['name', 'nameEs'])('finds every common food by its %s', (field) => {
  const missedFoods = commonFoods.filter((food) => !searchTopIds(food[field]).includes(food.id));
  expect(missedFoods.map((food) => food[field])).toEqual([]);
});

it.each(['', '  ', '%', '((', 'xyzzy', 'constructor'])('finds nothing for %p', (query) => {
  expect(searchTopIds(query)).toEqual([]);
});

it('puts a food that the member logs before a similar one', () => {
  const secondId = searchTopIds('lentils')[1];
  expect(searchTopIds('lentils', [commonIndex], new Set([secondId]))[0]).toBe(secondId);
});

it('does not treat a word of one index as a typo in another', () => {
  const customIndex = new FoodIndex([buildFood({ id: 'custom', name: 'Mild', searchRank: 0 })]);
  expect(searchLocalFoods([customIndex, commonIndex], 'milk').map((food) => food.id)).not.toContain('custom');
});

it.each([
  ['porridge with banana', ['Porridge, made with water', 'Banana']],
  ['sweet potato and black beans', ['Sweet potato, baked', 'Black beans, cooked']],
  ['zzyzx hummus', ['Hummus']],
])('finds the foods named in "%s"', (query, expectedNames) => {
  const names = searchQueryPhrases([commonIndex], query).map((food) => food.name);

  expect(names).toEqual(expect.arrayContaining(expectedNames));
});
