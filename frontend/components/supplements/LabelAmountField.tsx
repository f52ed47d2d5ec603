import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { NutrientCode } from '../../domain/nutrients';
import { listDoseUnits } from '../../domain/supplementLabels';
import type { SupplementFormControl } from '../../hooks/supplements/useSupplementForm';
import { useSupplementFormatter } from '../../hooks/supplements/useSupplementFormatter';
import { IconButton } from '../ui/IconButton';
import { Select } from '../ui/Select';
import { FormTextField } from '../ui/TextField';

type Props = { control: SupplementFormControl; index: number; code: NutrientCode; onRemove?: () => void };

/** The amount and unit of one nutrient. */
export function LabelAmountField({ control, index, code, onRemove }: Props): ReactNode {
  const { t } = useTranslation('supplements');
  const { formatUnit, getLabelRowName } = useSupplementFormatter();
  const amountPath = `rows.${index}.amount` as const;
  const { field: unitField } = useController({
    control,
    name: `rows.${index}.unit`,
    rules: { deps: amountPath },
  });
  const name = getLabelRowName(code);

  return (
    <FormTextField
      control={control}
      name={amountPath}
      label={name}
      keyboardType="decimal-pad"
      returnKeyType="done"
      selectTextOnFocus
      trailing={
        <>
          <Select
            label={t('editor.unit', { name })}
            options={listDoseUnits(code).map((value) => ({ value, label: formatUnit(value) }))}
            value={unitField.value}
            onChange={unitField.onChange}
          />
          {onRemove && (
            <IconButton
              icon="close"
              variant="muted"
              size={30}
              label={t('editor.removeNutrient', { name })}
              onPress={onRemove}
            />
          )}
        </>
      }
    />
  );
}
