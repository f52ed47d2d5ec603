import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { EmailField, PasswordField } from '../../components/auth/AuthFields';
import { DisplayNameField } from '../../components/profile/DisplayNameField';
import { StepScreen } from '../../components/shared/StepScreen';
import { SubmitButton } from '../../components/shared/SubmitButton';
import { useAuthActions } from '../../hooks/auth/useAuthActions';
import { useAuthSchemas } from '../../hooks/auth/useAuthSchemas';
import { useServerForm } from '../../hooks/shared/useServerForm';

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const { displayName, email, newPassword } = useAuthSchemas();
  const { registerUser } = useAuthActions();
  const form = useServerForm({
    schema: object({ displayName, email, password: newPassword }),
    defaultValues: { displayName: '', email: '', password: '' },
    fieldsByErrorCode: { email_taken: 'email' },
    sendValues: registerUser,
  });

  return (
    <StepScreen
      title={t('signUp.title')}
      message={t('signUp.message')}
      illustration="seedling"
      footer={<SubmitButton label={t('signUp.submit')} form={form} />}
    >
      <DisplayNameField
        control={form.control}
        name="displayName"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField control={form.control} name="email" onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('fields.password')}
        onSubmitEditing={form.submitForm}
      />
    </StepScreen>
  );
}
