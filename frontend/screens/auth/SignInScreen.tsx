import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { EmailField, PasswordField } from '../../components/auth/AuthFields';
import { GoogleButton } from '../../components/auth/GoogleButton';
import { StepScreen } from '../../components/shared/StepScreen';
import { SubmitButton } from '../../components/shared/SubmitButton';
import { Button } from '../../components/ui/Button';
import { useAuthActions } from '../../hooks/auth/useAuthActions';
import { useAuthSchemas } from '../../hooks/auth/useAuthSchemas';
import { useServerForm } from '../../hooks/shared/useServerForm';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { email, password } = useAuthSchemas();
  const { signInWithPassword } = useAuthActions();
  const form = useServerForm({
    schema: object({ email, password }),
    defaultValues: { email: '', password: '' },
    fieldsByErrorCode: { invalid_credentials: 'password' },
    sendValues: signInWithPassword,
  });

  return (
    <StepScreen
      title={t('signIn.title')}
      message={t('signIn.message')}
      illustration="greenSalad"
      footer={<SubmitButton label={t('signIn.submit')} form={form} />}
    >
      <EmailField control={form.control} name="email" onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField
        control={form.control}
        name="password"
        label={t('fields.password')}
        onSubmitEditing={form.submitForm}
      />
      <Button
        variant="plain"
        label={t('signIn.forgotPassword')}
        onPress={() => navigation.navigate('ResetRequest', { email: form.getValues('email') })}
      />
      <GoogleButton />
    </StepScreen>
  );
}
