import { isAxiosError } from 'axios';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useGoogleSignIn } from '../../hooks/auth/useGoogleSignIn';
import { ErrorNotice } from '../shared/ErrorNotice';
import { Button } from '../ui/Button';

export function GoogleButton(): ReactNode {
  const { t } = useTranslation('auth');
  const { googleSignIn } = useServices();
  const { mutate, isPending, error } = useGoogleSignIn();
  if (!googleSignIn.isAvailable) return null;
  return (
    <>
      {error && <ErrorNotice error={isAxiosError(error) ? error : 'google_unavailable'} onRetry={mutate} />}
      <Button
        variant="neutral"
        icon="logo-google"
        label={t('google')}
        isLoading={isPending}
        onPress={mutate}
      />
    </>
  );
}
