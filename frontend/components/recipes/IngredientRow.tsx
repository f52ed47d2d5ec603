import type { ReactNode } from 'react';

import type { IngredientRead } from '../../api/generated';
import { findHouseholdMeasure } from '../../domain/recipeIngredients';
import { useAmountFormatter } from '../../hooks/log/useAmountFormatter';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { FoodThumbnail } from '../shared/FoodThumbnail';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

type Props = { ingredient: IngredientRead; action?: ReactNode; onPress?: () => void };

export function IngredientRow({ ingredient, ...rowProps }: Props): ReactNode {
  const { getName } = useFormatter();
  const { formatAmount } = useAmountFormatter();
  const { grams, portions, note, thumbnail } = ingredient;
  const measure = findHouseholdMeasure(grams, portions);
  return (
    <ListRow
      title={getName(ingredient)}
      subtitle={[measure && formatAmount(measure), note].filter(Boolean).join(', ')}
      leading={<FoodThumbnail thumbnail={thumbnail} />}
      trailing={<Text variant="strong">{formatAmount({ grams, portion: null })}</Text>}
      {...rowProps}
    />
  );
}

export function IngredientRows({ ingredients }: { ingredients: IngredientRead[] }): ReactNode {
  return ingredients.map((ingredient, index) => <IngredientRow key={index} ingredient={ingredient} />);
}
