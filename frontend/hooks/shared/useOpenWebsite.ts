import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { getWebsiteHost } from '../../domain/venues';
import { showToast } from '../../services/feedback';

/** Returns a function that opens an http(s) URL in the browser. Other schemes could start other apps. */
export function useOpenWebsite(): (url: string) => void {
  const { t } = useTranslation();
  return (url) => {
    if (getWebsiteHost(url) !== null) Linking.openURL(url).catch(() => showToast(t('websiteFailed')));
  };
}
