import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CookingStep } from './CookingStep';
import { IngredientRows } from './IngredientRow';
import type { RecipeRead } from '../../api/generated';
import { spacing } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { scaleIngredients } from '../../domain/recipeIngredients';
import { useRecipeLabels } from '../../hooks/recipes/useRecipeLabels';
import { Screen } from '../shared/Screen';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/Progress';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

type Props = { recipe: RecipeRead; servings: number };

export function CookingView({ recipe, servings }: Props): ReactNode {
  const { t } = useTranslation('recipes');
  const { formatServings } = useRecipeLabels();
  const navigation = useNavigation();
  const { Pager } = useServices();
  const [stepIndex, setStepIndex] = useState(0);
  const [isListOpen, setIsListOpen] = useState(false);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const ingredients = scaleIngredients(recipe, servings);
  const stepCount = recipe.steps.length;
  const isLastStep = stepIndex >= stepCount - 1;
  const footer = (
    <Row gap="sm">
      <Button
        variant="neutral"
        label={t('cooking.previous')}
        isDisabled={stepIndex === 0}
        onPress={() => setStepIndex(stepIndex - 1)}
        style={styles.button}
      />
      <Button
        label={t(isLastStep ? 'cooking.finish' : 'cooking.next')}
        onPress={isLastStep ? navigation.goBack : () => setStepIndex(stepIndex + 1)}
        style={styles.button}
      />
    </Row>
  );

  return (
    <Screen
      isScrollable={false}
      title={recipe.title}
      headerAction={
        <IconButton
          icon="list"
          size={40}
          label={t('cooking.allIngredients')}
          onPress={() => setIsListOpen(true)}
        />
      }
      footer={footer}
    >
      <Column gap="sm" style={styles.progress}>
        <Row justify="space-between">
          <Text variant="label" color="link" aria-live="polite">
            {t('cooking.progress', { number: stepIndex + 1, stepCount })}
          </Text>
          <Text variant="caption" color="secondaryText">
            {formatServings(servings)}
          </Text>
        </Row>
        <ProgressBar progress={(stepIndex + 1) / stepCount} />
      </Column>
      <Pager pageIndex={stepIndex} onPageChange={setStepIndex}>
        {recipe.steps.map((step, index) => (
          <CookingStep key={index} step={step} ingredients={ingredients} />
        ))}
      </Pager>
      {isListOpen && (
        <Sheet title={t('cooking.allIngredients')} onClose={() => setIsListOpen(false)}>
          <Column>
            <IngredientRows ingredients={ingredients} />
          </Column>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { padding: spacing.page, paddingBottom: spacing.xs },
  button: { flex: 1 },
});
