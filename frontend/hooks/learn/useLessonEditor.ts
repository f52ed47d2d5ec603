import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { boolean, object } from 'yup';

import { type ItemEditor, TITLE_BOUNDS, useEditableItem, useItemEditor } from './useItemEditor';
import type { VideoUpload } from './useVideoUpload';
import {
  deleteLesson,
  type EditableLesson,
  getEditableLesson,
  type LessonFields,
  saveLesson,
} from '../../api/generated';
import { useFieldSchemas } from '../shared/useFieldSchemas';
import { useValidatedForm } from '../shared/useValidatedForm';

export function useEditableLesson(lessonId: string | undefined): UseQueryResult<EditableLesson> {
  return useEditableItem(lessonId, (id) => getEditableLesson({ path: { lesson_id: id } }));
}

export function useLessonEditor(
  courseId: string,
  lesson: EditableLesson | undefined,
  upload: VideoUpload,
): ItemEditor<LessonFields> {
  const { t } = useTranslation('learn');
  const { createTextSchema } = useFieldSchemas();
  const schema = object({
    title: createTextSchema(TITLE_BOUNDS),
    transcript: createTextSchema({ min: 0, max: 50_000 }),
    isPublished: boolean().defined(),
  });
  const values: LessonFields = lesson ?? { title: '', transcript: '', isPublished: false };

  /** A lesson must exist before its video is uploaded, and have its video before it is published. */
  async function saveWithVideo(id: string, body: LessonFields): Promise<void> {
    const path = { course_id: courseId, lesson_id: id };
    if (upload.file) {
      if (!lesson) await saveLesson({ path, body: { ...body, isPublished: false } });
      await upload.uploadVideo(id, upload.file);
    }
    await saveLesson({ path, body });
  }

  return useItemEditor<LessonFields>({
    item: lesson,
    form: useValidatedForm(schema, values),
    hasOtherChanges: upload.file !== null,
    deletionMessage: t('editor.deleteLesson'),
    saveItem: saveWithVideo,
    deleteItem: (id) => deleteLesson({ path: { lesson_id: id } }),
  });
}
