import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { QueryState } from '../../components/shared/QueryState';
import { Screen } from '../../components/shared/Screen';
import { CalculationSteps } from '../../components/targets/CalculationSteps';
import { IronFactorCard } from '../../components/targets/IronFactorCard';
import { ResetTargetsNotice } from '../../components/targets/ResetTargetsNotice';
import { TargetGroupCard } from '../../components/targets/TargetGroupCard';
import { Card } from '../../components/ui/Card';
import { useProfileActions } from '../../hooks/profile/useProfileActions';
import { useLatestTargets } from '../../hooks/targets/useTargets';

export function TargetsScreen(): ReactNode {
  const { t } = useTranslation('profile');
  const query = useLatestTargets();
  const { refreshProfile } = useProfileActions();
  return (
    <Screen title={t('targets.title')} onRefresh={refreshProfile}>
      <QueryState query={query}>
        {(targets) => (
          <>
            <OfflineBanner message={t('targets.offline')} />
            <ResetTargetsNotice />
            <TargetGroupCard
              title={t('targets.groups.macros')}
              groups={['energy', 'macro', 'lipid']}
              targets={targets}
            />
            <Card title={t('calculation.title')}>
              <CalculationSteps calculation={targets.calculation} />
            </Card>
            <IronFactorCard />
            <TargetGroupCard title={t('targets.groups.minerals')} groups={['mineral']} targets={targets} />
            <TargetGroupCard title={t('targets.groups.vitamins')} groups={['vitamin']} targets={targets} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
