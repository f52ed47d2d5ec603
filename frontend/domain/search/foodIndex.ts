import SearchableMap from 'minisearch/SearchableMap';

import { stemToken, tokenizeText } from './tokens';
import type { FoodRead } from '../../api/generated';

/** The share of a name that follows its first comma, such as "cooked" in "Lentils, cooked". */
const QUALIFIER_SHARE = 0.05;

export type IndexedFood = {
  food: FoodRead;
  /** For each name of the food, the share of that name that each of its stems covers. */
  stemSharesByName: Map<string, number>[];
};
export type WordMatch = { stem: string; indexedFoods: IndexedFood[] };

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
  private readonly foodsByStem = new Map<string, IndexedFood[]>();
  private readonly matchesByWord = new SearchableMap<WordMatch>();
  private indexedFoodCount = 0;

  constructor(private readonly foods: FoodRead[]) {}

  get isComplete(): boolean {
    return this.indexedFoodCount === this.foods.length;
  }

  indexNextFoods(maxFoodCount = Infinity): void {
    const nextFoods = this.foods.slice(this.indexedFoodCount, this.indexedFoodCount + maxFoodCount);
    nextFoods.forEach((food) => this.indexFood(food));
    this.indexedFoodCount += nextFoods.length;
  }

  matchStem(stem: string): WordMatch[] {
    this.indexNextFoods();
    const indexedFoods = this.foodsByStem.get(stem);
    return indexedFoods ? [{ stem, indexedFoods }] : [];
  }

  matchPrefix(prefix: string): WordMatch[] {
    this.indexNextFoods();
    return [...this.matchesByWord.atPrefix(prefix).values()];
  }

  matchSimilarWords(word: string, maxEditCount: number): WordMatch[] {
    this.indexNextFoods();
    return [...this.matchesByWord.fuzzyGet(word, maxEditCount).values()].map(([match]) => match);
  }

  private indexFood(food: FoodRead): void {
    const indexedFood = { food, stemSharesByName: listNames(food).map(calculateStemShares) };
    const words = tokenizeText([...listNames(food), food.description].join(' '));
    const stems = new Set<string>();
    for (const word of new Set(words)) {
      const match = this.matchesByWord.fetch(word, () => ({ stem: stemToken(word), indexedFoods: [] }));
      match.indexedFoods.push(indexedFood);
      stems.add(match.stem);
    }
    for (const stem of stems) {
      const indexedFoods = this.foodsByStem.get(stem) ?? [];
      indexedFoods.push(indexedFood);
      this.foodsByStem.set(stem, indexedFoods);
    }
  }
}
