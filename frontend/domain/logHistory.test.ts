import { listRecentFoods, listUsualFoods } from './logHistory';
import { buildLogEntry } from '../tests/factories';
import { buildFood } from '../tests/foodFactories';

const NO_STORED_FOODS = new Map();

/** Builds one entry a day, oldest first. */
function buildHistory(...entryFields) {
  return entryFields.map((fields, index) => buildLogEntry({ date: `2027-01-0${index + 1}`, ...fields }));
}

function listIds(loggedFoods) {
  return loggedFoods.map(({ food }) => food.id);
}

describe('listUsualFoods', () => {
  it('lists the foods of several days, the most frequent first', () => {
    const entries = buildHistory(
      ...['oats', 'oats', 'oats', 'kiwi', 'kiwi', 'cake'].map((foodId) => ({ foodId })),
    );
    expect(listIds(listUsualFoods(entries, 'lunch', NO_STORED_FOODS))).toEqual(['oats', 'kiwi']);
  });

  it('ignores other meals', () => {
    expect(listUsualFoods(buildHistory({}, {}), 'dinner', NO_STORED_FOODS)).toEqual([]);
  });

  it.each([
    [[50, 50, 80], 50],
    [[50, 80], 80],
  ])('takes the usual amount of %j as %p', (weights, expected) => {
    const entries = buildHistory(...weights.map((grams) => ({ grams })));
    expect(listUsualFoods(entries, 'lunch', NO_STORED_FOODS)[0].usualAmount.grams).toBe(expected);
  });
});

describe('listRecentFoods', () => {
  it('lists each food once, latest first, without quick adds', () => {
    const entries = buildHistory(
      { foodId: 'oats' },
      { foodId: 'kiwi' },
      { foodId: 'oats' },
      { foodId: null, grams: null },
    );
    expect(listIds(listRecentFoods(entries, 'lunch', NO_STORED_FOODS))).toEqual(['oats', 'kiwi']);
  });

  it("prefers the meal's own amount", () => {
    const entries = buildHistory({ meal: 'breakfast', grams: 250 }, { grams: 30 }, { grams: 30 });
    expect(listRecentFoods(entries, 'breakfast', NO_STORED_FOODS)[0].usualAmount.grams).toBe(250);
  });

  it('uses the stored food', () => {
    const food = buildFood();
    expect(listRecentFoods(buildHistory({}), 'lunch', new Map([[food.id, food]]))[0].food).toBe(food);
  });

  it('derives a food that is not stored from its snapshot', () => {
    const [{ food }] = listRecentFoods(
      buildHistory({ grams: 200, nutrients: { kcal: 232 } }),
      'lunch',
      NO_STORED_FOODS,
    );
    expect(food.per100g).toEqual({ kcal: 116 });
  });

  it('keeps the number of servings of a recipe whose serving changed', () => {
    const serving = { name: 'serving', grams: 150 };
    const foodsById = new Map([['food-1', buildFood({ source: 'recipe', portions: [serving] })]]);
    const entries = buildHistory({ grams: 600, portion: { name: 'serving', grams: 300 } });
    expect(listRecentFoods(entries, 'lunch', foodsById)[0].usualAmount).toEqual({
      grams: 300,
      portion: serving,
    });
  });

  it('omits a deleted custom food', () => {
    expect(listRecentFoods(buildHistory({ thumbnail: 'label' }), 'lunch', NO_STORED_FOODS)).toEqual([]);
  });
});
