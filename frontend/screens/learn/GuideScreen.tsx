import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GuideArticle } from '../../components/learn/GuideArticle';
import { LearnIntroductionSkeleton } from '../../components/learn/LearnIntroduction';
import { QueryState } from '../../components/shared/QueryState';
import { Screen } from '../../components/shared/Screen';
import { useGuide } from '../../hooks/learn/useLearnContent';

export function GuideScreen({ route }: StaticScreenProps<{ guideId: string }>): ReactNode {
  const { t } = useTranslation('learn');
  const guideQuery = useGuide(route.params.guideId);
  return (
    <Screen isPlain title={t('guide')} onRefresh={guideQuery.refetch}>
      <QueryState query={guideQuery} skeleton={<LearnIntroductionSkeleton />}>
        {(guide) => <GuideArticle guide={guide} />}
      </QueryState>
    </Screen>
  );
}
