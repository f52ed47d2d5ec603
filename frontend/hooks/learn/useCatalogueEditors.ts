import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { boolean, object, type ObjectSchema, string } from 'yup';

import { type ItemEditor, TITLE_BOUNDS, useEditableItem, useItemEditor } from './useItemEditor';
import {
  type CourseFields,
  deleteCourse,
  deleteGuide,
  type EditableCourse,
  type EditableGuide,
  getEditableCourse,
  getEditableGuide,
  type GuideFields,
  saveCourse,
  saveGuide,
} from '../../api/generated';
import { LEARN_CATEGORIES } from '../../domain/learnCatalogue';
import { useFieldSchemas } from '../shared/useFieldSchemas';
import { useValidatedForm } from '../shared/useValidatedForm';

type CatalogueFields = Omit<GuideFields, 'body'>;

const EMPTY_FIELDS: CatalogueFields = { title: '', summary: '', category: 'beginners', isPublished: false };

function useCatalogueSchema(): ObjectSchema<CatalogueFields> {
  const { createTextSchema } = useFieldSchemas();
  return object({
    title: createTextSchema(TITLE_BOUNDS),
    summary: createTextSchema({ min: 10, max: 200 }),
    category: string().oneOf(LEARN_CATEGORIES).defined(),
    isPublished: boolean().defined(),
  });
}

export function useEditableCourse(courseId: string | undefined): UseQueryResult<EditableCourse> {
  return useEditableItem(courseId, (id) => getEditableCourse({ path: { course_id: id } }));
}

export function useEditableGuide(guideId: string | undefined): UseQueryResult<EditableGuide> {
  return useEditableItem(guideId, (id) => getEditableGuide({ path: { guide_id: id } }));
}

export function useCourseEditor(
  course: EditableCourse | undefined,
  onCreated: (courseId: string) => void,
): ItemEditor<CourseFields> {
  const { t } = useTranslation('learn');
  const { createTextSchema } = useFieldSchemas();
  const schema = useCatalogueSchema().shape({
    premium: boolean().defined(),
    sources: createTextSchema({ min: 0, max: 5_000 }),
  });
  const values: CourseFields = course ?? { ...EMPTY_FIELDS, premium: true, sources: '' };
  return useItemEditor<CourseFields>({
    item: course,
    form: useValidatedForm(schema, values),
    deletionMessage: t('editor.deleteCourse'),
    saveItem: (id, body) => saveCourse({ path: { course_id: id }, body }),
    deleteItem: (id) => deleteCourse({ path: { course_id: id } }),
    onCreated,
  });
}

export function useGuideEditor(guide: EditableGuide | undefined): ItemEditor<GuideFields> {
  const { t } = useTranslation('learn');
  const { createTextSchema } = useFieldSchemas();
  const schema = useCatalogueSchema().shape({ body: createTextSchema({ min: 20, max: 20_000 }) });
  const values: GuideFields = guide ?? { ...EMPTY_FIELDS, body: '' };
  return useItemEditor<GuideFields>({
    item: guide,
    form: useValidatedForm(schema, values),
    deletionMessage: t('editor.deleteGuide'),
    saveItem: (id, body) => saveGuide({ path: { guide_id: id }, body }),
    deleteItem: (id) => deleteGuide({ path: { guide_id: id } }),
  });
}
