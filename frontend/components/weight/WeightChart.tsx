import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, Line, LinearGradient, Polygon, Polyline, Stop, Text } from 'react-native-svg';

import { textVariants } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { WeightChartData } from '../../domain/weightChart';
import { useFormatter } from '../../hooks/shared/useFormatter';

const PLOT_HEIGHT = 130;
const PADDING = { top: 8, right: 40, bottom: 8, left: 8 };
const GRID_POSITIONS = [0, 0.5, 1];

type Props = { data: WeightChartData; description: string };

export function WeightChart({ data: { points, axisMin, axisMax }, description }: Props): ReactNode {
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const [width, setWidth] = useState(0);
  const { fontFamily, fontSize } = textVariants.small;

  function scaleX(x: number): number {
    return PADDING.left + x * (width - PADDING.left - PADDING.right);
  }

  function scaleY(y: number): number {
    return PADDING.top + y * PLOT_HEIGHT;
  }

  function formatPoints(vertices: { x: number; y: number }[]): string {
    return vertices.map(({ x, y }) => `${scaleX(x)},${scaleY(y)}`).join(' ');
  }

  const lastPoint = points[points.length - 1];
  const areaPoints = [...points, { x: lastPoint.x, y: 1 }, { x: points[0].x, y: 1 }];
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={PADDING.top + PLOT_HEIGHT + PADDING.bottom}>
        <Defs>
          <LinearGradient id="weightArea" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.28} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {GRID_POSITIONS.map((y) => (
          <G key={y}>
            <Line
              x1={0}
              x2={scaleX(1)}
              y1={scaleY(y)}
              y2={scaleY(y)}
              stroke={colors.border}
              strokeDasharray="3 4"
            />
            <Text
              x={width}
              y={scaleY(y) + 4}
              textAnchor="end"
              fill={colors.secondaryText}
              fontFamily={fontFamily}
              fontSize={fontSize}
            >
              {formatNumber(axisMax - y * (axisMax - axisMin), 1)}
            </Text>
          </G>
        ))}
        <Polygon points={formatPoints(areaPoints)} fill="url(#weightArea)" />
        <Polyline
          points={formatPoints(points)}
          fill="none"
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={scaleX(lastPoint.x)}
          cy={scaleY(lastPoint.y)}
          r={5}
          fill={colors.card}
          stroke={colors.accent}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}
