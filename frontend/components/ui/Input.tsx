import { type ReactNode, type Ref, useContext } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { IsInSheetContext } from './Sheet';
import { MAX_FONT_SCALE } from './Text';
import { fontFamilies, MIN_TOUCH_SIZE } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A themed text input without a frame. */
export function Input({ style, ...props }: InputProps): ReactNode {
  const { colors, isDark } = useTheme();
  const { SheetTextInput } = useServices();
  const Component = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  return (
    <Component
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 0,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
