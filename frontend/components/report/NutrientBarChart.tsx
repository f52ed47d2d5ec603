import clamp from 'lodash/clamp';
import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { indicatorAppearance } from './indicatorAppearance';
import { useTheme } from '../../context/ThemeContext';
import type { CalendarDate } from '../../domain/dates';
import type { NutrientChart } from '../../domain/nutrientChart';

const CHART_HEIGHT = 88;
const MAX_BAR_HEIGHT = CHART_HEIGHT - 1;
const BAR_TO_SLOT_RATIO = 0.66;
const UNSELECTED_OPACITY = 0.35;

export function TargetLine({ width, y }: { width: number; y: number }): ReactNode {
  const { colors } = useTheme();
  return <Line x2={width} y1={y} y2={y} stroke={colors.secondaryText} strokeDasharray="3 3" />;
}

type Props = {
  chart: NutrientChart;
  /** The text equivalent. */
  label: string;
  selectedDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
};

/** One bar a day, coloured by its state, with the target as a dashed line. */
export function NutrientBarChart({ chart, label, selectedDate, onSelect }: Props): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { bars, referenceAmount, axisMaximum } = chart;
  const slotWidth = width / bars.length;
  const barWidth = slotWidth * BAR_TO_SLOT_RATIO;

  function getY(amount: number): number {
    return CHART_HEIGHT - clamp((amount / axisMaximum) * MAX_BAR_HEIGHT, barWidth, MAX_BAR_HEIGHT);
  }

  function selectTouchedBar(event: GestureResponderEvent): void {
    const index = clamp(Math.floor(event.nativeEvent.locationX / slotWidth), 0, bars.length - 1);
    onSelect(bars[index].date);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={selectTouchedBar}
      style={styles.chart}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        {referenceAmount !== null && <TargetLine width={width} y={getY(referenceAmount)} />}
        {bars.map(({ date, isLogged, indicator }, index) => (
          <Rect
            key={date}
            x={index * slotWidth + (slotWidth - barWidth) / 2}
            y={getY(indicator.amount)}
            width={barWidth}
            height={CHART_HEIGHT - getY(indicator.amount)}
            rx={barWidth / 2}
            fill={colors[isLogged ? indicatorAppearance[indicator.state].color : 'border']}
            opacity={selectedDate === undefined || selectedDate === date ? 1 : UNSELECTED_OPACITY}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // "box-only" makes `locationX` relative to the chart, and not to the touched bar.
  chart: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
});
