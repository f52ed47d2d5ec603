import type { ReactNode } from 'react';

import type { MemberRead } from '../../api/generated';
import type { Mutation } from '../../hooks/community/useCommunityMutation';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';

type Props = { member: MemberRead; subtitle?: string; actionLabel: string; mutation: Mutation<string> };

/** A member with one button, which passes their id to `mutation`. */
export function MemberRow({ member, subtitle, actionLabel, mutation }: Props): ReactNode {
  return (
    <ListRow
      title={member.displayName}
      subtitle={subtitle}
      leading={<Avatar name={member.displayName} />}
      action={
        <Button
          isCompact
          variant="tinted"
          label={actionLabel}
          accessibilityLabel={`${actionLabel}: ${member.displayName}`}
          isLoading={mutation.isPending && mutation.variables === member.id}
          onPress={() => mutation.mutate(member.id)}
        />
      }
    />
  );
}
