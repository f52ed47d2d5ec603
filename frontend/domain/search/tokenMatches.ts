import uniq from 'lodash/uniq';

import type { FoodIndex, IndexedFood, WordMatch } from './foodIndex';
import { listSynonymStems, stemToken } from './tokens';

const SYNONYM_PENALTY = 0.05;
const PREFIX_PENALTY = 0.5;
const PENALTY_PER_EDIT = 0.4;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;

/** For each food that matches one query token, the penalty of each matching stem. */
export type TokenMatches = Map<IndexedFood, Map<string, number>>;

/** MiniSearch counts two swapped letters as two edits, although they are one typo. */
function listTranspositions(token: string): string[] {
  return Array.from(
    { length: token.length - 1 },
    (_, index) => token.slice(0, index) + token[index + 1] + token[index] + token.slice(index + 2),
  );
}

function listSimilarStems(indexes: FoodIndex[], token: string, maxEditCount: number): string[] {
  const matches = indexes.flatMap((index) => index.matchSimilarWords(token, maxEditCount));
  return uniq(matches.map((match) => match.stem));
}

/** Matches by stem, synonym and prefix. Only a token without such a match is treated as a typo. */
export function matchToken(indexes: FoodIndex[], token: string): TokenMatches {
  const matches: TokenMatches = new Map();

  function addMatches(penalty: number, findMatches: (index: FoodIndex) => WordMatch[]): void {
    for (const { stem, indexedFoods } of indexes.flatMap(findMatches)) {
      for (const indexedFood of indexedFoods) {
        const penalties = matches.get(indexedFood) ?? new Map<string, number>();
        penalties.set(stem, Math.min(penalty, penalties.get(stem) ?? Infinity));
        matches.set(indexedFood, penalties);
      }
    }
  }

  function addStemMatches(penalty: number, stems: string[]): void {
    addMatches(penalty, (index) => stems.flatMap((stem) => index.matchStem(stem)));
  }

  addStemMatches(0, [stemToken(token)]);
  addStemMatches(SYNONYM_PENALTY, listSynonymStems(stemToken(token)));
  addMatches(PREFIX_PENALTY, (index) => index.matchPrefix(token));
  if (matches.size > 0 || token.length < MIN_LENGTH_FOR_ONE_EDIT) return matches;

  // Short words that differ in their first letter are usually unrelated, as in milk and silk.
  const oneEditStems = listSimilarStems(indexes, token, 1).filter((stem) => stem[0] === token[0]);
  addStemMatches(PENALTY_PER_EDIT, [...oneEditStems, ...listTranspositions(token).map(stemToken)]);
  if (token.length >= MIN_LENGTH_FOR_TWO_EDITS) {
    addStemMatches(2 * PENALTY_PER_EDIT, listSimilarStems(indexes, token, 2));
  }
  return matches;
}
