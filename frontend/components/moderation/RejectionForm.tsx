import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import type { RecipeMutation } from '../../hooks/recipes/useRecipeMutations';
import { useFieldSchemas } from '../../hooks/shared/useFieldSchemas';
import { useValidatedForm } from '../../hooks/shared/useValidatedForm';
import { ErrorNotice } from '../shared/ErrorNotice';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/TextField';

type Props = { rejection: RecipeMutation<string>; onRejected: () => void };

export function RejectionForm({ rejection, onRejected }: Props): ReactNode {
  const { t } = useTranslation('moderation');
  const { createTextSchema } = useFieldSchemas();
  const form = useValidatedForm(object({ reason: createTextSchema({ min: 3, max: 500 }) }), { reason: '' });
  const submitReason = form.handleSubmit(({ reason }) => rejection.mutate(reason, { onSuccess: onRejected }));
  return (
    <>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('review.reason')}
        hint={t('review.reasonHint')}
        multiline
      />
      <ErrorNotice error={rejection.error} onRetry={submitReason} />
      <Button
        variant="destructive"
        label={t('review.confirmRejection')}
        isLoading={rejection.isPending}
        onPress={submitReason}
      />
    </>
  );
}
