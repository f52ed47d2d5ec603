import MiniSearch, { type SearchOptions } from 'minisearch';

import { stemToken, tokenizeText } from './tokens';
import type { FoodRead } from '../../api/generated';

/** The share of a name that follows its first comma, such as "cooked" in "Lentils, cooked". */
const QUALIFIER_SHARE = 0.05;

export type IndexedFood = {
  food: FoodRead;
  /** For each name of the food, the share of that name that each of its stems covers. */
  stemSharesByName: Map<string, number>[];
};
export type FoodMatch = { indexedFood: IndexedFood; stems: string[] };

function listNames({ name, nameEs, aliases }: FoodRead): string[] {
  return nameEs ? [name, nameEs, ...aliases] : [name, ...aliases];
}

function calculateStemShares(name: string): Map<string, number> {
  const [subject, ...qualifiers] = name.split(',');
  const subjectStems = tokenizeText(subject).map(stemToken);
  const qualifierStems = tokenizeText(qualifiers.join(' ')).map(stemToken);
  const subjectShare = qualifierStems.length > 0 ? 1 - QUALIFIER_SHARE : 1;
  return new Map([
    ...qualifierStems.map((stem) => [stem, QUALIFIER_SHARE / qualifierStems.length] as const),
    ...subjectStems.map((stem) => [stem, subjectShare / subjectStems.length] as const),
  ]);
}

/** Finds the foods that have a word. `searchLocalFoods` ranks them. The first search completes the index. */
export class FoodIndex {
  private readonly indexedFoods: IndexedFood[] = [];
  private readonly miniSearch = new MiniSearch({ fields: ['words', 'stems'] });

  constructor(private readonly foods: FoodRead[]) {}

  get isComplete(): boolean {
    return this.indexedFoods.length === this.foods.length;
  }

  indexNextFoods(maxFoodCount = Infinity): void {
    const startIndex = this.indexedFoods.length;
    for (const food of this.foods.slice(startIndex, startIndex + maxFoodCount)) {
      const id = this.indexedFoods.length;
      const words = tokenizeText([...listNames(food), food.description].join(' '));
      this.miniSearch.add({ id, words: words.join(' '), stems: words.map(stemToken).join(' ') });
      this.indexedFoods.push({ food, stemSharesByName: listNames(food).map(calculateStemShares) });
    }
  }

  matchStem(stem: string): FoodMatch[] {
    this.indexNextFoods();
    return this.miniSearch
      .search(stem, { fields: ['stems'] })
      .map(({ id }) => ({ indexedFood: this.indexedFoods[id], stems: [stem] }));
  }

  matchWord(word: string, options: Pick<SearchOptions, 'prefix' | 'fuzzy'>): FoodMatch[] {
    this.indexNextFoods();
    return this.miniSearch
      .search(word, { fields: ['words'], ...options })
      .map(({ id, terms }) => ({ indexedFood: this.indexedFoods[id], stems: terms.map(stemToken) }));
  }
}
