/** Three days from 2027-03-27, across Europe's clock change. Day 2's lunch is day 1's dinner. */
export function buildEnrolment(fields = {}) {
  return {
    id: 'enrolment-1',
    startDate: '2027-03-27',
    state: 'active',
    plan: {
      days: 3,
      dayMeals: [
        { index: 0, day: 1, meal: 'dinner', recipeId: 'dal', servings: 1.5, isLeftover: false },
        { index: 1, day: 2, meal: 'lunch', recipeId: 'dal', servings: 1, isLeftover: true },
        { index: 2, day: 3, meal: 'dinner', recipeId: 'soup', servings: 2, isLeftover: false },
      ],
    },
    recipes: {
      dal: { shoppingGrams: { lentils: 70, onion: 40, cumin: 1 } },
      soup: { shoppingGrams: { onion: 75 } },
    },
    shoppingFoods: [
      { key: 'onion', name: 'Onion', aisle: 'fruit_vegetables', unit: 'piece', unitGrams: 110 },
      { key: 'cumin', name: 'Cumin', aisle: 'spices', unit: 'tsp', unitGrams: 2.5 },
      { key: 'lentils', name: 'Lentils', aisle: 'pulses', unit: 'g', unitGrams: 1 },
    ],
    ...fields,
  };
}
