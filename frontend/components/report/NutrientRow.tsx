import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IndicatorBadge, IndicatorBar } from './IndicatorParts';
import { spacing } from '../../constants/theme';
import type { Indicator } from '../../domain/indicators';
import { getNutrient } from '../../domain/nutrients';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = { indicator: Indicator; onPress: () => void };

export function NutrientRow({ indicator, onPress }: Props): ReactNode {
  const { t } = useTranslation('report');
  const { formatNumber, formatNutrient, getName } = useFormatter();
  const { code, amount, min, max, isIncomplete } = indicator;
  const nutrient = getNutrient(code);

  function formatTarget(): string {
    if (min > 0) return `/ ${formatNutrient(code, min)}`;
    return max === null ? nutrient.unit : `/ ${t('maximum', { amount: formatNutrient(code, max) })}`;
  }

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row isWrapping gap="xs" justify="flex-end">
        <Text variant="strong" style={styles.name}>
          {getName(nutrient)}
        </Text>
        <Row gap="sm">
          <Text variant="caption" color="secondaryText">
            {`${formatNumber(amount, code === 'kcal' ? 0 : undefined)}${isIncomplete ? '*' : ''} ${formatTarget()}`}
          </Text>
          <IndicatorBadge isSmall indicator={indicator} />
        </Row>
      </Row>
      <IndicatorBar indicator={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: 7 },
  name: { flexGrow: 1, flexShrink: 1 },
});
