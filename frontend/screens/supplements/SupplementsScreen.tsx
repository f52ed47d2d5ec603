import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/shared/EmptyState';
import { QueryState } from '../../components/shared/QueryState';
import { Screen } from '../../components/shared/Screen';
import { RemindersButton } from '../../components/supplements/RemindersButton';
import { SupplementPresetList } from '../../components/supplements/SupplementPresetList';
import { SupplementRow } from '../../components/supplements/SupplementRow';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { ListSkeleton } from '../../components/ui/Skeleton';
import { MAX_SUPPLEMENT_COUNT } from '../../domain/supplementPresets';
import { useSupplements } from '../../hooks/supplements/useSupplements';

export function SupplementsScreen(): ReactNode {
  const { t } = useTranslation('supplements');
  const { items: supplements, query } = useSupplements();
  return (
    <Screen title={t('title')} headerAction={<RemindersButton />} onRefresh={query.refetch}>
      {supplements.length > 0 ? (
        <Card isList title={t('list')}>
          {supplements.map((supplement) => (
            <SupplementRow key={supplement.id} supplement={supplement} />
          ))}
        </Card>
      ) : (
        <QueryState query={query} skeleton={<ListSkeleton rowCount={2} />}>
          {() => <EmptyState illustration="pill" title={t('empty.title')} message={t('empty.message')} />}
        </QueryState>
      )}
      {supplements.length < MAX_SUPPLEMENT_COUNT ? (
        <SupplementPresetList />
      ) : (
        <Notice message={t('errors.supplement_limit_reached')} />
      )}
    </Screen>
  );
}
