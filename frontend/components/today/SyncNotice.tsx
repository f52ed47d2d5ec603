import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDelayedWrites } from '../../hooks/log/useDelayedWrites';
import { OfflineBanner } from '../shared/OfflineBanner';
import { Notice } from '../ui/Notice';

export function SyncNotice(): ReactNode {
  const { t } = useTranslation('today');
  const count = useDelayedWrites().length;
  if (count === 0) return <OfflineBanner message={t('sync.offline')} />;
  return <Notice tone="warning" icon="cloud-upload-outline" message={t('sync.pending', { count })} />;
}
