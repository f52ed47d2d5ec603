/**
 * A food scores the share of its best name that the query covers, less penalties for inexact matches and
 * for its rank. The score is comparable between indexes and with the server's.
 */
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import type { FoodIndex, IndexedFood } from './foodIndex';
import { matchToken, type TokenMatches } from './tokenMatches';
import { isOptionalToken, stemToken, tokenizeText } from './tokens';
import type { FoodRead } from '../../api/generated';

/** The share of a stem that is in the food's description or in another of its names. */
const KEYWORD_SHARE = -0.15;
const ALIAS_PENALTY = 0.15;
const PENALTY_PER_RANK = 0.08;
const MISSING_OPTIONAL_PENALTY = 0.2;
const RESPACING_PENALTY = 0.2;
const MIN_COMPOUND_PART_LENGTH = 3;
const PREFERRED_RANK = -3;
const MAX_PHRASE_LENGTH = 3;
const RESULTS_PER_PHRASE = 3;

type QueryTerm = { matches: TokenMatches; isOptional: boolean };
type ScoredFood = { food: FoodRead; score: number };

function scoreName(indexedFood: IndexedFood, stemShares: Map<string, number>, terms: QueryTerm[]): number {
  return sumBy(terms, ({ matches, isOptional }) => {
    let bestScore = isOptional ? -MISSING_OPTIONAL_PENALTY : -Infinity;
    matches.get(indexedFood)?.forEach((penalty, stem) => {
      bestScore = Math.max(bestScore, (stemShares.get(stem) ?? KEYWORD_SHARE) - penalty);
    });
    return bestScore;
  });
}

function scoreFoods(indexes: FoodIndex[], tokens: string[], penalty: number): ScoredFood[] {
  const hasRequiredToken = !tokens.every(isOptionalToken);
  const terms = tokens.map((token) => ({
    matches: matchToken(indexes, token),
    isOptional: hasRequiredToken && isOptionalToken(token),
  }));
  const candidates = terms.find((term) => !term.isOptional)?.matches.keys() ?? [];
  return [...candidates]
    .map((indexedFood) => {
      const nameScores = indexedFood.stemSharesByName.map(
        (stemShares, nameIndex) =>
          scoreName(indexedFood, stemShares, terms) - (nameIndex > 0 ? ALIAS_PENALTY : 0),
      );
      return { food: indexedFood.food, score: Math.max(...nameScores) - penalty };
    })
    .filter(({ score }) => score > -Infinity);
}

/** Lists `tokens` with one pair joined ("chick peas") or one compound split ("oatmilk"). */
function listRespacings(indexes: FoodIndex[], tokens: string[]): string[][] {
  function isKnownWord(word: string): boolean {
    return indexes.some((index) => index.matchStem(stemToken(word)).length > 0);
  }

  return tokens.flatMap((token, tokenIndex) => {
    const [before, after] = [tokens.slice(0, tokenIndex), tokens.slice(tokenIndex + 1)];
    const isJoinable = after.length > 0 && isKnownWord(token + after[0]);
    const variants = isJoinable ? [[...before, token + after[0], ...after.slice(1)]] : [];
    for (let length = MIN_COMPOUND_PART_LENGTH; length <= token.length - MIN_COMPOUND_PART_LENGTH; length++) {
      const parts = [token.slice(0, length), token.slice(length)];
      if (parts.every(isKnownWord)) variants.push([...before, ...parts, ...after]);
    }
    return variants;
  });
}

/** Returns the foods that match every required word of `query`, best first. */
export function searchLocalFoods(
  indexes: FoodIndex[],
  query: string,
  preferredFoodIds: ReadonlySet<string> = new Set(),
): FoodRead[] {
  const tokens = uniq(tokenizeText(query));
  const respacedFoods = listRespacings(indexes, tokens).flatMap((variant) =>
    scoreFoods(indexes, variant, RESPACING_PENALTY),
  );
  const foods = [...scoreFoods(indexes, tokens, 0), ...respacedFoods]
    .map(({ food, score }) => {
      const rank = preferredFoodIds.has(food.id) ? PREFERRED_RANK : food.searchRank;
      return { food, score: score - rank * PENALTY_PER_RANK };
    })
    .sort((first, second) => second.score - first.score)
    .map(({ food }) => food);
  return uniqBy(foods, 'id');
}

/** Splits `query` into its longest matching phrases ("hummus", "carrot") and returns the best foods of each. */
export function searchQueryPhrases(
  indexes: FoodIndex[],
  query: string,
  preferredFoodIds?: ReadonlySet<string>,
): FoodRead[] {
  const tokens = tokenizeText(query).filter((token) => !isOptionalToken(token));
  const foods: FoodRead[] = [];
  let phraseLength = MAX_PHRASE_LENGTH;
  while (tokens.length > 0) {
    const matches = searchLocalFoods(indexes, tokens.slice(0, phraseLength).join(' '), preferredFoodIds);
    if (matches.length === 0 && phraseLength > 1) {
      phraseLength--;
    } else {
      foods.push(...matches.slice(0, RESULTS_PER_PHRASE));
      tokens.splice(0, phraseLength);
      phraseLength = MAX_PHRASE_LENGTH;
    }
  }
  return uniqBy(foods, 'id');
}
