import { useTranslation } from 'react-i18next';

import type { PlanMealRead, PlanRead, PlanSummary } from '../../api/generated';
import { DAYS_PER_WEEK } from '../../domain/plans';
import { useRecipeLabels } from '../recipes/useRecipeLabels';
import { useFormatter } from '../shared/useFormatter';

type PlanTexts = {
  getTitle: (plan: PlanSummary & { isPersonal?: boolean }) => string;
  /** "My week" or "My plan". */
  getOwnTitle: (plan: PlanSummary) => string;
  getDescription: (plan: PlanRead) => string;
  /** "7 days · 1,500 kcal". */
  formatPlanSize: (plan: PlanSummary) => string;
  /** "1¼ servings · 600 kcal". */
  formatPortion: (meal: PlanMealRead) => string;
};

export function usePlanTexts(): PlanTexts {
  const { t } = useTranslation('plans');
  const { getName, formatNutrient } = useFormatter();
  const { formatServings } = useRecipeLabels();

  function getOwnTitle(plan: PlanSummary): string {
    return t(plan.days === DAYS_PER_WEEK ? 'myWeek' : 'myPlan');
  }

  return {
    getOwnTitle,
    getTitle: (plan) =>
      plan.isPersonal ? getOwnTitle(plan) : getName({ name: plan.title, nameEs: plan.titleEs }),
    getDescription: (plan) => getName({ name: plan.description, nameEs: plan.descriptionEs }),
    formatPlanSize: (plan) =>
      `${t('dayCount', { count: plan.days })} · ${formatNutrient('kcal', plan.kcalPerDay)}`,
    formatPortion: (meal) => `${formatServings(meal.servings)} · ${formatNutrient('kcal', meal.kcal)}`,
  };
}
