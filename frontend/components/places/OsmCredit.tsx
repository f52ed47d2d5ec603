import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOpenWebsite } from '../../hooks/shared/useOpenWebsite';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

/** The ODbL requires this credit and its link wherever venues are shown. */
export function OsmCredit(): ReactNode {
  const { t } = useTranslation('places');
  const openWebsite = useOpenWebsite();
  return (
    <Touchable role="link" onPress={() => openWebsite(COPYRIGHT_URL)} style={styles.link}>
      <Text variant="small" color="link" align="center">
        {t('osmCredit')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target reaches into the gaps above and below the one line of text.
  link: { marginVertical: -8 },
});
