import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportState } from '../../api/generated';
import { CaseCard } from '../../components/community/CaseCard';
import { EmptyState } from '../../components/shared/EmptyState';
import { PagedList } from '../../components/shared/PagedList';
import { Screen } from '../../components/shared/Screen';
import { SegmentBar } from '../../components/shared/SegmentBar';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Touchable } from '../../components/ui/Touchable';
import { useCasesQuery } from '../../hooks/community/useReports';

const STATES: ReportState[] = ['open', 'resolved'];

export function ModerationCasesScreen(): ReactNode {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const [state, setState] = useState<ReportState>('open');
  const query = useCasesQuery(state);
  const options = STATES.map((value) => ({ value, label: t(`moderation.states.${value}`) }));
  return (
    <Screen
      title={t('moderation.title')}
      isScrollable={false}
      header={
        <SegmentBar>
          <SegmentedControl options={options} value={state} onChange={setState} />
        </SegmentBar>
      }
    >
      <PagedList
        query={query}
        renderItem={(moderationCase) => (
          <Touchable onPress={() => navigation.navigate('ModerationCase', { caseId: moderationCase.id })}>
            <CaseCard moderationCase={moderationCase} isSummary />
          </Touchable>
        )}
        emptyState={
          <EmptyState
            illustration="checkMark"
            title={t(`moderation.emptyTitles.${state}`)}
            message={t(`moderation.emptyMessages.${state}`)}
          />
        }
      />
    </Screen>
  );
}
