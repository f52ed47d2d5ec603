import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../api/errors';

/** Returns a function that gives the user's text for a thrown error or an error code. */
export function useErrorMessage(): (errorOrCode: unknown) => string {
  const { t } = useTranslation('errors');
  return (errorOrCode) => {
    const code = typeof errorOrCode === 'string' ? errorOrCode : getErrorCode(errorOrCode);
    return t(code, { defaultValue: t('unexpected') });
  };
}
