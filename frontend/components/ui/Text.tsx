import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { type ColorName, textVariants } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

export const MAX_FONT_SCALE = 1.6;

type Props = TextProps & {
  variant?: keyof typeof textVariants;
  color?: ColorName;
  align?: 'center' | 'right';
};

export function Text({ variant = 'body', color = 'text', align, style, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align },
        props.adjustsFontSizeToFit && styles.shrinkable,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // iOS does not scale `lineHeight`, so a frame that is rounded down would shrink the text to 4 points.
  shrinkable: { lineHeight: undefined },
});
