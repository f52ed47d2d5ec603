import { type InfiniteData, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ALL_QUERIES_KEY, COMMUNITY_KEY, type Mutation, useCommunityMutation } from './useCommunityMutation';
import {
  type CaseDetail,
  type CaseRead,
  countOpenCases,
  createReport,
  getCase,
  listCases,
  type ReportCreate,
  type ReportState,
  type ReportTargetType,
  setPostVisibility,
} from '../../api/generated';
import { type PagedQuery, usePagedQuery } from '../shared/usePagedQuery';

const CASES_KEY = [...COMMUNITY_KEY, 'cases'];

export const REPORT_REASONS = ['spam', 'harassment', 'misinformation', 'inappropriate', 'other'] as const;

export type ReportTarget = { targetType: ReportTargetType; targetId: string };

/** Returns a function that translates one of REPORT_REASONS. The API also accepts free text, which stays as it is. */
export function useReasonLabel(): (reason: string) => string {
  const { t } = useTranslation('community');
  return (reason) => {
    const knownReason = REPORT_REASONS.find((value) => value === reason);
    return knownReason ? t(`report.reasons.${knownReason}`) : reason;
  };
}

export function useCreateReportMutation(): Mutation<ReportCreate> {
  const { t } = useTranslation('community');
  return useCommunityMutation((body: ReportCreate) => createReport({ body }), {
    staleKey: ALL_QUERIES_KEY,
    getSuccessToast: () => t('report.sent'),
  });
}

export function useCasesQuery(state: ReportState): PagedQuery<CaseRead> {
  return usePagedQuery([...CASES_KEY, state], (cursor) => listCases({ query: { state, cursor } }));
}

export function useCaseQuery(caseId: string): UseQueryResult<CaseDetail> {
  return useQuery({
    queryKey: [...CASES_KEY, caseId],
    queryFn: async () => (await getCase({ path: { case_id: caseId } })).data,
  });
}

export function useOpenCaseCountQuery(): UseQueryResult<number> {
  return useQuery({ queryKey: [...CASES_KEY, 'count'], queryFn: async () => (await countOpenCases()).data });
}

export function usePostVisibilityMutation({
  targetType,
  targetId,
}: ReportTarget): Mutation<{ hidden: boolean }> {
  const { t } = useTranslation('community');
  const queryClient = useQueryClient();

  /** The moderator returns to the queue before its refetch ends. */
  function removeOpenCase(): void {
    queryClient.setQueryData<InfiniteData<{ items: CaseRead[] }>>(
      [...CASES_KEY, 'open'],
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({
            ...page,
            items: page.items.filter(({ target }) => target.id !== targetId),
          })),
        },
    );
  }

  return useCommunityMutation(
    (body: { hidden: boolean }) =>
      setPostVisibility({ path: { target_type: targetType, target_id: targetId }, body }),
    {
      staleKey: ALL_QUERIES_KEY,
      getSuccessToast: ({ hidden }) => t(hidden ? 'moderation.hiddenToast' : 'moderation.restoredToast'),
      onSuccess: removeOpenCase,
      hasErrorToast: true,
    },
  );
}
