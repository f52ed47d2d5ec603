import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LabelAmountField } from './LabelAmountField';
import { UpperLimitWarning } from './UpperLimitWarning';
import type { NutrientCode } from '../../domain/nutrients';
import { getDefaultDoseUnit, LABEL_CODES } from '../../domain/supplementLabels';
import type { SupplementFormControl } from '../../hooks/supplements/useSupplementForm';
import { useSupplementFormatter } from '../../hooks/supplements/useSupplementFormatter';
import { Column, Row } from '../ui/Layout';
import { Select } from '../ui/Select';

type Props = { control: SupplementFormControl };

/** The nutrients of one dose, with controls to add and remove them. */
export function LabelFields({ control }: Props): ReactNode {
  const { t } = useTranslation('supplements');
  const { getLabelRowName } = useSupplementFormatter();
  const { fields: rows, append, remove } = useFieldArray({ control, name: 'rows' });
  const options = LABEL_CODES.filter((code) => !rows.some((row) => row.code === code))
    .map((value) => ({ value, label: getLabelRowName(value) }))
    .sort((first, second) => first.label.localeCompare(second.label));

  function addRow(code: NutrientCode | null): void {
    if (code) append({ code, amount: '', unit: getDefaultDoseUnit(code) });
  }

  return (
    <Column gap="gap">
      {rows.map((row, index) => (
        <LabelAmountField
          key={row.id}
          control={control}
          index={index}
          code={row.code}
          onRemove={rows.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      <UpperLimitWarning control={control} />
      {options.length > 0 && (
        <Row>
          <Select label={t('editor.addNutrient')} options={options} value={null} onChange={addRow} />
        </Row>
      )}
    </Column>
  );
}
