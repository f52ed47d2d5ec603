import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanMealRead } from '../../api/generated';
import { usePlanTexts } from '../../hooks/plans/usePlanTexts';
import { FoodThumbnail } from '../shared/FoodThumbnail';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = { meal: PlanMealRead; action?: ReactNode };

/** A planned meal that opens its recipe. */
export function PlanMealRow({ meal, action }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const { formatPortion } = usePlanTexts();
  const navigation = useNavigation();
  return (
    <Row gap="xs">
      <Column isFlexible>
        <Touchable
          onPress={() =>
            navigation.navigate('RecipeDetail', { recipeId: meal.recipeId, servings: meal.batchServings })
          }
        >
          <Row>
            <FoodThumbnail thumbnail={meal.thumbnailUrl} size={60} />
            <Column isFlexible>
              <Text variant="caption" color="secondaryText">
                {t(`meals.${meal.meal}`)}
                {meal.isLeftover && ` · ${t('leftovers')}`}
              </Text>
              <Text variant="strong" numberOfLines={2}>
                {meal.title}
              </Text>
              <Text variant="caption" color="secondaryText">
                {formatPortion(meal)}
              </Text>
            </Column>
          </Row>
        </Touchable>
      </Column>
      {action}
    </Row>
  );
}
