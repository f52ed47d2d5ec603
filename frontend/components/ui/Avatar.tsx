import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { radii } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

const FONT_TO_SIZE_RATIO = 0.36;

type Props = { name: string; size?: number };

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 40 }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors.onPrimaryTint }]}
    >
      <Text
        variant="heading"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize: size * FONT_TO_SIZE_RATIO, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
