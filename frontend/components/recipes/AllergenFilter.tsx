import xor from 'lodash/xor';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Allergen } from '../../api/generated';
import { useRecipeLabels } from '../../hooks/recipes/useRecipeLabels';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const MAX_NAMED_ALLERGENS = 2;

type Props = { value: Allergen[]; onChange: (allergens: Allergen[]) => void };

export function AllergenFilter({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation(['recipes', 'common']);
  const { formatAllergens } = useRecipeLabels();
  const [isOpen, setIsOpen] = useState(false);
  const allergenLabels = Object.entries(t('common:allergens', { returnObjects: true })) as [
    Allergen,
    string,
  ][];

  function getChipLabel(): string {
    if (value.length === 0) return t('filters.allergens');
    if (value.length > MAX_NAMED_ALLERGENS) return t('filters.withoutMany', { allergenCount: value.length });
    return t('filters.without', { allergens: formatAllergens(value) });
  }

  return (
    <>
      <Chip
        role="button"
        label={getChipLabel()}
        isSelected={value.length > 0}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('filters.allergensTitle')} onClose={() => setIsOpen(false)}>
          <Text color="secondaryText">{t('filters.allergensMessage')}</Text>
          <Row isWrapping gap="sm" style={styles.chips}>
            {allergenLabels.map(([allergen, label]) => (
              <Chip
                key={allergen}
                label={label}
                isSelected={value.includes(allergen)}
                onPress={() => onChange(xor(value, [allergen]))}
              />
            ))}
          </Row>
          <Button label={t('common:done')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
