import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SERVINGS_RANGE } from '../../domain/recipeIngredients';
import { useRecipeLabels } from '../../hooks/recipes/useRecipeLabels';
import { Row } from '../ui/Layout';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';

type Props = { servings: number; onChange: (servings: number) => void };

/** The heading of an ingredient list, with the number of servings that its weights are for. */
export function IngredientsHeading({ servings, onChange }: Props): ReactNode {
  const { t } = useTranslation('recipes');
  const { formatServings } = useRecipeLabels();
  return (
    <Row isWrapping gap="xs" justify="space-between">
      <Text variant="heading" role="heading">
        {t('ingredients')}
      </Text>
      <Stepper
        name={t('servingsName')}
        text={formatServings(servings)}
        value={servings}
        {...SERVINGS_RANGE}
        onChange={onChange}
      />
    </Row>
  );
}
