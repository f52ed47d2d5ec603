import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FoodThumbnail } from './FoodThumbnail';
import type { FoodRead } from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { isCustomFood } from '../../domain/foods';
import { useAvoidedAllergenNames } from '../../hooks/foods/useAvoidedAllergenNames';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

type Props = { food: FoodRead };

/** A food's picture, name and diet, with a warning if it contains one of the member's allergens. */
export function FoodHeading({ food }: Props): ReactNode {
  const { t } = useTranslation(['foods', 'common']);
  const { getName, language } = useFormatter();
  const user = useUser();
  const allergens = useAvoidedAllergenNames(food);
  const isSuitable = food.dietType === 'vegan' || food.dietType === user.dietType;
  // The bundled descriptions exist in English only.
  const hasDescription = (language === 'en' || isCustomFood(food)) && food.description !== food.name;
  const caption = [hasDescription && food.description, food.source === 'fdc' && 'USDA'].filter(Boolean);

  return (
    <>
      <Row>
        <FoodThumbnail thumbnail={food.thumbnail} />
        <Column isFlexible>
          <Text variant="heading" role="heading" numberOfLines={3}>
            {getName(food)}
          </Text>
          {caption.length > 0 && (
            <Text variant="caption" color="secondaryText" numberOfLines={2}>
              {caption.join(' · ')}
            </Text>
          )}
        </Column>
        <Badge label={t(`common:dietTypes.${food.dietType}`)} tone={isSuitable ? 'success' : 'warning'} />
      </Row>
      {allergens !== '' && (
        <Notice tone="danger" icon="warning-outline" message={t('portion.allergenWarning', { allergens })} />
      )}
      {food.allergens === null && user.allergens.length > 0 && (
        <Notice tone="warning" message={t('portion.allergensUnknown')} />
      )}
    </>
  );
}
