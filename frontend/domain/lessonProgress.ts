import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';

import type { CourseSummary, LessonProgressRead, LessonSummary, WatchedRange } from '../api/generated';

const DONE_SHARE = 0.9;
/** A longer move between two reports of the player is a seek, and the seconds in it were not watched. */
const MAX_PLAYBACK_STEP_S = 4;
/** A lesson that was left this close to its end starts again from the beginning. */
const END_MARGIN_S = 3;

export type ProgressByLessonId = Partial<Record<string, LessonProgressRead>>;
type CourseProgress = {
  doneCount: number;
  isComplete: boolean;
  /** In milliseconds. Null for a course that was never started. */
  lastWatchedTime: number | null;
  nextLesson: LessonSummary;
};

export function addWatchedRange(ranges: WatchedRange[], added: WatchedRange): WatchedRange[] {
  const [overlappingRanges, disjointRanges] = partition(
    [...ranges, added],
    (range) => range.startS <= added.endS && range.endS >= added.startS,
  );
  const startS = Math.min(...overlappingRanges.map((range) => range.startS));
  return [...disjointRanges, { startS, endS: Math.max(...overlappingRanges.map((range) => range.endS)) }];
}

export function getWatchedShare(ranges: WatchedRange[] | undefined, seconds: number): number {
  return Math.min(1, sumBy(ranges, (range) => range.endS - range.startS) / seconds);
}

/** Moves `progress` to the whole second `positionS`. */
export function advanceProgress(
  progress: LessonProgressRead,
  { positionS, isPlaying, seconds }: { positionS: number; isPlaying: boolean; seconds: number },
): LessonProgressRead {
  const stepS = positionS - progress.positionS;
  if (!isPlaying || stepS <= 0 || stepS > MAX_PLAYBACK_STEP_S) return { ...progress, positionS };
  const watchedRanges = addWatchedRange(progress.watchedRanges, {
    startS: progress.positionS,
    endS: positionS,
  });
  const done = progress.done || getWatchedShare(watchedRanges, seconds) >= DONE_SHARE;
  return { ...progress, positionS, watchedRanges, done };
}

function getWatchedTime(progress: LessonProgressRead): number {
  return Date.parse(progress.watchedAt);
}

/** Combines the server's and the phone's `copies` into the progress from which playback starts. */
export function getStartingProgress(
  lesson: Pick<LessonSummary, 'id' | 'seconds'>,
  copies: LessonProgressRead[],
): LessonProgressRead {
  const { positionS = 0, watchedAt = new Date(0).toISOString() } = maxBy(copies, getWatchedTime) ?? {};
  return {
    id: lesson.id,
    positionS: positionS >= lesson.seconds - END_MARGIN_S ? 0 : positionS,
    done: copies.some((copy) => copy.done),
    watchedRanges: copies.flatMap((copy) => copy.watchedRanges).reduce(addWatchedRange, []),
    watchedAt,
  };
}

/** The next lesson is the first unfinished one, counting from the lesson that was watched last. */
export function getCourseProgress(
  lessons: LessonSummary[],
  progressById: ProgressByLessonId,
): CourseProgress {
  const latest = maxBy(
    lessons.flatMap((lesson) => progressById[lesson.id] ?? []),
    getWatchedTime,
  );
  const latestIndex = latest ? lessons.findIndex((lesson) => lesson.id === latest.id) : 0;
  const unfinished = [...lessons.slice(latestIndex), ...lessons.slice(0, latestIndex)].filter(
    (lesson) => !progressById[lesson.id]?.done,
  );
  return {
    doneCount: lessons.length - unfinished.length,
    isComplete: unfinished.length === 0,
    lastWatchedTime: latest ? getWatchedTime(latest) : null,
    nextLesson: unfinished[0] ?? lessons[0],
  };
}

/** Lists the courses that were started and not completed, the most recently watched first. */
export function listCoursesInProgress(
  courses: CourseSummary[],
  progressById: ProgressByLessonId,
): (CourseProgress & { course: CourseSummary })[] {
  const items = courses
    .map((course) => ({ course, ...getCourseProgress(course.lessons, progressById) }))
    .filter((item) => item.lastWatchedTime !== null && !item.isComplete);
  return orderBy(items, 'lastWatchedTime', 'desc');
}
