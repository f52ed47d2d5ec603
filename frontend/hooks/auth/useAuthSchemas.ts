import { useTranslation } from 'react-i18next';
import { string, type StringSchema } from 'yup';

import { useFieldSchemas } from '../shared/useFieldSchemas';

export const PASSWORD_LENGTH = { min: 8, max: 128 };
const DISPLAY_NAME_LENGTH = { min: 2, max: 40 };
// Unlike yup's own rule, this requires a top-level domain and accepts accented letters, as the server does.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

type AuthSchemas = Record<
  'displayName' | 'email' | 'password' | 'newPassword' | 'code',
  StringSchema<string>
>;

export function useAuthSchemas(): AuthSchemas {
  const { t } = useTranslation(['common', 'auth']);
  const { createTextSchema } = useFieldSchemas();
  const password = string().defined().max(PASSWORD_LENGTH.max, t('validation.maxLength', PASSWORD_LENGTH));
  return {
    displayName: createTextSchema(DISPLAY_NAME_LENGTH),
    email: string().trim().defined().matches(EMAIL_PATTERN, t('auth:validation.email')),
    password: password.min(1, t('validation.required')),
    newPassword: password.min(PASSWORD_LENGTH.min, t('validation.minLength', PASSWORD_LENGTH)),
    code: string()
      .transform((text: string) => text.replace(/\s/g, ''))
      .defined()
      .matches(/^\d{6}$/, t('auth:validation.code')),
  };
}
