import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DeleteRecipeButton } from './DeleteRecipeButton';
import { DietTypeField } from './DietTypeField';
import { IngredientFields } from './IngredientFields';
import { RecipeBasicsFields } from './RecipeBasicsFields';
import { RecipeStatusNotice } from './RecipeStatusNotice';
import { StepFields } from './StepFields';
import type { RecipeOrigin, RecipeRead } from '../../api/generated';
import { createRecipeBody, listSubmissionProblems, useRecipeForm } from '../../hooks/recipes/useRecipeForm';
import { useSaveRecipe } from '../../hooks/recipes/useRecipeMutations';
import { useDiscardGuard } from '../../hooks/shared/useDiscardGuard';
import { useImageUpload } from '../../hooks/shared/useImageUpload';
import { showToast } from '../../services/feedback';
import { ErrorNotice } from '../shared/ErrorNotice';
import { Screen } from '../shared/Screen';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';

/** An existing `recipe` is always edited on top of its detail screen. */
type Props = { recipe?: RecipeRead; origin: RecipeOrigin };

export function RecipeEditor({ recipe, origin }: Props): ReactNode {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  const form = useRecipeForm(recipe);
  const { control } = form;
  const { allowExit } = useDiscardGuard(useFormState({ control }).isDirty);
  const upload = useImageUpload((image) => form.setValue('imageUrl', image.url, { shouldDirty: true }));
  const save = useSaveRecipe(recipe?.id, origin);
  const [isDraft, setIsDraft] = useState(true);
  const [ingredients, steps] = useWatch({ control, name: ['ingredients', 'steps'] });
  const problems = listSubmissionProblems({ ingredients, steps });
  const isApproved = recipe?.status === 'approved';
  const isBusy = save.isPending || upload.isPending;

  function getProblemMessage(problem: (typeof problems)[number]): string | undefined {
    return !isDraft && problems.includes(problem) ? t(`editor.problems.${problem}`) : undefined;
  }

  function closeEditor({ id, status }: RecipeRead): void {
    showToast(t(status === 'draft' ? 'editor.draftSaved' : `editor.submitted.${origin}`));
    allowExit();
    navigation.dispatch(recipe ? StackActions.pop() : StackActions.replace('RecipeDetail', { recipeId: id }));
  }

  function closeDeletedRecipe(): void {
    allowExit();
    navigation.dispatch(StackActions.pop(2));
  }

  function saveRecipe(isDraftRequested: boolean): void {
    setIsDraft(isDraftRequested);
    void form.handleSubmit((values) => {
      if (!isDraftRequested && problems.length > 0) showToast(t(`editor.problems.${problems[0]}`));
      else save.mutate(createRecipeBody(values, isDraftRequested), { onSuccess: closeEditor });
    })();
  }

  const footer = (
    <>
      <ErrorNotice error={save.error} onRetry={() => saveRecipe(isDraft)} />
      <Row gap="sm">
        {!isApproved && (
          <Button
            variant="neutral"
            label={t('editor.saveDraft')}
            isLoading={save.isPending && isDraft}
            isDisabled={isBusy}
            onPress={() => saveRecipe(true)}
            style={styles.button}
          />
        )}
        <Button
          label={t(`editor.submit.${origin}`)}
          isLoading={save.isPending && !isDraft}
          isDisabled={isBusy}
          onPress={() => saveRecipe(false)}
          style={styles.button}
        />
      </Row>
    </>
  );

  return (
    <Screen title={t(recipe ? 'editor.editTitle' : `editor.newTitle.${origin}`)} footer={footer}>
      {recipe?.status === 'rejected' && <RecipeStatusNotice recipe={recipe} />}
      {isApproved && origin === 'community' && <Notice tone="warning" message={t('editor.reviewAgain')} />}
      <RecipeBasicsFields control={control} upload={upload} />
      <IngredientFields control={control} error={getProblemMessage('noIngredients')} />
      <DietTypeField control={control} />
      <StepFields form={form} error={getProblemMessage('noSteps')} />
      {origin === 'community' && !isApproved && <Notice message={t('editor.reviewHint')} />}
      {recipe && origin === 'community' && (
        <DeleteRecipeButton recipeId={recipe.id} onDeleted={closeDeletedRecipe} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
