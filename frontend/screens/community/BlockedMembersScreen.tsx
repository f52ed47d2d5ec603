import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberRow } from '../../components/community/MemberRow';
import { EmptyState } from '../../components/shared/EmptyState';
import { QueryState } from '../../components/shared/QueryState';
import { Screen } from '../../components/shared/Screen';
import { Card } from '../../components/ui/Card';
import { useBlockedMembersQuery, useUnblockMemberMutation } from '../../hooks/community/useBlocks';

export function BlockedMembersScreen(): ReactNode {
  const { t } = useTranslation('community');
  const query = useBlockedMembersQuery();
  const mutation = useUnblockMemberMutation();
  return (
    <Screen title={t('blocks.title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(members) =>
          members.length === 0 ? (
            <EmptyState
              illustration="shield"
              title={t('blocks.emptyTitle')}
              message={t('blocks.emptyMessage')}
            />
          ) : (
            <Card isList>
              {members.map((member) => (
                <MemberRow
                  key={member.id}
                  member={member}
                  actionLabel={t('blocks.unblock')}
                  mutation={mutation}
                />
              ))}
            </Card>
          )
        }
      </QueryState>
    </Screen>
  );
}
