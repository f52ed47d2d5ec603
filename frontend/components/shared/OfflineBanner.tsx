import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../context/connectivity';
import { Notice } from '../ui/Notice';

type Props = { message?: string };

export function OfflineBanner({ message }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    !isOnline && <Notice tone="warning" icon="cloud-offline-outline" message={message ?? t('offline')} />
  );
}
