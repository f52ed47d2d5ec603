import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useWritePlan } from './usePlanEditing';
import { type PlanFields, type PlanForm, usePlanForm } from './usePlanForm';
import type { PlanRead, PlanWrite } from '../../api/generated';
import { useConfirmation } from '../../context/ConfirmationContext';
import { createPlanDraft, listDraftMeals, type PlanDraft } from '../../domain/planDraft';
import { showToast } from '../../services/feedback';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { useFormatter } from '../shared/useFormatter';

type EditorTab = 'details' | 'meals';

export type PlanEditorState = {
  tab: EditorTab;
  form: PlanForm;
  draft: PlanDraft;
  /** 0 while the field holds no number. */
  kcalPerDay: number;
  isPending: boolean;
  error: Error | null;
  setTab: (tab: EditorTab) => void;
  updateDraft: (change: Partial<PlanDraft>) => void;
  savePlan: (options: { isPublished: boolean }) => void;
  requestDeletion: () => Promise<void>;
  retryWrite: () => void;
};

/** Edits `plan`, or a new plan without it. */
export function usePlanEditor(plan?: PlanRead): PlanEditorState {
  const { t } = useTranslation(['plans', 'common']);
  const { parseInput } = useFormatter();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const [planId] = useState(() => plan?.id ?? createUuid());
  const [tab, setTab] = useState<EditorTab>('details');
  const [changes, setChanges] = useState<Partial<PlanDraft> | null>(null);
  const draft = { ...createPlanDraft(plan), ...changes };
  const form = usePlanForm(plan);
  const kcalText = useWatch({ control: form.control, name: 'kcalPerDay' });
  const { isDirty } = useFormState({ control: form.control });
  const { allowExit } = useDiscardGuard(isDirty || changes !== null);
  const { mutate, variables, isPending, error } = useWritePlan(planId);

  function writePlan(body: PlanWrite | null): void {
    mutate(body, {
      onSuccess: () => {
        showToast(body ? t('common:saved') : t('editor.deleted'));
        allowExit();
        navigation.goBack();
      },
    });
  }

  function savePlan({ isPublished }: { isPublished: boolean }): void {
    const { goal, days, premium, coverRecipeId } = draft;
    const dayMeals = listDraftMeals(draft).map(({ day, meal, recipeId, servings }) => ({
      day,
      meal,
      recipeId,
      servings,
    }));
    void form.handleSubmit(
      (fields: PlanFields) =>
        writePlan({ ...fields, goal, days, premium, coverRecipeId, isPublished, dayMeals }),
      () => setTab('details'),
    )();
  }

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('editor.deleteTitle'),
      message: t('editor.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) writePlan(null);
  }

  return {
    tab,
    form,
    draft,
    isPending,
    error,
    setTab,
    savePlan,
    requestDeletion,
    kcalPerDay: parseInput(kcalText) || 0,
    updateDraft: (change) => setChanges((current) => ({ ...current, ...change })),
    retryWrite: () => (variables ? savePlan(variables) : writePlan(null)),
  };
}
