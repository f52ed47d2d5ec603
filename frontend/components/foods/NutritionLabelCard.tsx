import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NutrientField, NutrientFieldGrid } from './NutrientFields';
import type { NutrientCode } from '../../domain/nutrients';
import type { CustomFoodControl } from '../../hooks/foods/useCustomFoodForm';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { FormTextField } from '../ui/TextField';

const BASES = ['per_100_g', 'per_100_ml', 'per_serving'] as const;
const ENERGY_UNITS = ['kcal', 'kJ'] as const;
const SODIUM_FORMS = ['salt', 'sodium'] as const;
/** In the order in which labels list them. */
const MAIN_CODES: NutrientCode[] = ['fat', 'saturated_fat', 'carbs', 'sugars', 'fibre', 'protein'];

export function NutritionLabelCard({ control }: { control: CustomFoodControl }): ReactNode {
  const { t } = useTranslation('foods');
  const { value: basis, onChange: setBasis } = useController({ control, name: 'basis' }).field;
  const { value: energyUnit, onChange: setEnergyUnit } = useController({ control, name: 'energyUnit' }).field;
  const { value: sodiumForm, onChange: setSodiumForm } = useController({ control, name: 'sodiumForm' }).field;

  return (
    <Card title={t('custom.labelTitle')}>
      <Text variant="caption" color="secondaryText">
        {t('custom.labelHint')}
      </Text>
      <SegmentedControl
        options={BASES.map((value) => ({ value, label: t(`custom.bases.${value}`) }))}
        value={basis}
        onChange={setBasis}
      />
      <FormTextField
        control={control}
        name="servingSize"
        label={t(basis === 'per_serving' ? 'custom.servingSize' : 'custom.optionalServingSize')}
        unit={basis === 'per_100_ml' ? 'ml' : 'g'}
        keyboardType="decimal-pad"
      />
      <Row>
        <NutrientField control={control} code="kcal" label={t('custom.energy')} unit={energyUnit} />
        <Column isFlexible style={styles.unitChoice}>
          <SegmentedControl
            options={ENERGY_UNITS.map((value) => ({ value, label: value }))}
            value={energyUnit}
            onChange={setEnergyUnit}
          />
        </Column>
      </Row>
      <NutrientFieldGrid control={control} codes={MAIN_CODES} />
      <Row>
        <NutrientField
          control={control}
          code="sodium"
          label={t(`custom.${sodiumForm}`)}
          unit={sodiumForm === 'salt' ? 'g' : 'mg'}
        />
        <Column isFlexible style={styles.unitChoice}>
          <SegmentedControl
            options={SODIUM_FORMS.map((value) => ({ value, label: t(`custom.${value}`) }))}
            value={sodiumForm}
            onChange={setSodiumForm}
          />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Level with the frame of the field beside it, below that field's label.
  unitChoice: { alignSelf: 'flex-start', marginTop: 28 },
});
