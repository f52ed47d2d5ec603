import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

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
      style={[textVariants[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
