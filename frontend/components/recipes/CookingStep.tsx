import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { IngredientRows } from './IngredientRow';
import type { IngredientRead } from '../../api/generated';
import { spacing } from '../../constants/theme';
import { listStepIngredients } from '../../domain/recipeIngredients';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

type Props = { step: string; ingredients: IngredientRead[] };

/** One step, large enough to read from across a worktop, with the ingredients that it names. */
export function CookingStep({ step, ingredients }: Props): ReactNode {
  const { t } = useTranslation('recipes');
  const stepIngredients = listStepIngredients(step, ingredients);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Text variant="strong" style={styles.step}>
        {step}
      </Text>
      {stepIngredients.length > 0 && (
        <Card isList>
          <Text variant="label" color="secondaryText" style={styles.caption}>
            {t('cooking.amounts')}
          </Text>
          <IngredientRows ingredients={stepIngredients} />
        </Card>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.page },
  step: { fontSize: 24, lineHeight: 35 },
  caption: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
