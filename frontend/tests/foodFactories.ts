export function buildFood(fields = {}) {
  return {
    id: 'food-1',
    source: 'fdc',
    externalId: '16070',
    name: 'Lentils, cooked',
    nameEs: null,
    description: '',
    aliases: [],
    dietType: 'vegan',
    allergens: [],
    thumbnail: 'lentils',
    per100g: { kcal: 116, protein: 9 },
    portions: [{ name: 'cup', grams: 198 }],
    defaultPortionCount: 1,
    searchRank: 1,
    ...fields,
  };
}
