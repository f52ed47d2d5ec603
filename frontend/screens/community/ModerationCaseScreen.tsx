import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CaseCard } from '../../components/community/CaseCard';
import { CaseDecisionButtons } from '../../components/community/CaseDecisionButtons';
import { CaseDetails } from '../../components/community/CaseDetails';
import { QueryState } from '../../components/shared/QueryState';
import { Screen } from '../../components/shared/Screen';
import { useCaseQuery } from '../../hooks/community/useReports';

export function ModerationCaseScreen({ route }: StaticScreenProps<{ caseId: string }>): ReactNode {
  const { t } = useTranslation('community');
  const query = useCaseQuery(route.params.caseId);
  return (
    <Screen
      title={t('moderation.caseTitle')}
      footer={query.data && <CaseDecisionButtons moderationCase={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(moderationCase) => (
          <>
            <CaseCard moderationCase={moderationCase} />
            <CaseDetails moderationCase={moderationCase} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
