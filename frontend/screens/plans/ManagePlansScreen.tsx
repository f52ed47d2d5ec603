import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditablePlanList } from '../../components/plans/EditablePlanList';
import { QueryState } from '../../components/shared/QueryState';
import { Screen } from '../../components/shared/Screen';
import { Button } from '../../components/ui/Button';
import { useEditablePlans } from '../../hooks/plans/usePlanEditing';

export function ManagePlansScreen(): ReactNode {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const query = useEditablePlans();
  return (
    <Screen
      title={t('catalogue.title')}
      onRefresh={query.refetch}
      footer={
        <Button icon="add" label={t('editor.newTitle')} onPress={() => navigation.navigate('NewPlan')} />
      }
    >
      <QueryState query={query}>{(plans) => <EditablePlanList plans={plans} />}</QueryState>
    </Screen>
  );
}
