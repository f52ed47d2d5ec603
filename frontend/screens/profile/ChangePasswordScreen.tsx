import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { PasswordField } from '../../components/auth/AuthFields';
import { StepScreen } from '../../components/shared/StepScreen';
import { SubmitButton } from '../../components/shared/SubmitButton';
import { useAuthActions } from '../../hooks/auth/useAuthActions';
import { useAuthSchemas } from '../../hooks/auth/useAuthSchemas';
import { useDiscardGuard } from '../../hooks/shared/useDiscardGuard';
import { useServerForm } from '../../hooks/shared/useServerForm';
import { playSaveHaptic, showToast } from '../../services/feedback';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useNavigation();
  const { password, newPassword } = useAuthSchemas();
  const { changePassword } = useAuthActions();

  function closeForm(): void {
    playSaveHaptic();
    showToast(t('changePassword.done'));
    navigation.goBack();
  }

  const form = useServerForm({
    schema: object({ currentPassword: password, newPassword }),
    defaultValues: { currentPassword: '', newPassword: '' },
    fieldsByErrorCode: { wrong_password: 'currentPassword' },
    sendValues: changePassword,
    onSent: closeForm,
  });
  const { isDirty } = useFormState({ control: form.control });
  useDiscardGuard(isDirty && !form.isPending);

  return (
    <StepScreen
      title={t('changePassword.title')}
      message={t('changePassword.message')}
      illustration="key"
      footer={<SubmitButton label={t('common:save')} form={form} />}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('fields.currentPassword')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('fields.newPassword')}
        onSubmitEditing={form.submitForm}
      />
    </StepScreen>
  );
}
