import sumBy from 'lodash/sumBy';

import { listSynonymStems, stemToken, tokenizeText } from './search/tokens';
import type { LearnCategory, LessonSummary } from '../api/generated';

export const LEARN_CATEGORIES: LearnCategory[] = ['beginners', 'nutrition', 'cooking', 'alternative'];
const BRITISH_SPELLINGS = new Map([
  ['fiber', 'fibre'],
  ['flavor', 'flavour'],
  ['traveling', 'travelling'],
]);

export type LearnFilter = { category: LearnCategory | null; searchText: string };
type FilterableItem = { title: string; summary: string; category: LearnCategory; lessons?: LessonSummary[] };

/** Letters and digits are separate tokens, so that "B12", "b-12" and "omega3" match however they are typed. */
function listTokens(text: string): string[] {
  return tokenizeText(text.replace(/\d+/g, ' $& '));
}

function matchesToken(token: string, queryToken: string): boolean {
  const queryStem = stemToken(queryToken);
  return (
    token.startsWith(queryToken) || [queryStem, ...listSynonymStems(queryStem)].includes(stemToken(token))
  );
}

/** Keeps the courses or guides whose title, summary or lesson titles match every word of the search. */
export function filterLearnItems<Item extends FilterableItem>(
  items: Item[],
  { category, searchText }: LearnFilter,
): Item[] {
  const queryTokens = listTokens(searchText).map((token) => BRITISH_SPELLINGS.get(token) ?? token);
  return items.filter((item) => {
    if (category !== null && item.category !== category) return false;
    const lessonTitles = item.lessons?.map((lesson) => lesson.title) ?? [];
    const tokens = listTokens([item.title, item.summary, ...lessonTitles].join(' '));
    return queryTokens.every((queryToken) => tokens.some((token) => matchesToken(token, queryToken)));
  });
}

export function findNextLesson(lessons: LessonSummary[], lessonId: string): LessonSummary | undefined {
  return lessons.at(lessons.findIndex(({ id }) => id === lessonId) + 1);
}

export function getCourseMinutes(lessons: LessonSummary[]): number {
  return Math.ceil(sumBy(lessons, 'seconds') / 60);
}
