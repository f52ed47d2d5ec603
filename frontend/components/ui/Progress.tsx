import clamp from 'lodash/clamp';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar, Circle } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

const BAR_HEIGHT = 6;

/** `progress` is a share of the target. The figure beside a bar or inside a ring is its text equivalent. */
type Props = { progress: number; color?: ColorName };

export function ProgressBar({ progress, color = 'accent' }: Props): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden>
      <Bar
        progress={clamp(progress, 0, 1)}
        animated={!isMotionReduced}
        width={null}
        height={BAR_HEIGHT}
        borderWidth={0}
        borderRadius={BAR_HEIGHT / 2}
        color={colors[color]}
        unfilledColor={colors.track}
      />
    </View>
  );
}

type RingProps = PropsWithChildren<Props & { size: number; thickness: number }>;

export function ProgressRing({
  progress,
  color = 'accent',
  size,
  thickness,
  children,
}: RingProps): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View style={{ width: size, height: size }}>
      {/* Circle's own track is not drawn again after an animation from a progress of 1. */}
      <View
        style={[
          StyleSheet.absoluteFill,
          { borderRadius: size / 2, borderWidth: thickness, borderColor: colors.track },
        ]}
      />
      <Circle
        progress={clamp(progress, 0, 1)}
        animated={!isMotionReduced}
        size={size}
        thickness={thickness}
        borderWidth={0}
        strokeCap={progress > 0 ? 'round' : 'butt'}
        color={colors[color]}
      />
      <View style={[StyleSheet.absoluteFill, styles.center, { padding: thickness }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
