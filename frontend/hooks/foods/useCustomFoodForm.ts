import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { mixed, object, type ObjectSchema, string } from 'yup';

import { useCustomFoods } from './useCustomFoods';
import type {
  Allergen,
  CustomFoodRead,
  CustomFoodWrite,
  FoodDietType,
  LabelFormat,
} from '../../api/generated';
import { normalizeBarcode } from '../../domain/barcodes';
import {
  convertFromLabel,
  convertToLabel,
  getLabelPortions,
  listImplausibleCodes,
} from '../../domain/foodLabels';
import { omitUnknownAmounts } from '../../domain/foods';
import { nutrients } from '../../domain/nutrients';
import { MAX_GRAMS } from '../../domain/portions';
import { useFieldSchemas } from '../shared/useFieldSchemas';
import { useFormatter } from '../shared/useFormatter';
import { useValidatedForm } from '../shared/useValidatedForm';

const MAX_LABEL_AMOUNT = 100_000;
const SERVING_SIZE_BOUNDS = { min: 0.1, max: MAX_GRAMS };
const DEFAULT_FORMAT: LabelFormat = {
  basis: 'per_100_g',
  servingSize: null,
  energyUnit: 'kcal',
  sodiumForm: 'salt',
};

/** `amounts` are in the label's units: `kcal` can hold kJ, and `sodium` can hold grams of salt. */
type Fields<Amount> = Omit<LabelFormat, 'servingSize'> & {
  name: string;
  description: string;
  barcode: string;
  dietType: FoodDietType;
  allergens: Allergen[] | null;
  servingSize?: Amount;
  amounts: Record<string, Amount | undefined>;
};

export type CustomFoodControl = Control<Fields<string>, unknown, Fields<number>>;

function useCustomFoodSchema(foodId: string): ObjectSchema<Fields<number>> {
  const { t } = useTranslation('foods');
  const { createTextSchema, createNumberSchema, createOptionalNumberSchema } = useFieldSchemas();
  const otherFoods = useCustomFoods().items.filter((food) => food.id !== foodId);
  const amountSchema = createOptionalNumberSchema({ min: 0, max: MAX_LABEL_AMOUNT });

  function getBarcodeError(text: string): string | undefined {
    if (text.trim() === '') return undefined;
    const barcode = normalizeBarcode(text);
    if (barcode === null) return t('barcode.invalid');
    const otherFood = otherFoods.find((food) => food.barcode === barcode);
    return otherFood && t('custom.barcodeTaken', { name: otherFood.name });
  }

  return object({
    name: createTextSchema({ min: 1, max: 120 }),
    description: createTextSchema({ min: 0, max: 80 }),
    barcode: string()
      .defined()
      .test((text, context) => {
        const message = getBarcodeError(text);
        return message === undefined || context.createError({ message });
      }),
    dietType: string<FoodDietType>().defined(),
    allergens: mixed<Allergen[]>().nullable().defined(),
    basis: string<LabelFormat['basis']>().defined(),
    energyUnit: string<LabelFormat['energyUnit']>().defined(),
    sodiumForm: string<LabelFormat['sodiumForm']>().defined(),
    servingSize: createOptionalNumberSchema(SERVING_SIZE_BOUNDS).when('basis', {
      is: 'per_serving',
      then: () => createNumberSchema(SERVING_SIZE_BOUNDS),
    }),
    amounts: object(Object.fromEntries(nutrients.map(({ code }) => [code, amountSchema]))),
  });
}

function buildRequest(fields: Fields<number>): Required<CustomFoodWrite> {
  const { basis, servingSize = null, energyUnit, sodiumForm, amounts, barcode, ...otherFields } = fields;
  const labelFormat = { basis, servingSize, energyUnit, sodiumForm };
  return {
    ...otherFields,
    ...getLabelPortions(labelFormat),
    barcode: normalizeBarcode(barcode),
    per100g: convertFromLabel(omitUnknownAmounts(amounts), labelFormat),
    labelFormat,
  };
}

type SaveRequest = (request: Required<CustomFoodWrite>) => Promise<void>;
type CustomFoodForm = { control: CustomFoodControl; submitForm: (saveRequest: SaveRequest) => Promise<void> };

/** `food` is the food to edit, or what is known of a new one. */
export function useCustomFoodForm(foodId: string, food: Partial<CustomFoodRead>): CustomFoodForm {
  const { t } = useTranslation('foods');
  const { formatInput } = useFormatter();
  const format = food.labelFormat ?? DEFAULT_FORMAT;
  const labelAmounts = convertToLabel(food.per100g ?? {}, format);
  const defaultValues: Fields<string> = {
    ...format,
    name: food.name ?? '',
    description: food.description ?? '',
    barcode: food.barcode ?? '',
    dietType: food.dietType ?? 'unknown',
    allergens: food.allergens ?? null,
    servingSize: formatInput(format.servingSize),
    amounts: Object.fromEntries(nutrients.map(({ code }) => [code, formatInput(labelAmounts[code])])),
  };
  const form = useValidatedForm(useCustomFoodSchema(foodId), defaultValues);

  async function saveIfPlausible(fields: Fields<number>, saveRequest: SaveRequest): Promise<void> {
    const request = buildRequest(fields);
    const implausibleCodes = listImplausibleCodes(request.per100g);
    for (const code of implausibleCodes) {
      form.setError(`amounts.${code}`, { message: t('custom.tooMuch') }, { shouldFocus: true });
    }
    if (implausibleCodes.length === 0) await saveRequest(request);
  }

  return {
    control: form.control,
    submitForm: (saveRequest) => form.handleSubmit((fields) => saveIfPlausible(fields, saveRequest))(),
  };
}
