import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CourseEditor } from '../../components/learn/CourseEditor';
import { PlaceholderScreen } from '../../components/shared/PlaceholderScreen';
import { useEditableCourse } from '../../hooks/learn/useCatalogueEditors';

/** Without `courseId` it creates a course. */
export function CourseEditorScreen({ route }: StaticScreenProps<{ courseId?: string }>): ReactNode {
  const { courseId } = route.params;
  const { t } = useTranslation('learn');
  const query = useEditableCourse(courseId);
  const title = courseId ? t('editor.editCourse') : t('editor.newCourse');
  if (courseId && !query.data) return <PlaceholderScreen title={title} query={query} />;
  return <CourseEditor title={title} course={query.data} />;
}
