import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { CodeField } from './AuthFields';
import { ResendCodeButton } from './ResendCodeButton';
import { useUser } from '../../context/AccountContext';
import { useAuthActions } from '../../hooks/auth/useAuthActions';
import { useAuthSchemas } from '../../hooks/auth/useAuthSchemas';
import { useServerForm } from '../../hooks/shared/useServerForm';
import { showToast } from '../../services/feedback';
import { SubmitButton } from '../shared/SubmitButton';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

function ConfirmEmailForm(): ReactNode {
  const { t } = useTranslation('auth');
  const { email } = useUser();
  const { code } = useAuthSchemas();
  const { confirmEmail, requestConfirmationCode } = useAuthActions();
  const form = useServerForm({
    schema: object({ code }),
    defaultValues: { code: '' },
    fieldsByErrorCode: { invalid_code: 'code' },
    sendValues: async (values) => {
      await confirmEmail(values);
      showToast(t('confirmEmail.done'));
    },
  });
  return (
    <>
      <Text color="secondaryText">{t('confirmEmail.message', { email })}</Text>
      <CodeField control={form.control} name="code" onSubmitEditing={form.submitForm} />
      <SubmitButton label={t('confirmEmail.submit')} form={form} />
      <ResendCodeButton requestCode={requestConfirmationCode} />
    </>
  );
}

export function ConfirmEmailNotice(): ReactNode {
  const { t } = useTranslation('auth');
  const { isEmailConfirmed } = useUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isEmailConfirmed) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon="mail-unread-outline"
        message={t('confirmEmail.title')}
        action={{ label: t('confirmEmail.open'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <Sheet title={t('confirmEmail.title')} onClose={() => setIsSheetOpen(false)}>
          <ConfirmEmailForm />
        </Sheet>
      )}
    </>
  );
}
