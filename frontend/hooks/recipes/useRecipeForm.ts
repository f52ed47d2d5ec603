import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { array, mixed, number, object, type ObjectSchema, string } from 'yup';

import type { Cuisine, DietType, IngredientRead, Meal, RecipeRead, RecipeUpdate } from '../../api/generated';
import { findDietConflict } from '../../domain/recipeIngredients';
import { useFieldSchemas } from '../shared/useFieldSchemas';
import { useValidatedForm } from '../shared/useValidatedForm';

export const MAX_INGREDIENT_COUNT = 40;
export const MAX_STEP_COUNT = 30;
export const MAX_NOTE_LENGTH = 200;
export const MIN_INGREDIENT_GRAMS = 0.01;

export type RecipeFormOutput = {
  title: string;
  description: string;
  imageUrl: string | null;
  servings: number;
  minutes: number;
  mealType: Meal;
  cuisine: Cuisine;
  dietType: DietType;
  ingredients: IngredientRead[];
  steps: { text: string }[];
};
type RecipeFormValues = Omit<RecipeFormOutput, 'minutes'> & { minutes: string };
export type RecipeForm = UseFormReturn<RecipeFormValues, unknown, RecipeFormOutput>;

function getInitialValues(recipe: RecipeRead | undefined): RecipeFormValues {
  return {
    title: recipe?.title ?? '',
    description: recipe?.description ?? '',
    imageUrl: recipe?.imageUrl ?? null,
    servings: recipe?.servings ?? 2,
    minutes: String(recipe?.minutes ?? 30),
    mealType: recipe?.mealType ?? 'dinner',
    cuisine: recipe?.cuisine ?? 'everyday',
    dietType: recipe?.dietType === 'vegetarian' ? 'vegetarian' : 'vegan',
    ingredients: recipe?.ingredients ?? [],
    steps: (recipe?.steps.length ? recipe.steps : ['']).map((text) => ({ text })),
  };
}

export function createRecipeBody(values: RecipeFormOutput, isDraft: boolean): RecipeUpdate {
  return {
    ...values,
    isDraft,
    dietType: findDietConflict(values.ingredients, 'vegan') ? 'vegetarian' : values.dietType,
    ingredients: values.ingredients.map(({ foodId, grams, note }) => ({ foodId, grams, note })),
    steps: values.steps.map((step) => step.text).filter(Boolean),
  };
}

/** Returns what keeps a valid draft from being submitted, in the order of the form. */
export function listSubmissionProblems({
  ingredients,
  steps,
}: Pick<RecipeFormOutput, 'ingredients' | 'steps'>): ('noIngredients' | 'unknownDiet' | 'noSteps')[] {
  return [
    ingredients.length === 0 && ('noIngredients' as const),
    findDietConflict(ingredients, 'vegetarian') !== undefined && ('unknownDiet' as const),
    steps.every((step) => step.text.trim() === '') && ('noSteps' as const),
  ].filter((problem) => problem !== false);
}

/** The schema holds the rules of a draft. */
export function useRecipeForm(recipe: RecipeRead | undefined): RecipeForm {
  const { t } = useTranslation();
  const { createTextSchema, createNumberSchema } = useFieldSchemas();
  const schema: ObjectSchema<RecipeFormOutput> = object({
    title: createTextSchema({ min: 3, max: 100 }),
    description: createTextSchema({ min: 0, max: 300 }),
    imageUrl: string().nullable().defined(),
    servings: number().required(),
    minutes: createNumberSchema({ min: 1, max: 20_160 }).integer(t('validation.integer')),
    mealType: mixed<Meal>().required(),
    cuisine: mixed<Cuisine>().required(),
    dietType: mixed<DietType>().required(),
    ingredients: array(mixed<IngredientRead>().required()).required(),
    steps: array(object({ text: createTextSchema({ min: 0, max: 1000 }) })).required(),
  });
  return useValidatedForm(schema, getInitialValues(recipe));
}
