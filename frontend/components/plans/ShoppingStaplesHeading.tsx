import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

type Props = { areAllChecked: boolean; onChange: (areAllChecked: boolean) => void };

export function ShoppingStaplesHeading({ areAllChecked, onChange }: Props): ReactNode {
  const { t } = useTranslation('plans', { keyPrefix: 'shopping.staples' });
  return (
    <Row style={styles.heading}>
      <Column isFlexible>
        <Text variant="heading" role="heading">
          {t('title')}
        </Text>
        <Text variant="caption" color="secondaryText">
          {t('message')}
        </Text>
      </Column>
      <Button
        isCompact
        variant="tinted"
        label={t(areAllChecked ? 'uncheckAll' : 'checkAll')}
        onPress={() => onChange(!areAllChecked)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.gap, paddingLeft: spacing.xs },
});
