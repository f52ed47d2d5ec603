import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { fontFamilies } from '../../constants/theme';
import { PASSWORD_LENGTH } from '../../hooks/auth/useAuthSchemas';
import { IconButton } from '../ui/IconButton';
import { FormTextField, type FormTextFieldProps } from '../ui/TextField';

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>,
): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      label={t('fields.email')}
      keyboardType="email-address"
      autoComplete="email"
      // iOS offers saved passwords only beside a username field.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: FormTextFieldProps<Values, Output> & { isNew?: boolean }): ReactNode {
  const { t } = useTranslation('auth');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      hint={isNew ? t('fields.passwordHint', PASSWORD_LENGTH) : undefined}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'fields.hidePassword' : 'fields.showPassword')}
          variant="muted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>,
): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      label={t('fields.code')}
      hint={t('fields.codeHint')}
      keyboardType="number-pad"
      autoComplete="one-time-code"
      returnKeyType="done"
      style={styles.code}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontFamily: fontFamilies.bold,
    fontSize: 28,
    letterSpacing: 10,
    textAlign: 'center',
  },
});
