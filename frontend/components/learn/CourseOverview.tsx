import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CourseAccessBadge } from './CourseAccessBadge';
import { LearnIntroduction } from './LearnIntroduction';
import type { CourseRead } from '../../api/generated';
import { getCourseMinutes } from '../../domain/learnCatalogue';
import { Badge } from '../ui/Badge';

type Props = { course: CourseRead };

export function CourseOverview({ course }: Props): ReactNode {
  const { t } = useTranslation('learn');
  const { lessons } = course;
  return (
    <LearnIntroduction item={course}>
      <CourseAccessBadge course={course} />
      <Badge tone="neutral" icon="play-circle-outline" label={t('lessonCount', { count: lessons.length })} />
      <Badge
        tone="neutral"
        icon="time-outline"
        label={t('minutes', { minutes: getCourseMinutes(lessons) })}
      />
    </LearnIntroduction>
  );
}
