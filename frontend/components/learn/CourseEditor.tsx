import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditableItemList } from './EditableItemList';
import { CategoryField, SwitchField } from './EditorFields';
import { EditorLayout } from './EditorLayout';
import type { EditableCourse } from '../../api/generated';
import { useCourseEditor } from '../../hooks/learn/useCatalogueEditors';
import { useEditableLessons } from '../../hooks/learn/useEditableLists';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { FormTextField } from '../ui/TextField';

function LessonList({ courseId }: { courseId: string }): ReactNode {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  const list = useEditableLessons(courseId);
  return (
    <>
      <EditableItemList
        list={list}
        title={t('lessons')}
        emptyState={{
          illustration: 'clapperBoard',
          title: t('editor.noLessons.title'),
          message: t('editor.noLessons.message'),
        }}
        onOpen={(lessonId) => navigation.navigate('LessonEditor', { courseId, lessonId })}
      />
      <Button
        variant="tinted"
        icon="add"
        label={t('editor.newLesson')}
        onPress={() => navigation.navigate('LessonEditor', { courseId })}
      />
    </>
  );
}

type Props = { title: string; course?: EditableCourse };

export function CourseEditor({ title, course }: Props): ReactNode {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  const { control, ...editor } = useCourseEditor(course, (courseId) =>
    navigation.navigate('CourseEditor', { courseId }),
  );
  return (
    <EditorLayout title={title} editor={editor}>
      <FormTextField control={control} name="title" label={t('editor.title')} />
      <FormTextField control={control} name="summary" label={t('editor.summary')} multiline />
      <CategoryField control={control} name="category" />
      <Card isList>
        <SwitchField
          control={control}
          name="premium"
          title={t('editor.premium')}
          subtitle={t('editor.premiumHint')}
        />
        {course && (
          <SwitchField
            control={control}
            name="isPublished"
            title={t('editor.published')}
            subtitle={t('editor.publishedHint')}
          />
        )}
      </Card>
      {course ? <LessonList courseId={course.id} /> : <Notice message={t('editor.saveBeforeLessons')} />}
      <FormTextField
        control={control}
        name="sources"
        label={t('sources')}
        hint={t('editor.sourcesHint')}
        multiline
      />
    </EditorLayout>
  );
}
