/** Reads the quantity in a food query: "2 eggs", "tofu 100g", "un vaso de leche". */
import deburr from 'lodash/deburr';
import findKey from 'lodash/findKey';

import type { FoodRead, Portion } from '../../api/generated';
import { createAmount, type FoodAmount, isValidAmount, listSelectablePortions } from '../portions';

const COUNT_WORDS = {
  '0.25': '¼ 1/4',
  '0.5': '½ 1/2 half medio media',
  '0.75': '¾ 3/4',
  '1': 'a an one un una',
  '1.5': '1½',
  '2': 'two dos',
  '3': 'three tres',
  '4': 'four cuatro',
};
const SIZE_WORDS = { small: 'small', medium: 'medium', large: 'large big' };
const UNIT_WORDS = {
  ...SIZE_WORDS,
  g: 'g gr gram grams gramos',
  kg: 'kg kilo',
  ml: 'ml',
  oz: 'oz ounce ounces onza onzas',
  cup: 'cup cups taza tazas',
  mug: 'mug mugs',
  tbsp: 'tbsp tablespoon tablespoons cucharada cucharadas',
  tsp: 'tsp teaspoon teaspoons cucharadita cucharaditas',
  slice: 'slice slices rebanada rebanadas loncha lonchas',
  piece: 'piece pieces trozo trozos',
  handful: 'handful handfuls punado punados',
  can: 'can cans tin tins lata latas',
  glass: 'glass glasses vaso vasos copa copas',
  pint: 'pint pints pinta pintas',
  bottle: 'bottle bottles botella botellas',
  scoop: 'scoop scoops cacito cacitos',
  bowl: 'bowl bowls plate plates bol cuenco plato platos',
  serving: 'serving servings portion portions racion raciones',
};
/** The portions that stand for a unit if the food has no portion of that name. */
const SUBSTITUTE_PORTION_NAMES: Partial<Record<string, string[]>> = {
  glass: ['cup', 'serving'],
  mug: ['cup', 'serving'],
  bowl: ['serving'],
  piece: ['slice'],
};
const COUNTABLE_PORTION_NAMES = 'small medium large piece slice clove can glass bar pot sheet'.split(' ');
/** A larger count without a unit, as in "6 nuggets", counts pieces and not servings. */
const MAX_IMPLIED_SERVING_COUNT = 2;
const ML_PER_TABLESPOON = 14.787;

/** A `unit` of null counts whole items. */
export type TypedQuantity = { count: number; unit: string | null };
export type FoodQuery = { foodText: string; quantity: TypedQuantity | null };

function findWordKey(wordsByKey: Record<string, string>, word = ''): string | null {
  const normalizedWord = deburr(word).toLowerCase();
  return findKey(wordsByKey, (words) => words.split(' ').includes(normalizedWord)) ?? null;
}

function parseCount(word = ''): number | null {
  // Three digits after the separator could be a thousands group.
  const isDecimal = /^\d+([.,]\d{1,2})?$/.test(word);
  return Number(isDecimal ? word.replace(',', '.') : findWordKey(COUNT_WORDS, word)) || null;
}

function parseLeadingQuantity(words: string[]): FoodQuery | null {
  // A count before "and" is part of a name, as in "half and half".
  if (/^(and|&)$/i.test(words[1] ?? '')) return null;
  const count = parseCount(words[0]);
  const [firstWord, ...otherWords] = dropLinkWords(words.slice(count === null ? 0 : 1));
  // Without a count or "of", a unit word is part of a name, as in "glass noodles".
  const isMeasure = count !== null || dropLinkWords(otherWords).length < otherWords.length;
  const unit = findWordKey(isMeasure ? UNIT_WORDS : SIZE_WORDS, firstWord);
  const foodText = (unit ? dropLinkWords(otherWords) : [firstWord, ...otherWords]).join(' ');
  return foodText && (count || unit) ? { foodText, quantity: { count: count ?? 1, unit } } : null;
}

function parseTrailingQuantity(words: string[]): FoodQuery | null {
  const count = parseCount(words.at(-2));
  const unit = findWordKey(UNIT_WORDS, words.at(-1));
  const foodText = words.slice(0, -2).join(' ');
  return foodText && count && unit ? { foodText, quantity: { count, unit } } : null;
}

function dropLinkWords(words: string[]): string[] {
  return /^(of|an?|de)$/i.test(words[0] ?? '') ? dropLinkWords(words.slice(1)) : words;
}

export function parseFoodQuery(query: string): FoodQuery {
  const words = query.replace(/(\d)(g|gr|kg|ml|oz)\b/i, '$1 $2').split(/\s+/);
  return parseTrailingQuantity(words) ?? parseLeadingQuantity(words) ?? { foodText: query, quantity: null };
}

function findPortion(portions: Portion[], { count, unit }: TypedQuantity): Portion | undefined {
  const names = unit
    ? [unit, ...(SUBSTITUTE_PORTION_NAMES[unit] ?? [])]
    : portions.map(({ name }) => name).filter((name) => COUNTABLE_PORTION_NAMES.includes(name));
  if (!unit && count <= MAX_IMPLIED_SERVING_COUNT) names.push('serving');
  return names.map((name) => portions.find((portion) => portion.name === name)).find(Boolean);
}

function convertQuantity(portions: Portion[], quantity: TypedQuantity): FoodAmount | undefined {
  const { count, unit } = quantity;
  const portion = findPortion(portions, quantity);
  if (portion) return createAmount(count, portion);

  const tablespoonGrams = portions.find(({ name }) => name === 'tbsp')?.grams ?? ML_PER_TABLESPOON;
  if (unit === 'ml') return createAmount(Math.round((count * tablespoonGrams) / ML_PER_TABLESPOON), null);
  if (unit === 'kg') return createAmount(count * 1000, null);
  return unit === 'g' ? createAmount(count, null) : undefined;
}

/** Returns undefined if `food` has no portion for the unit of `quantity`, or the weight is out of range. */
export function getTypedAmount(food: FoodRead, quantity: TypedQuantity | null): FoodAmount | undefined {
  const amount = quantity && convertQuantity(listSelectablePortions(food.portions), quantity);
  return amount && isValidAmount(amount) ? amount : undefined;
}
