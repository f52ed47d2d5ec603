import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LessonEditor } from '../../components/learn/LessonEditor';
import { PlaceholderScreen } from '../../components/shared/PlaceholderScreen';
import { useEditableLesson } from '../../hooks/learn/useLessonEditor';

/** Without `lessonId` it creates a lesson. */
export function LessonEditorScreen({
  route,
}: StaticScreenProps<{ courseId: string; lessonId?: string }>): ReactNode {
  const { courseId, lessonId } = route.params;
  const { t } = useTranslation('learn');
  const query = useEditableLesson(lessonId);
  const title = lessonId ? t('editor.editLesson') : t('editor.newLesson');
  if (lessonId && !query.data) return <PlaceholderScreen title={title} query={query} />;
  return <LessonEditor title={title} courseId={courseId} lesson={query.data} />;
}
