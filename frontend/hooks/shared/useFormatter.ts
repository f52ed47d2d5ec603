import { useSyncExternalStore } from 'react';

import { type Formatter, formatters } from '../../locales/formatter';
import { i18n } from '../../locales/i18n';

function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

function getFormatter(): Formatter {
  return i18n.language === 'es' ? formatters.es : formatters.en;
}

/** A list row calls this several times, so it avoids `useTranslation`, which copies `i18n` on each mount. */
export function useFormatter(): Formatter {
  return useSyncExternalStore(subscribeToLanguage, getFormatter);
}
