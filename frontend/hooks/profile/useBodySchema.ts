import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { object, type ObjectSchema, string } from 'yup';

import type { Sex, UnitSystem } from '../../api/generated';
import {
  AGE_YEARS,
  convertToCm,
  HEIGHT_CM,
  type HeightAmounts,
  WEIGHT_UNITS,
} from '../../domain/bodyMeasurements';
import { useToday } from '../shared/useClock';
import { useFieldSchemas } from '../shared/useFieldSchemas';

export type BodyAmounts = HeightAmounts & { sex: Sex; birthYear: number; weight: number };

export function useBodySchema(unitSystem: UnitSystem, previousCm: number | null): ObjectSchema<BodyAmounts> {
  const { t } = useTranslation(['profile', 'common']);
  const { createNumberSchema, createOptionalNumberSchema } = useFieldSchemas();
  const currentYear = parseISO(useToday()).getFullYear();
  const years = { min: currentYear - AGE_YEARS.max, max: currentYear - AGE_YEARS.min };

  function isHeightInRange(amounts: HeightAmounts): boolean {
    const heightCm = convertToCm(amounts, unitSystem, previousCm);
    // NaN comes from a blank or malformed field, which has its own message.
    return Number.isNaN(heightCm) || (heightCm >= HEIGHT_CM.min && heightCm <= HEIGHT_CM.max);
  }

  const heightMessage = t(`validation.height.${unitSystem}`);
  return object({
    sex: string<Sex>().required(t('validation.sex')),
    birthYear: createNumberSchema(years)
      .integer(t('validation.birthYear'))
      .min(years.min, t('validation.birthYear'))
      .max(years.max, t('validation.adultsOnly', { age: AGE_YEARS.min })),
    height: createNumberSchema(HEIGHT_CM)
      .min(0, heightMessage)
      .max(HEIGHT_CM.max, heightMessage)
      .test('totalHeight', heightMessage, (_, context) => isHeightInRange(context.parent)),
    inches: createOptionalNumberSchema({ min: 0, max: 11.9 }),
    weight: createNumberSchema(WEIGHT_UNITS[unitSystem]),
  });
}
