import uniqBy from 'lodash/uniqBy';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type DislikedFood, usePlannerSettings } from '../../hooks/plans/usePersonalPlan';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { IngredientSearch } from '../shared/IngredientSearch';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChipSurface } from '../ui/Chip';
import { Row } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_DISLIKE_COUNT = 30;

export function DislikesCard(): ReactNode {
  const { t } = useTranslation('plans', { keyPrefix: 'dislikes' });
  const { getName } = useFormatter();
  const [{ dislikedFoods }, updateSettings] = usePlannerSettings();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function addFood({ id, name, nameEs }: DislikedFood): void {
    updateSettings({ dislikedFoods: uniqBy([...dislikedFoods, { id, name, nameEs }], 'id') });
    setIsSearchOpen(false);
  }

  return (
    <Card title={t('title')}>
      <Text variant="caption" color="secondaryText">
        {t('hint')}
      </Text>
      <Row isWrapping gap="sm">
        {dislikedFoods.map((food) => (
          <Touchable
            key={food.id}
            aria-label={t('remove', { name: getName(food) })}
            onPress={() => updateSettings({ dislikedFoods: dislikedFoods.filter((other) => other !== food) })}
          >
            <ChipSurface label={getName(food).split(',')[0]} trailingIcon="close" />
          </Touchable>
        ))}
        <Button
          isCompact
          variant="tinted"
          icon="add"
          label={t('add')}
          isDisabled={dislikedFoods.length >= MAX_DISLIKE_COUNT}
          onPress={() => setIsSearchOpen(true)}
        />
      </Row>
      {isSearchOpen && (
        <Sheet title={t('title')} onClose={() => setIsSearchOpen(false)}>
          <IngredientSearch onSelect={addFood} />
        </Sheet>
      )}
    </Card>
  );
}
