import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { indicatorAppearance } from './indicatorAppearance';
import type { IndicatorState } from '../../domain/indicators';
import type { ChartBar } from '../../domain/nutrientChart';
import { Row } from '../ui/Layout';
import { LegendItem } from '../ui/LegendItem';

const LEGEND_STATES: IndicatorState[] = ['ok', 'low', 'high', 'insufficientData'];

type Props = { bars: ChartBar[] };

/** Counts the logged days in each state. */
export function ChartLegend({ bars }: Props): ReactNode {
  const { t } = useTranslation('report');
  return (
    <Row isWrapping style={styles.legend}>
      {LEGEND_STATES.map((state) => {
        const count = bars.filter((bar) => bar.isLogged && bar.indicator.state === state).length;
        const label = t('chart.legend', { state: t(`states.${state}`), count });
        return count > 0 && <LegendItem key={state} color={indicatorAppearance[state].color} label={label} />;
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: 0 },
});
