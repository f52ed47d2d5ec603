import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import type { PasswordResetCode } from '../../api/generated';
import { PasswordField } from '../../components/auth/AuthFields';
import { StepScreen } from '../../components/shared/StepScreen';
import { SubmitButton } from '../../components/shared/SubmitButton';
import { useAuthActions } from '../../hooks/auth/useAuthActions';
import { useAuthSchemas } from '../../hooks/auth/useAuthSchemas';
import { useServerForm } from '../../hooks/shared/useServerForm';

export function ResetPasswordScreen({ route }: StaticScreenProps<PasswordResetCode>): ReactNode {
  const { t } = useTranslation('auth');
  const { newPassword } = useAuthSchemas();
  const { resetPassword } = useAuthActions();
  const form = useServerForm({
    schema: object({ password: newPassword }),
    defaultValues: { password: '' },
    sendValues: ({ password }) => resetPassword({ ...route.params, password }),
  });

  return (
    <StepScreen
      title={t('resetPassword.title')}
      message={t('changePassword.message')}
      illustration="key"
      progress={{ stepIndex: 2, stepCount: 3 }}
      footer={<SubmitButton label={t('resetPassword.submit')} form={form} />}
    >
      <PasswordField
        isNew
        autoFocus
        control={form.control}
        name="password"
        label={t('fields.newPassword')}
        onSubmitEditing={form.submitForm}
      />
    </StepScreen>
  );
}
