import fc from 'fast-check';
import range from 'lodash/range';

import {
  addWatchedRange,
  getCourseProgress,
  getStartingProgress,
  getWatchedShare,
  listCoursesInProgress,
} from './lessonProgress';

const LESSONS = ['a', 'b', 'c'].map((id) => ({ id, seconds: 100 }));
const LATER = '2027-01-09T12:00:00Z';

function buildProgress(id, fields = {}) {
  return { id, positionS: 10, done: false, watchedRanges: [], watchedAt: '2027-01-08T12:00:00Z', ...fields };
}

it('counts each watched second once, however the ranges overlap', () => {
  const rangeArbitrary = fc
    .tuple(fc.nat(80), fc.integer({ min: 1, max: 20 }))
    .map(([startS, length]) => ({ startS, endS: startS + length }));
  fc.assert(
    fc.property(fc.array(rangeArbitrary), (ranges) => {
      const seconds = new Set(ranges.flatMap(({ startS, endS }) => range(startS, endS)));
      expect(getWatchedShare(ranges.reduce(addWatchedRange, []), 100)).toBe(seconds.size / 100);
    }),
  );
});

describe('getStartingProgress', () => {
  it('takes the position of the most recent copy', () => {
    const copies = [
      buildProgress('a', { positionS: 60 }),
      buildProgress('a', { positionS: 20, watchedAt: LATER }),
    ];
    expect(getStartingProgress(LESSONS[0], copies).positionS).toBe(20);
  });

  it('keeps done from an older copy', () => {
    const copies = [buildProgress('a', { done: true }), buildProgress('a', { watchedAt: LATER })];
    expect(getStartingProgress(LESSONS[0], copies).done).toBe(true);
  });

  it('restarts a lesson that was watched to its end', () => {
    expect(getStartingProgress(LESSONS[0], [buildProgress('a', { positionS: 99 })]).positionS).toBe(0);
  });
});

describe('getCourseProgress', () => {
  it.each([
    ['the first lesson of a new course', {}, 'a'],
    ['the unfinished lesson that was watched last', { b: buildProgress('b') }, 'b'],
    ['the lesson after a finished one', { b: buildProgress('b', { done: true }) }, 'c'],
    ['a skipped lesson after the last one', { c: buildProgress('c', { done: true }) }, 'a'],
  ])('continues with %s', (_description, progressById, expectedId) => {
    expect(getCourseProgress(LESSONS, progressById).nextLesson.id).toBe(expectedId);
  });
});

it('lists started, incomplete courses with the most recent first', () => {
  const courses = ['old', 'new', 'complete', 'unstarted'].map((id) => ({ id, lessons: [{ id }] }));
  const progressById = {
    old: buildProgress('old'),
    new: buildProgress('new', { watchedAt: LATER }),
    complete: buildProgress('complete', { done: true }),
  };
  expect(listCoursesInProgress(courses, progressById).map(({ course }) => course.id)).toEqual(['new', 'old']);
});
