import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ALL_QUERIES_KEY, COMMUNITY_KEY, type Mutation, useCommunityMutation } from './useCommunityMutation';
import {
  endSuspension,
  getMySuspension,
  listSuspendedMembers,
  type MemberRead,
  type SuspendedMember,
  suspendMember,
  type SuspensionCreate,
  type SuspensionRead,
} from '../../api/generated';
import { useIsOnline } from '../../context/connectivity';
import { type PagedQuery, usePagedQuery } from '../shared/usePagedQuery';

const SUSPENSIONS_KEY = [...COMMUNITY_KEY, 'suspensions'];

export function useMySuspension(): SuspensionRead | null {
  const query = useQuery({
    queryKey: [...SUSPENSIONS_KEY, 'mine'],
    queryFn: async () => (await getMySuspension()).data,
  });
  return query.data?.suspension ?? null;
}

export function useCanPost(): boolean {
  const suspension = useMySuspension();
  return useIsOnline() && suspension === null;
}

export function useSuspendedMembersQuery(): PagedQuery<SuspendedMember> {
  return usePagedQuery([...SUSPENSIONS_KEY, 'list'], (cursor) => listSuspendedMembers({ query: { cursor } }));
}

export function useSuspendMemberMutation(member: MemberRead): Mutation<SuspensionCreate> {
  const { t } = useTranslation('community');
  return useCommunityMutation(
    (body: SuspensionCreate) => suspendMember({ path: { member_id: member.id }, body }),
    {
      staleKey: ALL_QUERIES_KEY,
      getSuccessToast: () => t('suspensions.suspended', { name: member.displayName }),
    },
  );
}

export function useEndSuspensionMutation(): Mutation<string> {
  return useCommunityMutation((memberId: string) => endSuspension({ path: { member_id: memberId } }), {
    staleKey: ALL_QUERIES_KEY,
    hasErrorToast: true,
  });
}
