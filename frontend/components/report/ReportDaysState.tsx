import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportDay } from '../../domain/indicators';
import type { ReportDaysQuery } from '../../hooks/report/useReportDays';
import { QueryState } from '../shared/QueryState';
import { Notice } from '../ui/Notice';

type Props = { query: ReportDaysQuery; skeleton?: ReactNode; children: (days: ReportDay[]) => ReactNode };

/** `QueryState`, with a warning when some of the days could not be fetched. */
export function ReportDaysState({ query, skeleton, children }: Props): ReactNode {
  const { t } = useTranslation(['report', 'common']);
  const retryAction = query.isPaused ? undefined : { label: t('common:retry'), onPress: query.refetch };
  return (
    <>
      {query.isPartial && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('partialDays')} action={retryAction} />
      )}
      <QueryState query={query} skeleton={skeleton}>
        {children}
      </QueryState>
    </>
  );
}
