import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanEditor } from '../../components/plans/PlanEditor';
import { QueryState } from '../../components/shared/QueryState';
import { Screen } from '../../components/shared/Screen';
import { useEditablePlan } from '../../hooks/plans/usePlanEditing';

export function NewPlanScreen(): ReactNode {
  return <PlanEditor />;
}

export function EditPlanScreen({ route }: StaticScreenProps<{ planId: string }>): ReactNode {
  const { t } = useTranslation('plans');
  const query = useEditablePlan(route.params.planId);
  if (query.data) return <PlanEditor plan={query.data} />;
  return (
    <Screen title={t('editor.editTitle')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
