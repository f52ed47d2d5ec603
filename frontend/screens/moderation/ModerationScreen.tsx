import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CommunityModerationRows } from '../../components/community/CommunityModerationRows';
import { LearnModerationRows } from '../../components/learn/LearnModerationRows';
import { AuditLogRow } from '../../components/moderation/AuditLogRow';
import { RecipeModerationRows } from '../../components/moderation/RecipeModerationRows';
import { PlaceModerationRows } from '../../components/places/PlaceModerationRows';
import { PlanModerationRows } from '../../components/plans/PlanModerationRows';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { Screen } from '../../components/shared/Screen';
import { Card } from '../../components/ui/Card';

export function ModerationScreen(): ReactNode {
  const { t } = useTranslation('moderation');
  const queryClient = useQueryClient();
  return (
    <Screen title={t('title')} onRefresh={() => queryClient.invalidateQueries()}>
      <OfflineBanner />
      <Card isList title={t('sections.recipes')}>
        <RecipeModerationRows />
      </Card>
      <Card isList title={t('sections.community')}>
        <CommunityModerationRows />
      </Card>
      <Card isList title={t('sections.content')}>
        <PlaceModerationRows />
        <PlanModerationRows />
        <LearnModerationRows />
      </Card>
      <Card isList>
        <AuditLogRow />
      </Card>
    </Screen>
  );
}
