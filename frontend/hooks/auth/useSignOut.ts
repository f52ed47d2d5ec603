import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../context/ConfirmationContext';
import { useSession } from '../../context/SessionContext';
import { useQueuedWrites } from '../shared/useWriteQueue';

/** Returns a function that asks first, with a warning if some writes have not reached the server. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('auth');
  const session = useSession();
  const requestConfirmation = useConfirmation();
  const unsyncedCount = useQueuedWrites().length;

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message: unsyncedCount > 0 ? t('signOut.unsynced', { count: unsyncedCount }) : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: unsyncedCount > 0,
    });
    if (isConfirmed) await session.signOut();
  };
}
