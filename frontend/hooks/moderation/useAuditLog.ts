import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { type AuditEntryRead, listAuditEntries } from '../../api/generated';
import { type PagedQuery, usePagedQuery } from '../shared/usePagedQuery';

const AUDIT_LOG_KEY = ['auditLog'];

/** Every moderation screen adds entries, so the log is fetched again on each visit. */
export function useAuditLog(): PagedQuery<AuditEntryRead> {
  const queryClient = useQueryClient();
  useEffect(() => () => queryClient.removeQueries({ queryKey: AUDIT_LOG_KEY }), [queryClient]);
  return usePagedQuery(AUDIT_LOG_KEY, (cursor) => listAuditEntries({ query: { cursor } }));
}
