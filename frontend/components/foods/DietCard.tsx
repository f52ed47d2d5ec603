import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Allergen } from '../../api/generated';
import type { CustomFoodControl } from '../../hooks/foods/useCustomFoodForm';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';
import { type Option, SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';

export function DietCard({ control }: { control: CustomFoodControl }): ReactNode {
  const { t } = useTranslation(['foods', 'common']);
  const { value: dietType, onChange: setDietType } = useController({ control, name: 'dietType' }).field;
  // Null means unknown. Only "None of these" declares the food free of allergens.
  const { value: allergens, onChange: setAllergens } = useController({ control, name: 'allergens' }).field;
  const isAllergenFree = allergens?.length === 0;
  const allergenLabels = t('common:allergens', { returnObjects: true });
  const dietOptions: Option<typeof dietType>[] = [
    { value: 'vegan', label: t('common:dietTypes.vegan') },
    { value: 'vegetarian', label: t('common:dietTypes.vegetarian') },
    { value: 'unknown', label: t('custom.unknownDiet') },
  ];

  function toggleAllergen(allergen: Allergen): void {
    const selectedAllergens = xor(allergens ?? [], [allergen]);
    setAllergens(selectedAllergens.length > 0 ? selectedAllergens : null);
  }

  return (
    <Card title={t('custom.dietTitle')}>
      <SegmentedControl options={dietOptions} value={dietType} onChange={setDietType} />
      <Text variant="label">{t('custom.contains')}</Text>
      <Row isWrapping gap="sm" style={styles.chips}>
        {(Object.keys(allergenLabels) as Allergen[]).map((allergen) => (
          <Chip
            key={allergen}
            label={allergenLabels[allergen]}
            isSelected={allergens?.includes(allergen)}
            onPress={() => toggleAllergen(allergen)}
          />
        ))}
        <Chip
          label={t('custom.noAllergens')}
          isSelected={isAllergenFree}
          onPress={() => setAllergens(isAllergenFree ? null : [])}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
