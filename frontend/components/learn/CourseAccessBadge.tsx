import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CourseSummary } from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { Badge } from '../ui/Badge';

type Props = { course: CourseSummary; isSmall?: boolean };

/** Tells a free member whether a course is free. A subscriber has no use for the difference. */
export function CourseAccessBadge({ course, isSmall }: Props): ReactNode {
  const { t } = useTranslation('learn');
  const { isSubscriber } = useUser();
  if (isSubscriber) return null;
  if (!course.premium) return <Badge label={t('free')} isSmall={isSmall} />;
  return <Badge label={t('plus')} tone="b12" icon="sparkles" isSmall={isSmall} />;
}
