import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ALL_QUERIES_KEY, COMMUNITY_KEY, type Mutation, useCommunityMutation } from './useCommunityMutation';
import { blockMember, listBlockedMembers, type MemberRead, unblockMember } from '../../api/generated';

export function useBlockedMembersQuery(): UseQueryResult<MemberRead[]> {
  return useQuery({
    queryKey: [...COMMUNITY_KEY, 'blocks'],
    queryFn: async () => (await listBlockedMembers()).data,
  });
}

export function useBlockMemberMutation(): Mutation<MemberRead> {
  const { t } = useTranslation('community');
  return useCommunityMutation((member: MemberRead) => blockMember({ path: { member_id: member.id } }), {
    staleKey: ALL_QUERIES_KEY,
    getSuccessToast: (member) => t('blocks.blocked', { name: member.displayName }),
    hasErrorToast: true,
  });
}

export function useUnblockMemberMutation(): Mutation<string> {
  return useCommunityMutation((memberId: string) => unblockMember({ path: { member_id: memberId } }), {
    staleKey: ALL_QUERIES_KEY,
    hasErrorToast: true,
  });
}
