import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import type { PlanRead } from '../../api/generated';
import { useFieldSchemas } from '../shared/useFieldSchemas';
import { useValidatedForm } from '../shared/useValidatedForm';

const DEFAULT_KCAL_PER_DAY = 2000;

export type PlanFields = Pick<PlanRead, 'title' | 'titleEs' | 'description' | 'descriptionEs' | 'kcalPerDay'>;
export type PlanForm = UseFormReturn<Record<keyof PlanFields, string>, unknown, PlanFields>;

export function usePlanForm(plan?: PlanRead): PlanForm {
  const { t } = useTranslation();
  const { createTextSchema, createNumberSchema } = useFieldSchemas();
  const schema = object({
    title: createTextSchema({ min: 3, max: 60 }),
    titleEs: createTextSchema({ min: 0, max: 60 }),
    description: createTextSchema({ min: 10, max: 400 }),
    descriptionEs: createTextSchema({ min: 0, max: 400 }),
    kcalPerDay: createNumberSchema({ min: 1200, max: 6000 }).integer(t('validation.integer')),
  });
  return useValidatedForm(schema, {
    title: plan?.title ?? '',
    titleEs: plan?.titleEs ?? '',
    description: plan?.description ?? '',
    descriptionEs: plan?.descriptionEs ?? '',
    kcalPerDay: String(plan?.kcalPerDay ?? DEFAULT_KCAL_PER_DAY),
  });
}
