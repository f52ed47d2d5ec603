import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CourseRead, LessonProgressRead, LessonSummary } from '../../api/generated';
import { formatVideoTime } from '../../domain/transcript';
import { useLessonStatusText } from '../../hooks/learn/useLessonStatusText';
import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

type Props = { lesson: LessonSummary; course?: CourseRead; progress?: LessonProgressRead };

export function LessonHeading({ lesson, course, progress }: Props): ReactNode {
  const { t } = useTranslation('learn');
  const status = useLessonStatusText()(lesson, progress);
  const lessons = course?.lessons ?? [];
  const number = lessons.findIndex(({ id }) => id === lesson.id) + 1;
  return (
    <Row>
      <Column isFlexible>
        <Text variant="caption" color="secondaryText">
          {number > 0 && `${t('lessonNumber', { number, lessonCount: lessons.length })} · `}
          {formatVideoTime(lesson.seconds)}
        </Text>
        <Text variant="heading" role="heading">
          {lesson.title}
        </Text>
      </Column>
      {status !== null && (
        <Badge
          label={status}
          tone={progress?.done ? 'success' : 'neutral'}
          icon={progress?.done ? 'checkmark' : undefined}
        />
      )}
    </Row>
  );
}
