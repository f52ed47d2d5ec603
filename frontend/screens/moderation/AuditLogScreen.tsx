import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AuditEntryCard } from '../../components/moderation/AuditEntryCard';
import { EmptyState } from '../../components/shared/EmptyState';
import { PagedList } from '../../components/shared/PagedList';
import { Screen } from '../../components/shared/Screen';
import { useAuditLog } from '../../hooks/moderation/useAuditLog';

export function AuditLogScreen(): ReactNode {
  const { t } = useTranslation('moderation');
  const query = useAuditLog();
  return (
    <Screen isScrollable={false} title={t('audit.title')}>
      <PagedList
        query={query}
        renderItem={(entry) => <AuditEntryCard entry={entry} />}
        emptyState={
          <EmptyState illustration="memo" title={t('audit.emptyTitle')} message={t('audit.emptyMessage')} />
        }
      />
    </Screen>
  );
}
