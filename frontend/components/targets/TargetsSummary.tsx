import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CalculationSteps } from './CalculationSteps';
import { spacing } from '../../constants/theme';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { useLatestTargets } from '../../hooks/targets/useTargets';
import { MacroTiles } from '../shared/MacroTiles';
import { QueryState } from '../shared/QueryState';
import { Column, Row } from '../ui/Layout';
import { ProgressRing } from '../ui/Progress';
import { Text } from '../ui/Text';

export function TargetsSummary(): ReactNode {
  const { t } = useTranslation('profile');
  const { formatNumber } = useFormatter();
  const query = useLatestTargets();
  return (
    <QueryState query={query}>
      {({ kcal, proteinG, carbsG, fatG, calculation }) => (
        <>
          <Row justify="center">
            <ProgressRing progress={1} size={150} thickness={12}>
              <Text variant="title">{formatNumber(kcal)}</Text>
              <Text variant="caption" color="secondaryText">
                {t('targets.perDay', { amount: 'kcal' })}
              </Text>
            </ProgressRing>
          </Row>
          <MacroTiles amounts={{ kcal, protein: proteinG, carbs: carbsG, fat: fatG }} />
          <Column style={styles.calculation}>
            <Text variant="heading" role="heading">
              {t('calculation.title')}
            </Text>
            <CalculationSteps calculation={calculation} />
          </Column>
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  calculation: { marginTop: spacing.sm },
});
