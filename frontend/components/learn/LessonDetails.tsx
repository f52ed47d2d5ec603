import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkedRecipeRows } from './LinkedRecipeRows';
import { TranscriptCard } from './TranscriptCard';
import type { LessonRead } from '../../api/generated';
import { EmptyState } from '../shared/EmptyState';
import { Card } from '../ui/Card';

type Props = { lesson: LessonRead; playback: ComponentProps<typeof TranscriptCard>['playback'] };

export function LessonDetails({ lesson, playback }: Props): ReactNode {
  const { t } = useTranslation('learn');
  return (
    <>
      {!lesson.isReady && (
        <Card>
          <EmptyState
            illustration="clapperBoard"
            title={t('preparing.title')}
            message={t('preparing.message')}
          />
        </Card>
      )}
      <TranscriptCard transcript={lesson.transcript} playback={lesson.isReady ? playback : undefined} />
      {lesson.recipes.length > 0 && (
        <Card isList title={t('lessonRecipes')}>
          <LinkedRecipeRows recipes={lesson.recipes} />
        </Card>
      )}
    </>
  );
}
