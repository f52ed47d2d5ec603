import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '../shared/ErrorNotice';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

type Props = { requestCode: () => Promise<unknown> };

export function ResendCodeButton({ requestCode }: Props): ReactNode {
  const { t } = useTranslation('auth');
  const { mutate, isPending, isSuccess, error } = useMutation({ mutationFn: requestCode });
  return (
    <>
      {isSuccess && <Notice tone="success" icon="mail-outline" message={t('code.resent')} />}
      <ErrorNotice error={error} onRetry={mutate} />
      <Button variant="plain" label={t('code.resend')} isLoading={isPending} onPress={mutate} />
    </>
  );
}
