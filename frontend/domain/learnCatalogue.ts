import sumBy from 'lodash/sumBy';

import type { LearnCategory, LessonSummary } from '../api/generated';

export const LEARN_CATEGORIES: LearnCategory[] = ['beginners', 'nutrition', 'cooking', 'alternative'];

export type LearnFilter = { category: LearnCategory | null; searchText: string };
type FilterableItem = { title: string; summary: string; category: LearnCategory; lessons?: LessonSummary[] };

/** Keeps the courses or guides whose title, summary or lesson titles contain every word of the search. */
export function filterLearnItems<Item extends FilterableItem>(
  items: Item[],
  { category, searchText }: LearnFilter,
): Item[] {
  const words = searchText.toLowerCase().split(/[\s'’-]+/);
  return items.filter((item) => {
    const lessonTitles = item.lessons?.map((lesson) => lesson.title) ?? [];
    const text = [item.title, item.summary, ...lessonTitles].join(' ').toLowerCase();
    return (category === null || item.category === category) && words.every((word) => text.includes(word));
  });
}

export function getCourseMinutes(lessons: LessonSummary[]): number {
  return Math.ceil(sumBy(lessons, 'seconds') / 60);
}
