import mapValues from 'lodash/mapValues';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

type Props = ViewProps & {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
};

export function Column({ gap, isFlexible, style, ...props }: Props): ReactNode {
  return <View style={[gap && gapStyles[gap], isFlexible && styles.flexible, style]} {...props} />;
}

type RowProps = Props & { isWrapping?: boolean; justify?: 'center' | 'space-between' | 'flex-end' };

export function Row({ gap = 'gap', isWrapping, justify, style, ...props }: RowProps): ReactNode {
  return (
    <Column
      gap={gap}
      style={[styles.row, isWrapping && styles.wrapping, justify && { justifyContent: justify }, style]}
      {...props}
    />
  );
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.track }]} />;
}

const gapStyles = StyleSheet.create(mapValues(spacing, (gap) => ({ gap })));

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  divider: { height: 1 },
});
