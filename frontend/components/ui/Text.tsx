import mapValues from 'lodash/mapValues';
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { type ColorName, textVariants } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';

export const MAX_FONT_SCALE = 1.6;

type Props = TextProps & {
  variant?: keyof typeof textVariants;
  color?: ColorName;
  align?: 'center' | 'right';
};

export function Text({ variant = 'body', color = 'text', align, style, ...props }: Props): ReactNode {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[variant],
        colorStyles[color],
        align && styles[align],
        props.adjustsFontSizeToFit && styles.shrinkable,
        style,
      ]}
      {...props}
    />
  );
}

const useColorStyles = createThemedStyles((colors) => mapValues(colors, (color) => ({ color })));

const styles = StyleSheet.create({
  ...textVariants,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  // iOS does not scale `lineHeight`, so a frame that is rounded down would shrink the text to 4 points.
  shrinkable: { lineHeight: undefined },
});
