import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanEditor } from '../../components/plans/PlanEditor';
import { PlaceholderScreen } from '../../components/shared/PlaceholderScreen';
import { useEditablePlan } from '../../hooks/plans/usePlanEditing';

export function NewPlanScreen(): ReactNode {
  return <PlanEditor />;
}

export function EditPlanScreen({ route }: StaticScreenProps<{ planId: string }>): ReactNode {
  const { t } = useTranslation('plans');
  const query = useEditablePlan(route.params.planId);
  if (query.data) return <PlanEditor plan={query.data} />;
  return <PlaceholderScreen title={t('editor.editTitle')} query={query} />;
}
