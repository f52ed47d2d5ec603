import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { EmailField } from '../../components/auth/AuthFields';
import { StepScreen } from '../../components/shared/StepScreen';
import { SubmitButton } from '../../components/shared/SubmitButton';
import { useAuthActions } from '../../hooks/auth/useAuthActions';
import { useAuthSchemas } from '../../hooks/auth/useAuthSchemas';
import { useServerForm } from '../../hooks/shared/useServerForm';

export function ResetRequestScreen({ route }: StaticScreenProps<{ email: string }>): ReactNode {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const schemas = useAuthSchemas();
  const { requestResetCode } = useAuthActions();
  const form = useServerForm({
    schema: object({ email: schemas.email }),
    defaultValues: route.params,
    sendValues: ({ email }) => requestResetCode(email),
    onSent: ({ email }) => navigation.navigate('ResetCode', { email }),
  });

  return (
    <StepScreen
      title={t('resetRequest.title')}
      message={t('resetRequest.message')}
      illustration="locked"
      progress={{ stepIndex: 0, stepCount: 3 }}
      footer={<SubmitButton label={t('resetRequest.submit')} form={form} />}
    >
      <EmailField
        autoFocus
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
    </StepScreen>
  );
}
