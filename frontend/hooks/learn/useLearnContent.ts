import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  type CourseRead,
  type CourseSummary,
  getCourse,
  getGuide,
  getLesson,
  type GuideRead,
  type GuideSummary,
  type LessonRead,
  type LessonSummary,
  listCourses,
  listGuides,
} from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { cachedQueryOptions } from '../../storage/queryStorage';

export const LEARN_QUERY_KEY = 'learn';
const READINESS_POLL_INTERVAL_MS = 5_000;

type LearnCatalogue = { courses: CourseSummary[]; guides: GuideSummary[] };

function getPollInterval(lessons: LessonSummary[] = []): number | false {
  return lessons.some((lesson) => !lesson.isReady) && READINESS_POLL_INTERVAL_MS;
}

/** Which lessons are locked depends on the subscription, so a purchase must not reuse earlier responses. */
function useSubscriptionKey(...parts: string[]): unknown[] {
  return [LEARN_QUERY_KEY, ...parts, { isSubscriber: useUser().isSubscriber }];
}

export function useLearnCatalogue(): UseQueryResult<LearnCatalogue> {
  return useQuery({
    queryKey: useSubscriptionKey('catalogue'),
    queryFn: async () => {
      const [courses, guides] = await Promise.all([listCourses(), listGuides()]);
      return { courses: courses.data, guides: guides.data };
    },
    refetchInterval: ({ state }) => getPollInterval(state.data?.courses.flatMap((course) => course.lessons)),
    ...cachedQueryOptions,
  });
}

export function useCourse(courseId: string): UseQueryResult<CourseRead> {
  return useQuery({
    queryKey: useSubscriptionKey('course', courseId),
    queryFn: async () => (await getCourse({ path: { course_id: courseId } })).data,
    refetchInterval: ({ state }) => getPollInterval(state.data?.lessons),
    ...cachedQueryOptions,
  });
}

export function useLesson(lessonId: string): UseQueryResult<LessonRead> {
  return useQuery({
    queryKey: useSubscriptionKey('lesson', lessonId),
    queryFn: async () => (await getLesson({ path: { lesson_id: lessonId } })).data,
    refetchInterval: ({ state }) => getPollInterval(state.data && [state.data]),
    // Each visit needs an unexpired video URL, and the position that another phone may have saved.
    gcTime: 0,
  });
}

export function useGuide(guideId: string): UseQueryResult<GuideRead> {
  return useQuery({
    queryKey: [LEARN_QUERY_KEY, 'guide', guideId],
    queryFn: async () => (await getGuide({ path: { guide_id: guideId } })).data,
    ...cachedQueryOptions,
  });
}
