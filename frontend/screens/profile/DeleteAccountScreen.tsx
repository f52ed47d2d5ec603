import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { DeletionConsequences } from '../../components/auth/DeletionConsequences';
import { StepScreen } from '../../components/shared/StepScreen';
import { SubmitButton } from '../../components/shared/SubmitButton';
import { FormTextField } from '../../components/ui/TextField';
import { useUser } from '../../context/AccountContext';
import { useAuthActions } from '../../hooks/auth/useAuthActions';
import { useServerForm } from '../../hooks/shared/useServerForm';
import { showToast } from '../../services/feedback';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const user = useUser();
  const { deleteAccount } = useAuthActions();
  const word = t('deleteAccount.word');
  const form = useServerForm({
    schema: object({
      confirmation: string().trim().uppercase().oneOf([word], t('deleteAccount.mismatch', { word })),
    }),
    defaultValues: { confirmation: '' },
    sendValues: async () => {
      await deleteAccount(user.id);
      showToast(t('deleteAccount.done'));
    },
  });

  return (
    <StepScreen
      title={t('deleteAccount.title')}
      message={t('deleteAccount.message')}
      footer={<SubmitButton isDestructive label={t('deleteAccount.submit')} form={form} />}
    >
      <DeletionConsequences />
      <FormTextField
        control={form.control}
        name="confirmation"
        label={t('deleteAccount.prompt', { word })}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </StepScreen>
  );
}
