import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../api/errors';
import { LessonDetails } from '../../components/learn/LessonDetails';
import { LessonHeading } from '../../components/learn/LessonHeading';
import { LessonPlayer } from '../../components/learn/LessonPlayer';
import { NextLessonButton } from '../../components/learn/NextLessonButton';
import { QueryState } from '../../components/shared/QueryState';
import { Screen } from '../../components/shared/Screen';
import { UpgradePanel } from '../../components/shared/UpgradePanel';
import { useCourse, useLesson } from '../../hooks/learn/useLearnContent';
import type { VideoPlayerHandle } from '../../services/videoPlayer';

export function LessonScreen({
  route,
}: StaticScreenProps<{ courseId: string; lessonId: string }>): ReactNode {
  const { courseId, lessonId } = route.params;
  const { t } = useTranslation('learn');
  const course = useCourse(courseId).data;
  const lessonQuery = useLesson(lessonId);
  const playerRef = useRef<VideoPlayerHandle>(null);
  const [positionS, setPositionS] = useState(0);

  const isLocked = getErrorCode(lessonQuery.error) === 'subscription_required';
  const lesson = isLocked ? undefined : lessonQuery.data;
  const summary = lesson ?? course?.lessons.find(({ id }) => id === lessonId);

  function playFrom(startS: number): void {
    playerRef.current?.playFrom(startS);
  }

  return (
    <Screen
      key={lessonId}
      title={course?.title ?? t('course')}
      header={
        lesson?.isReady && (
          <LessonPlayer lesson={lesson} playerRef={playerRef} onPositionChange={setPositionS} />
        )
      }
      footer={course && lesson && <NextLessonButton course={course} lessonId={lessonId} />}
    >
      {summary && <LessonHeading lesson={summary} course={course} />}
      {isLocked ? (
        <UpgradePanel title={t('locked.title')} message={t('locked.message')} />
      ) : (
        <QueryState query={lessonQuery}>
          {(loadedLesson) => <LessonDetails lesson={loadedLesson} playback={{ positionS, playFrom }} />}
        </QueryState>
      )}
    </Screen>
  );
}
