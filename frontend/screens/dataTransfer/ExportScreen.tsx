import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportList } from '../../components/dataTransfer/ExportList';
import { EmptyState } from '../../components/shared/EmptyState';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { Screen } from '../../components/shared/Screen';

export function ExportScreen(): ReactNode {
  const { t } = useTranslation('dataTransfer');
  return (
    <Screen title={t('export.title')}>
      <OfflineBanner />
      <EmptyState illustration="barChart" title={t('export.heading')} message={t('export.message')} />
      <ExportList />
    </Screen>
  );
}
