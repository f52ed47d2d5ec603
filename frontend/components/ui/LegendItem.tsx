import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Layout';
import { Text } from './Text';
import { type ColorName, radii } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

type Props = { color: ColorName; label: string };

/** Names one colour of a chart. */
export function LegendItem({ color, label }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="xs">
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
