import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '../ui/Layout';
import { ProgressBar } from '../ui/Progress';
import { Text } from '../ui/Text';

type Props = { doneCount: number; lessonCount: number };

export function CourseProgressBar({ doneCount, lessonCount }: Props): ReactNode {
  const { t } = useTranslation('learn');
  return (
    <Column gap="xs">
      <Text variant="label" color="link">
        {doneCount === lessonCount ? t('courseComplete') : t('courseProgress', { doneCount, lessonCount })}
      </Text>
      <ProgressBar progress={doneCount / lessonCount} />
    </Column>
  );
}
