import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useFieldSchemas } from '../../hooks/shared/useFieldSchemas';
import { useServerForm } from '../../hooks/shared/useServerForm';
import { SubmitButton } from '../shared/SubmitButton';
import { FormTextField } from '../ui/TextField';

type Props = { sendReason: (reason: string) => Promise<unknown>; onRejected: () => void };

export function RejectionForm({ sendReason, onRejected }: Props): ReactNode {
  const { t } = useTranslation('moderation');
  const { createTextSchema } = useFieldSchemas();
  const form = useServerForm({
    schema: object({ reason: createTextSchema({ min: 3, max: 500 }) }),
    defaultValues: { reason: '' },
    sendValues: ({ reason }) => sendReason(reason),
    onSent: onRejected,
  });
  return (
    <>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('review.reason')}
        hint={t('review.reasonHint')}
        multiline
        autoFocus
      />
      <SubmitButton isDestructive label={t('review.confirmRejection')} form={form} />
    </>
  );
}
