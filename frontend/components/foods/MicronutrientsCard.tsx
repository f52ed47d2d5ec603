import union from 'lodash/union';
import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NutrientFieldGrid } from './NutrientFields';
import { type NutrientCode, nutrients } from '../../domain/nutrients';
import type { CustomFoodControl } from '../../hooks/foods/useCustomFoodForm';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** What plant milks, cereals and meat alternatives are most often fortified with. */
const FORTIFICATION_CODES: NutrientCode[] = ['b12', 'vitamin_d', 'calcium', 'iron'];
const MICRONUTRIENT_CODES = nutrients
  .filter(({ code, group }) => code !== 'sodium' && (group === 'vitamin' || group === 'mineral'))
  .map(({ code }) => code);
const ALL_CODES = union<NutrientCode>(FORTIFICATION_CODES, MICRONUTRIENT_CODES, ['ala', 'epa', 'dha']);

export function MicronutrientsCard({ control }: { control: CustomFoodControl }): ReactNode {
  const { t } = useTranslation(['foods', 'common']);
  const savedAmounts = useFormState({ control }).defaultValues?.amounts;
  const [isExpanded, setIsExpanded] = useState(
    ALL_CODES.some((code) => savedAmounts?.[code] && !FORTIFICATION_CODES.includes(code)),
  );
  return (
    <Card title={t('custom.moreNutrients')}>
      <Text variant="caption" color="secondaryText">
        {t('custom.moreNutrientsHint')}
      </Text>
      <NutrientFieldGrid control={control} codes={isExpanded ? ALL_CODES : FORTIFICATION_CODES} />
      {!isExpanded && (
        <Button
          isCompact
          variant="plain"
          icon="chevron-down"
          label={t('common:seeAll')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
