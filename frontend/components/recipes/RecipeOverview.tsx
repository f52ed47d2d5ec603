import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ServingMacros } from './ServingMacros';
import type { RecipeRead } from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { useAvoidedAllergenNames } from '../../hooks/foods/useAvoidedAllergenNames';
import { useRecipeLabels } from '../../hooks/recipes/useRecipeLabels';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

type Props = { recipe: RecipeRead };

function AllergenWarning({ recipe }: Props): ReactNode {
  const { t } = useTranslation(['recipes', 'foods']);
  const allergens = useAvoidedAllergenNames(recipe.food);
  const user = useUser();
  if (recipe.allergens === null) {
    return user.allergens.length > 0 && <Notice tone="warning" message={t('detail.allergensUnknown')} />;
  }

  return (
    allergens !== '' && (
      <Notice
        tone="danger"
        icon="warning-outline"
        message={t('foods:portion.allergenWarning', { allergens })}
      />
    )
  );
}

export function RecipeOverview({ recipe }: Props): ReactNode {
  const { t } = useTranslation(['recipes', 'common']);
  const { formatDuration } = useRecipeLabels();
  const user = useUser();
  const isSuitable = recipe.dietType === 'vegan' || recipe.dietType === user.dietType;
  return (
    <Column gap="gap">
      <Column gap="xs">
        <Text variant="title" role="heading" style={styles.title}>
          {recipe.title}
        </Text>
        {recipe.description !== '' && <Text color="secondaryText">{recipe.description}</Text>}
      </Column>
      {recipe.authorName !== null && (
        <Row gap="sm">
          <Avatar name={recipe.authorName} size={28} />
          <Column isFlexible>
            <Text variant="label">{t('detail.author', { name: recipe.authorName })}</Text>
          </Column>
        </Row>
      )}
      <Row isWrapping gap="sm">
        <Badge label={t(`common:dietTypes.${recipe.dietType}`)} tone={isSuitable ? 'success' : 'warning'} />
        <Badge tone="neutral" icon="time-outline" label={formatDuration(recipe.minutes)} />
        {recipe.cuisine !== 'everyday' && <Badge tone="neutral" label={t(`cuisines.${recipe.cuisine}`)} />}
        {recipe.richIn.map((nutrient) => (
          <Badge key={nutrient} tone="neutral" label={t(`richIn.${nutrient}`)} />
        ))}
        {recipe.favouriteCount > 1 && (
          <Badge
            tone="neutral"
            icon="heart-outline"
            label={t('detail.favouritedBy', { memberCount: recipe.favouriteCount })}
          />
        )}
      </Row>
      <AllergenWarning recipe={recipe} />
      <ServingMacros
        amounts={recipe.perServing}
        incompleteCodes={Object.keys(recipe.food.unknownKcalShares ?? {})}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 23, lineHeight: 30 },
});
