import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { CodeField } from '../../components/auth/AuthFields';
import { ResendCodeButton } from '../../components/auth/ResendCodeButton';
import { StepScreen } from '../../components/shared/StepScreen';
import { SubmitButton } from '../../components/shared/SubmitButton';
import { useAuthActions } from '../../hooks/auth/useAuthActions';
import { useAuthSchemas } from '../../hooks/auth/useAuthSchemas';
import { useServerForm } from '../../hooks/shared/useServerForm';

export function ResetCodeScreen({ route }: StaticScreenProps<{ email: string }>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useNavigation();
  const schemas = useAuthSchemas();
  const { requestResetCode, verifyResetCode } = useAuthActions();
  const form = useServerForm({
    schema: object({ code: schemas.code }),
    defaultValues: { code: '' },
    fieldsByErrorCode: { invalid_code: 'code' },
    sendValues: ({ code }) => verifyResetCode({ email, code }),
    onSent: ({ code }) => navigation.navigate('ResetPassword', { email, code }),
  });

  return (
    <StepScreen
      title={t('resetCode.title')}
      message={t('resetCode.message', { email })}
      illustration="envelope"
      progress={{ stepIndex: 1, stepCount: 3 }}
      footer={<SubmitButton label={t('common:continue')} form={form} />}
    >
      <CodeField autoFocus control={form.control} name="code" onSubmitEditing={form.submitForm} />
      <ResendCodeButton requestCode={() => requestResetCode(email)} />
    </StepScreen>
  );
}
