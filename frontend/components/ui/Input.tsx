import { type ReactNode, type Ref, useContext, useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { SheetStateContext } from './Sheet';
import { MAX_FONT_SCALE } from './Text';
import { fontFamilies, MIN_TOUCH_SIZE } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A themed text input without a frame. */
export function Input({ ref, autoFocus, style, ...props }: InputProps): ReactNode {
  const { colors, isDark } = useTheme();
  const { SheetTextInput } = useServices();
  const sheetState = useContext(SheetStateContext);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);

  // A keyboard that appears while a sheet is still opening displaces the sheet.
  useEffect(() => {
    if (autoFocus && sheetState === 'open') inputRef.current?.focus();
  }, [autoFocus, sheetState]);

  const Component = sheetState ? SheetTextInput : TextInput;
  return (
    <Component
      ref={inputRef}
      autoFocus={autoFocus && !sheetState}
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
