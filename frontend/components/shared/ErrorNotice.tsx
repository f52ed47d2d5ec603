import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isRejection } from '../../api/errors';
import { useErrorMessage } from '../../hooks/shared/useErrorMessage';
import { Notice } from '../ui/Notice';

/** `error` is a thrown error, or the code of a fault that the app found itself. */
type Props = { error: unknown; onRetry: () => void };

/** Shows why a save failed, with Retry when trying again can succeed. */
export function ErrorNotice({ error, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  const action =
    typeof error === 'string' || isRejection(error) ? undefined : { label: t('retry'), onPress: onRetry };
  return (
    <Notice tone="danger" icon="alert-circle-outline" message={getErrorMessage(error)} action={action} />
  );
}
