import { useState } from 'react';
import type { Control, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { array, number, object, type ObjectSchema, string } from 'yup';

import { useSupplementActions } from './useSupplements';
import type { DoseUnit, SupplementKind, SupplementRead } from '../../api/generated';
import type { NutrientCode } from '../../domain/nutrients';
import {
  calculateDoseNutrients,
  convertToCatalogueUnit,
  type DraftLabelRow,
  listFilledRows,
} from '../../domain/supplementLabels';
import { SUPPLEMENT_PRESETS } from '../../domain/supplementPresets';
import { ISO_WEEKDAYS } from '../../domain/supplementSchedule';
import { useFieldSchemas } from '../shared/useFieldSchemas';
import { useFormatter } from '../shared/useFormatter';
import { useSingleFlight } from '../shared/useSingleFlight';
import { useValidatedForm } from '../shared/useValidatedForm';

const NAME_BOUNDS = { min: 1, max: 60 };
/** Applies to the amount as typed. Its `max` also applies after conversion to the catalogue's unit. */
const DOSE_AMOUNT_BOUNDS = { min: 0.01, max: 100_000 };

type SupplementDraft = { name: string; rows: DraftLabelRow[]; weekdays: number[] };
type FormValues = Omit<SupplementDraft, 'rows'> & {
  rows: { code: NutrientCode; amount: string; unit: DoseUnit }[];
};
export type SupplementFormControl = Control<FormValues, unknown, SupplementDraft>;
/** Without `supplement`, the form starts from the preset of `kind`. */
export type SupplementFormSubject = { kind: SupplementKind; supplement?: SupplementRead };

type SupplementForm = {
  form: UseFormReturn<FormValues, unknown, SupplementDraft>;
  /** Validates, queues the write and then calls `onSaved`. */
  submitForm: (onSaved: () => void) => void;
};

function useSupplementSchema(): ObjectSchema<SupplementDraft> {
  const { t } = useTranslation('supplements');
  const { createTextSchema, createOptionalNumberSchema } = useFieldSchemas();

  const rowSchema = object({
    code: string<NutrientCode>().required(),
    unit: string<DoseUnit>().required(),
    amount: createOptionalNumberSchema(DOSE_AMOUNT_BOUNDS).test(
      'convertedAmount',
      t('validation.implausibleAmount'),
      (amount, { parent }) =>
        !amount || convertToCatalogueUnit({ ...parent, amount }) <= DOSE_AMOUNT_BOUNDS.max,
    ),
  });
  return object({
    name: createTextSchema(NAME_BOUNDS),
    rows: array(rowSchema)
      .required()
      .test('filledRow', t('validation.noAmount'), (rows) => listFilledRows(rows).length > 0),
    weekdays: array(number().required()).required().min(1, t('validation.noWeekday')),
  });
}

export function useSupplementForm({ kind, supplement }: SupplementFormSubject): SupplementForm {
  const { t } = useTranslation('supplements');
  const { formatInput } = useFormatter();
  const { saveSupplement } = useSupplementActions();
  const runWrite = useSingleFlight();
  // One id for the life of the form, so that saving twice does not create two supplements.
  const [id] = useState(() => supplement?.id ?? createUuid());

  const initialRows = supplement ? (supplement.labelAmounts as DraftLabelRow[]) : SUPPLEMENT_PRESETS[kind];
  const presetName: string = kind === 'other' ? '' : t(`kinds.${kind}.name`);
  const form = useValidatedForm(useSupplementSchema(), {
    name: supplement?.name ?? presetName,
    rows: initialRows.map((row) => ({ ...row, amount: formatInput(row.amount) })),
    weekdays: supplement?.weekdays ?? ISO_WEEKDAYS,
  });

  function submitForm(onSaved: () => void): void {
    runWrite(
      form.handleSubmit(async ({ name, rows, weekdays }) => {
        const labelAmounts = listFilledRows(rows);
        const nutrients = calculateDoseNutrients(labelAmounts);
        await saveSupplement({ id, kind, name, labelAmounts, nutrients, weekdays });
        onSaved();
      }),
    );
  }

  return { form, submitForm };
}
