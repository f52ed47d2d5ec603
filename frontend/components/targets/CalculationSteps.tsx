import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EnergyCalculationRead } from '../../api/generated';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Column, Divider } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

type Props = { calculation: EnergyCalculationRead };

/** The sum that gives the kcal target. */
export function CalculationSteps({ calculation }: Props): ReactNode {
  const { t } = useTranslation('profile');
  const { formatNumber, formatNutrient } = useFormatter();
  const { basalKcal, activityFactor, maintenanceKcal, goalAdjustmentKcal, targetKcal } = calculation;
  const minimumAdjustmentKcal = targetKcal - maintenanceKcal - goalAdjustmentKcal;

  function renderAdjustment(kcal: number): ReactNode {
    return <Text variant="strong">{`${kcal < 0 ? '−' : '+'} ${formatNumber(Math.abs(kcal))}`}</Text>;
  }

  return (
    <Column>
      <ListRow
        title={t('calculation.basal')}
        subtitle={t('calculation.basalDetail')}
        trailing={<Text variant="strong">{formatNumber(basalKcal)}</Text>}
      />
      <ListRow
        title={t('calculation.activity')}
        subtitle={t('calculation.activityDetail', { factor: formatNumber(activityFactor, 3) })}
        trailing={renderAdjustment(maintenanceKcal - basalKcal)}
      />
      {goalAdjustmentKcal !== 0 && (
        <ListRow
          title={t('calculation.goal')}
          subtitle={t(`choices.${goalAdjustmentKcal < 0 ? 'lose' : 'gain'}.title`)}
          trailing={renderAdjustment(goalAdjustmentKcal)}
        />
      )}
      {minimumAdjustmentKcal > 0 && (
        <ListRow
          title={t('calculation.minimum')}
          subtitle={t('calculation.minimumDetail', { amount: formatNutrient('kcal', targetKcal) })}
          trailing={renderAdjustment(minimumAdjustmentKcal)}
        />
      )}
      <Divider />
      <ListRow
        title={t('calculation.total')}
        trailing={
          <Text variant="heading" color="link">
            {formatNutrient('kcal', targetKcal)}
          </Text>
        }
      />
      <Text variant="caption" color="secondaryText">
        {t('calculation.note')}
      </Text>
    </Column>
  );
}
