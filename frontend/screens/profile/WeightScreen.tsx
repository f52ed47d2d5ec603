import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/shared/EmptyState';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { QueryState } from '../../components/shared/QueryState';
import { Screen } from '../../components/shared/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Sheet } from '../../components/ui/Sheet';
import { WeightForm } from '../../components/weight/WeightForm';
import { WeightHistoryCard } from '../../components/weight/WeightHistoryCard';
import { WeightTrendCard } from '../../components/weight/WeightTrendCard';
import { useWeightEntries } from '../../hooks/weight/useWeightEntries';

export function WeightScreen(): ReactNode {
  const { t } = useTranslation('profile');
  const { items: entries, query } = useWeightEntries();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Screen
      title={t('weight.title')}
      onRefresh={query.refetch}
      footer={<Button icon="add" label={t('weight.add')} onPress={() => setIsSheetOpen(true)} />}
    >
      <OfflineBanner message={t('weight.offline')} />
      {entries.length > 0 ? (
        <>
          <WeightTrendCard entries={entries} />
          <Notice message={t('weight.recalculation')} />
          <WeightHistoryCard entries={entries} />
        </>
      ) : (
        <QueryState query={query}>
          {() => (
            <Card>
              <EmptyState
                illustration="balanceScale"
                title={t('weight.empty')}
                message={t('weight.emptyMessage')}
              />
            </Card>
          )}
        </QueryState>
      )}
      {isSheetOpen && (
        <Sheet title={t('weight.add')} onClose={() => setIsSheetOpen(false)}>
          <WeightForm latestKg={entries.at(-1)?.kg} onSaved={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </Screen>
  );
}
