import type { ReactNode } from 'react';

import type { LessonProgressRead, LessonSummary } from '../../api/generated';
import { getWatchedShare } from '../../domain/lessonProgress';
import { Icon, type IconName } from '../ui/Icon';
import { ProgressRing } from '../ui/Progress';

type Props = { lesson: LessonSummary; progress?: LessonProgressRead };

function getIconName({ lesson, progress }: Props): IconName {
  if (lesson.isLocked) return 'lock-closed';
  if (!lesson.isReady) return 'hourglass-outline';
  return progress?.done ? 'checkmark' : 'play';
}

export function LessonStatusIcon({ lesson, progress }: Props): ReactNode {
  const share = progress?.done ? 1 : getWatchedShare(progress?.watchedRanges, lesson.seconds);
  const isPlayable = lesson.isReady && !lesson.isLocked;
  return (
    <ProgressRing progress={share} size={42} thickness={4}>
      <Icon
        name={getIconName({ lesson, progress })}
        size={17}
        color={isPlayable ? 'link' : 'secondaryText'}
      />
    </ProgressRing>
  );
}
