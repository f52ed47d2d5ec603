import { useTranslation } from 'react-i18next';

import { type Formatter, formatters } from '../../locales/formatter';

export function useFormatter(): Formatter {
  const { i18n } = useTranslation();
  return i18n.language === 'es' ? formatters.es : formatters.en;
}
