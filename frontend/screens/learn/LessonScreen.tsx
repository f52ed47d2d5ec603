import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../api/errors';
import { LessonDetails } from '../../components/learn/LessonDetails';
import { LessonHeading } from '../../components/learn/LessonHeading';
import { LessonListCard } from '../../components/learn/LessonListCard';
import { LessonPlayer, PlayerFrame } from '../../components/learn/LessonPlayer';
import { NextLessonButton, SkipLessonButton } from '../../components/learn/NextLessonButton';
import { QueryState } from '../../components/shared/QueryState';
import { Screen } from '../../components/shared/Screen';
import { UpgradePanel } from '../../components/shared/UpgradePanel';
import { useCourse, useLesson } from '../../hooks/learn/useLearnContent';
import { useLessonProgress } from '../../hooks/learn/useLessonProgress';
import type { VideoPlayerHandle } from '../../services/videoPlayer';

type Params = { courseId: string; lessonId: string };

function LessonPage({ courseId, lessonId }: Params): ReactNode {
  const { t } = useTranslation('learn');
  const course = useCourse(courseId).data;
  const lessonQuery = useLesson(lessonId);
  const { progressById } = useLessonProgress();
  const playerRef = useRef<VideoPlayerHandle>(null);
  const [positionS, setPositionS] = useState(0);

  const isLocked = getErrorCode(lessonQuery.error) === 'subscription_required';
  const lesson = isLocked ? undefined : lessonQuery.data;
  const summary = lesson ?? course?.lessons.find(({ id }) => id === lessonId);
  const progress = progressById[lessonId];

  function playFrom(startS: number): void {
    playerRef.current?.playFrom(startS);
  }

  return (
    <Screen
      title={course?.title ?? t('course')}
      headerAction={
        course && lesson && !progress?.done && <SkipLessonButton course={course} lessonId={lessonId} />
      }
      header={
        lesson?.isReady ? (
          <LessonPlayer lesson={lesson} playerRef={playerRef} onPositionChange={setPositionS} />
        ) : (
          lessonQuery.isLoading && <PlayerFrame />
        )
      }
      footer={course && lesson && progress?.done && <NextLessonButton course={course} lessonId={lessonId} />}
    >
      {summary && <LessonHeading lesson={summary} course={course} progress={progress} />}
      {isLocked ? (
        <UpgradePanel title={t('locked.title')} message={t('locked.message')} />
      ) : (
        <QueryState query={lessonQuery}>
          {(loadedLesson) => <LessonDetails lesson={loadedLesson} playback={{ positionS, playFrom }} />}
        </QueryState>
      )}
      {course && <LessonListCard course={course} progressById={progressById} currentLessonId={lessonId} />}
    </Screen>
  );
}

/** Opening another lesson changes this route's parameters, and the key then resets all playback state. */
export function LessonScreen({ route }: StaticScreenProps<Params>): ReactNode {
  return <LessonPage key={route.params.lessonId} {...route.params} />;
}
