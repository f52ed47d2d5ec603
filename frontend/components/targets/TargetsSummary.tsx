import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CalculationSteps } from './CalculationSteps';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { getNutrient, MACRO_CODES } from '../../domain/nutrients';
import { getTargetMinimum } from '../../domain/targets';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { useLatestTargets } from '../../hooks/targets/useTargets';
import { QueryState } from '../shared/QueryState';
import { Column, Row } from '../ui/Layout';
import { ProgressRing } from '../ui/Progress';
import { Text } from '../ui/Text';

export function TargetsSummary(): ReactNode {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const { formatNumber, formatNutrient, getName } = useFormatter();
  const query = useLatestTargets();
  return (
    <QueryState query={query}>
      {(targets) => (
        <Column gap="xs">
          <Row gap="page" style={styles.summary}>
            <ProgressRing progress={1} size={136} thickness={11}>
              <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
                {formatNumber(targets.kcal)}
              </Text>
              <Text variant="caption" color="onTrack">
                {t('targets.perDay', { amount: 'kcal' })}
              </Text>
            </ProgressRing>
            <Column isFlexible gap="gap">
              {MACRO_CODES.map((code) => (
                <Row key={code} isWrapping gap="xs" justify="space-between">
                  <Text variant="label">{getName(getNutrient(code))}</Text>
                  <Text variant="heading" color={`${code}Text`}>
                    {formatNutrient(code, Math.round(getTargetMinimum(targets, code)))}
                  </Text>
                </Row>
              ))}
            </Column>
          </Row>
          <Text variant="heading" role="heading">
            {t('calculation.title')}
          </Text>
          <CalculationSteps calculation={targets.calculation} />
        </Column>
      )}
    </QueryState>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    marginBottom: spacing.page,
    padding: spacing.page,
    borderRadius: radii.card,
    backgroundColor: colors.softTint,
  },
}));
