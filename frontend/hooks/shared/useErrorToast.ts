import { useTranslation } from 'react-i18next';

import { useErrorMessage } from './useErrorMessage';
import { showToast } from '../../services/feedback';

/** Returns a function that reports the failure of an action without a form. `onRetry` adds a Retry button. */
export function useErrorToast(): (error: unknown, onRetry?: () => void) => void {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (error, onRetry) =>
    showToast(getErrorMessage(error), onRetry && { label: t('retry'), onPress: onRetry });
}
