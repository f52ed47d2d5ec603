import { type ReactNode, useState } from 'react';
import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { spacing } from '../../constants/theme';

export type TextFieldProps = FieldProps & InputProps & { unit?: string; trailing?: ReactNode };

export function TextField({
  label,
  hint,
  error,
  isFlexible,
  unit,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} isFlexible={isFlexible} isFocused={isFocused}>
      <Input
        aria-label={label}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {unit !== undefined && <Text color="secondaryText">{unit}</Text>}
      {trailing}
    </Field>
  );
}

export type FormTextFieldProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A TextField bound to a react-hook-form field, which holds the text as typed. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <TextField
          ref={ref}
          value={value ?? ''}
          onChangeText={onChange}
          onBlur={onBlur}
          error={fieldState.error?.message}
          {...props}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
  multiline: { minHeight: 112, paddingVertical: spacing.gap, textAlignVertical: 'top' },
});
