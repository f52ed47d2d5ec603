import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg from 'react-native-svg';

import { TargetLine } from './NutrientBarChart';
import type { NutrientCode } from '../../domain/nutrients';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const SAMPLE_WIDTH = 15;

type Props = { code: NutrientCode; amount: number; isMaximum: boolean };

/** Names the chart's dashed line. */
export function ChartTargetLabel({ code, amount, isMaximum }: Props): ReactNode {
  const { t } = useTranslation('report');
  const { formatNutrient } = useFormatter();
  return (
    <Row gap="xs" justify="flex-end">
      <Svg width={SAMPLE_WIDTH} height={2}>
        <TargetLine width={SAMPLE_WIDTH} y={1} />
      </Svg>
      <Text variant="small" color="secondaryText">
        {t(isMaximum ? 'chart.limit' : 'chart.target', { amount: formatNutrient(code, amount) })}
      </Text>
    </Row>
  );
}
