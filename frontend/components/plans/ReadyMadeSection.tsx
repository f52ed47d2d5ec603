import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PlanCatalogue } from './PlanCatalogue';
import { PlanGrid } from './PlanGrid';
import { MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const PREVIEW_PLAN_COUNT = 2;

type Props = { isPreview: boolean };

export function ReadyMadeSection({ isPreview }: Props): ReactNode {
  const { t } = useTranslation(['plans', 'common']);
  const navigation = useNavigation();
  return (
    <>
      <Row style={styles.heading}>
        <Column isFlexible>
          <Text variant="heading" role="heading">
            {t('catalogue.title')}
          </Text>
        </Column>
        {isPreview && (
          <Button
            isCompact
            variant="plain"
            label={t('common:seeAll')}
            onPress={() => navigation.navigate('ReadyMadePlans')}
          />
        )}
      </Row>
      {isPreview ? <PlanGrid limit={PREVIEW_PLAN_COUNT} /> : <PlanCatalogue />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -spacing.xs,
    marginBottom: -spacing.gap,
    paddingLeft: spacing.xs,
  },
});
