import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';

import { getNutrient, type NutrientCode } from '../../domain/nutrients';
import type { CustomFoodControl } from '../../hooks/foods/useCustomFoodForm';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Row } from '../ui/Layout';
import { FormTextField } from '../ui/TextField';

type FieldProps = { control: CustomFoodControl; code: NutrientCode; label?: string; unit?: string };

/** `label` and `unit` default to those of the nutrient catalogue. */
export function NutrientField({ control, code, label, unit }: FieldProps): ReactNode {
  const { getName } = useFormatter();
  const nutrient = getNutrient(code);
  return (
    <FormTextField
      isFlexible
      control={control}
      name={`amounts.${code}`}
      label={label ?? getName(nutrient)}
      unit={unit ?? nutrient.unit}
      placeholder="–"
      keyboardType="decimal-pad"
    />
  );
}

export function NutrientFieldGrid({
  control,
  codes,
}: {
  control: CustomFoodControl;
  codes: NutrientCode[];
}): ReactNode {
  return chunk(codes, 2).map((rowCodes) => (
    <Row key={rowCodes[0]}>
      {rowCodes.map((code) => (
        <NutrientField key={code} control={control} code={code} />
      ))}
    </Row>
  ));
}
