import { useTranslation } from 'react-i18next';

import { useSetVenueClosedMutation } from './useVenues';
import type { VenueSummary } from '../../api/generated';
import { useConfirmation } from '../../context/ConfirmationContext';
import { showToast } from '../../services/feedback';
import { useErrorMessage } from '../shared/useErrorMessage';

type VenueClosure = { isPending: boolean; closeVenue: () => Promise<void>; reopenVenue: () => void };

/** Lets a moderator close `venue` after a confirmation, or reopen it. */
export function useVenueClosure(venue: VenueSummary): VenueClosure {
  const { t } = useTranslation(['places', 'common']);
  const getErrorMessage = useErrorMessage();
  const requestConfirmation = useConfirmation();
  const { isPending, mutate } = useSetVenueClosedMutation(venue.id);

  function saveClosure(isClosed: boolean): void {
    const retryAction = { label: t('common:retry'), onPress: () => saveClosure(isClosed) };
    mutate(isClosed, { onError: (error) => showToast(getErrorMessage(error), retryAction) });
  }

  async function closeVenue(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('closure.confirmTitle', { name: venue.name }),
      message: t('closure.confirmMessage'),
      confirmLabel: t('closure.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) saveClosure(true);
  }

  return { isPending, closeVenue, reopenVenue: () => saveClosure(false) };
}
