import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CourseOverview } from '../../components/learn/CourseOverview';
import { CoursePlayButton } from '../../components/learn/CoursePlayButton';
import { CourseSourcesCard } from '../../components/learn/CourseSourcesCard';
import { LearnCredits } from '../../components/learn/LearnCredits';
import { LearnIntroductionSkeleton } from '../../components/learn/LearnIntroduction';
import { LessonListCard } from '../../components/learn/LessonListCard';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { QueryState } from '../../components/shared/QueryState';
import { Screen } from '../../components/shared/Screen';
import { useCourse } from '../../hooks/learn/useLearnContent';
import { useLessonProgress } from '../../hooks/learn/useLessonProgress';

export function CourseScreen({ route }: StaticScreenProps<{ courseId: string }>): ReactNode {
  const { t } = useTranslation('learn');
  const courseQuery = useCourse(route.params.courseId);
  const { progressById, refetchProgress } = useLessonProgress();
  return (
    <Screen
      title={t('course')}
      footer={courseQuery.data && <CoursePlayButton course={courseQuery.data} progressById={progressById} />}
      onRefresh={() => Promise.all([courseQuery.refetch(), refetchProgress()])}
    >
      <QueryState query={courseQuery} skeleton={<LearnIntroductionSkeleton />}>
        {(course) => (
          <>
            <OfflineBanner message={t('offline')} />
            <CourseOverview course={course} />
            <LessonListCard course={course} progressById={progressById} />
            <CourseSourcesCard sources={course.sources} />
            <LearnCredits />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
