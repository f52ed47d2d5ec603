import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberRow } from '../../components/community/MemberRow';
import { EmptyState } from '../../components/shared/EmptyState';
import { PagedList } from '../../components/shared/PagedList';
import { Screen } from '../../components/shared/Screen';
import { Card } from '../../components/ui/Card';
import { useEndSuspensionMutation, useSuspendedMembersQuery } from '../../hooks/community/useSuspensions';
import { useFormatter } from '../../hooks/shared/useFormatter';

export function SuspendedMembersScreen(): ReactNode {
  const { t } = useTranslation('community');
  const { formatDate } = useFormatter();
  const query = useSuspendedMembersQuery();
  const mutation = useEndSuspensionMutation();
  return (
    <Screen title={t('suspensions.title')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={(member) => (
          <Card isList>
            <MemberRow
              member={member}
              subtitle={`${t('suspensions.until', { date: formatDate(member.endsAt, 'medium') })} · ${member.reason}`}
              actionLabel={t('suspensions.end')}
              mutation={mutation}
            />
          </Card>
        )}
        emptyState={
          <EmptyState
            illustration="checkMark"
            title={t('suspensions.emptyTitle')}
            message={t('suspensions.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
