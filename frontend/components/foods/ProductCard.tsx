import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CustomFoodControl } from '../../hooks/foods/useCustomFoodForm';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/TextField';

export function ProductCard({ control }: { control: CustomFoodControl }): ReactNode {
  const { t } = useTranslation('foods');
  return (
    <Card>
      <FormTextField
        control={control}
        name="name"
        label={t('custom.name')}
        placeholder={t('custom.namePlaceholder')}
      />
      <FormTextField control={control} name="description" label={t('custom.brand')} autoCapitalize="words" />
      <FormTextField control={control} name="barcode" label={t('custom.barcode')} keyboardType="number-pad" />
    </Card>
  );
}
