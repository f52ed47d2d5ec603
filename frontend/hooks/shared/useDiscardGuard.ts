import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../context/ConfirmationContext';

/** Asks before the user leaves a screen with unsaved changes. After saving, call `allowExit` and navigate. */
export function useDiscardGuard(hasChanges: boolean): { allowExit: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isExitAllowedRef = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isExitAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    allowExit: () => {
      isExitAllowedRef.current = true;
    },
  };
}
