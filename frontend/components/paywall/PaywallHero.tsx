import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { illustrations } from '../../constants/illustrations';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export function PaywallHero(): ReactNode {
  const { t } = useTranslation('paywall');
  return (
    <Row>
      <Column isFlexible>
        <Text variant="title" color="onPrimary">
          {t('headline')}
        </Text>
      </Column>
      <Image source={illustrations.sparkles} alt="" style={styles.picture} />
    </Row>
  );
}

const styles = StyleSheet.create({
  picture: { width: 64, height: 64 },
});
