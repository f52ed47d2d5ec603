import { useTranslation } from 'react-i18next';
import { number, type NumberSchema, string, type StringSchema } from 'yup';

import { useFormatter } from './useFormatter';

type Bounds = { min: number; max: number };

type FieldSchemas = {
  /** Trimmed text whose length is within the bounds. A `min` of 0 makes it optional. */
  createTextSchema: (bounds: Bounds) => StringSchema<string>;
  /** Converts typed text, such as "85,1" or "1/2", to a number within the bounds. */
  createNumberSchema: (bounds: Bounds) => NumberSchema<number>;
  /** The same, and blank text gives undefined. */
  createOptionalNumberSchema: (bounds: Bounds) => NumberSchema<number | undefined>;
};

/** The yup fields that forms share, with messages in the user's language. */
export function useFieldSchemas(): FieldSchemas {
  const { t } = useTranslation();
  const { formatNumber, parseInput } = useFormatter();

  function createTextSchema({ min, max }: Bounds): StringSchema<string> {
    return string()
      .trim()
      .defined()
      .min(min, min === 1 ? t('validation.required') : t('validation.minLength', { min }))
      .max(max, t('validation.maxLength', { max: formatNumber(max) }));
  }

  function createOptionalNumberSchema({ min, max }: Bounds): NumberSchema<number | undefined> {
    const rangeMessage = t('validation.range', { min: formatNumber(min), max: formatNumber(max) });
    return number()
      .transform((value: unknown, input: unknown) => {
        if (typeof input !== 'string') return value;
        return input.trim() === '' ? undefined : parseInput(input);
      })
      .typeError(t('validation.number'))
      .min(min, rangeMessage)
      .max(max, rangeMessage);
  }

  return {
    createTextSchema,
    createOptionalNumberSchema,
    createNumberSchema: (bounds) => createOptionalNumberSchema(bounds).required(t('validation.required')),
  };
}
