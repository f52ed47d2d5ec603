import type { PropsWithChildren, ReactNode } from 'react';

import { Column, Row } from './Layout';
import { Text } from './Text';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';

export type FieldProps = {
  label: string;
  hint?: string;
  error?: string;
  /** Shares a Row equally with other fields. */
  isFlexible?: boolean;
};

export function FieldError({ message }: { message?: string }): ReactNode {
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" color="dangerText">
      {message}
    </Text>
  );
}

/** The label, frame, hint and error around an input. */
export function Field({
  label,
  hint,
  error,
  isFlexible,
  isFocused,
  children,
}: PropsWithChildren<FieldProps & { isFocused?: boolean }>): ReactNode {
  const styles = useStyles();
  return (
    <Column isFlexible={isFlexible} style={styles.field}>
      <Text variant="label">{label}</Text>
      <Row gap="sm" style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {children}
      </Row>
      <FieldError message={error} />
      {!error && hint !== undefined && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6, alignSelf: 'stretch' },
  frame: {
    minHeight: 52,
    paddingHorizontal: spacing.gap + 2,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.high },
}));
