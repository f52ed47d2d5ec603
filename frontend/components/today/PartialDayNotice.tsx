import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../context/connectivity';
import { Notice } from '../ui/Notice';

/** For a day that is neither stored nor fetched. Offline, the fetch resumes on reconnecting, without Retry. */
export function PartialDayNotice({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation(['today', 'common']);
  const action = useIsOnline() ? { label: t('common:retry'), onPress: onRetry } : undefined;
  return <Notice tone="warning" icon="alert-circle-outline" message={t('sync.partialDay')} action={action} />;
}
