import { useTranslation } from 'react-i18next';

import { useSetVenueClosedMutation } from './useVenues';
import type { VenueSummary } from '../../api/generated';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useErrorToast } from '../shared/useErrorToast';

type VenueClosure = { isPending: boolean; closeVenue: () => Promise<void>; reopenVenue: () => void };

/** Lets a moderator close `venue` after a confirmation, or reopen it. */
export function useVenueClosure(venue: VenueSummary): VenueClosure {
  const { t } = useTranslation('places');
  const showErrorToast = useErrorToast();
  const requestConfirmation = useConfirmation();
  const { isPending, mutate } = useSetVenueClosedMutation(venue.id);

  function saveClosure(isClosed: boolean): void {
    mutate(isClosed, { onError: (error) => showErrorToast(error, () => saveClosure(isClosed)) });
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
