import omit from 'lodash/omit';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import type { LogEntryRead } from '../../api/generated';
import { omitUnknownAmounts } from '../../domain/foods';
import { getNutrient, MACRO_CODES } from '../../domain/nutrients';
import { MAX_GRAMS } from '../../domain/portions';
import { useFieldSchemas } from '../../hooks/shared/useFieldSchemas';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { useSingleFlight } from '../../hooks/shared/useSingleFlight';
import { useValidatedForm } from '../../hooks/shared/useValidatedForm';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { FormTextField } from '../ui/TextField';

const KCAL_BOUNDS = { min: 0, max: 20_000 };
const MAX_NAME_LENGTH = 200;

export type QuickAddValues = Pick<LogEntryRead, 'name' | 'nutrients'>;
type Props = PropsWithChildren<{
  /** The entry to edit. Its nutrients that have no field here are kept. */
  entry?: QuickAddValues;
  submitLabel: string;
  onSubmit: (values: QuickAddValues) => Promise<void>;
}>;

/** kcal with optional macronutrients and name. `children` stand beside the submit button. */
export function QuickAddForm({ entry, submitLabel, onSubmit, children }: Props): ReactNode {
  const { t } = useTranslation('foods');
  const { formatInput, getName } = useFormatter();
  const { createTextSchema, createNumberSchema, createOptionalNumberSchema } = useFieldSchemas();
  const runWrite = useSingleFlight();

  const macroSchema = createOptionalNumberSchema({ min: 0, max: MAX_GRAMS });
  // An imported entry can lack kcal, and must still be movable.
  const isKcalOptional = entry !== undefined && !('kcal' in entry.nutrients);
  const schema = object({
    name: createTextSchema({ min: 0, max: MAX_NAME_LENGTH }),
    kcal: isKcalOptional ? createOptionalNumberSchema(KCAL_BOUNDS) : createNumberSchema(KCAL_BOUNDS),
    protein: macroSchema,
    carbs: macroSchema,
    fat: macroSchema,
  });
  const { control, handleSubmit } = useValidatedForm(schema, {
    name: entry?.name ?? '',
    kcal: formatInput(entry?.nutrients.kcal),
    protein: formatInput(entry?.nutrients.protein),
    carbs: formatInput(entry?.nutrients.carbs),
    fat: formatInput(entry?.nutrients.fat),
  });

  const saveValues = handleSubmit(({ name, ...amounts }) =>
    onSubmit({
      name: name || t('quickAdd.title'),
      nutrients: { ...omit(entry?.nutrients, ['kcal', ...MACRO_CODES]), ...omitUnknownAmounts(amounts) },
    }),
  );
  const fieldProps = {
    control,
    isFlexible: true,
    returnKeyType: 'done',
    onSubmitEditing: () => runWrite(saveValues),
  } as const;

  return (
    <>
      <Row gap="sm">
        <FormTextField
          {...fieldProps}
          name="kcal"
          label={getName(getNutrient('kcal'))}
          unit="kcal"
          keyboardType="decimal-pad"
          autoFocus={!entry}
        />
        <FormTextField
          {...fieldProps}
          name="name"
          label={t('quickAdd.name')}
          placeholder={t('quickAdd.namePlaceholder')}
        />
      </Row>
      <Row gap="sm">
        {MACRO_CODES.map((code) => (
          <FormTextField
            key={code}
            {...fieldProps}
            name={code}
            label={getName(getNutrient(code))}
            unit="g"
            placeholder="–"
            keyboardType="decimal-pad"
          />
        ))}
      </Row>
      <Row gap="sm">
        {children}
        <Column isFlexible>
          <Button label={submitLabel} onPress={() => runWrite(saveValues)} />
        </Column>
      </Row>
    </>
  );
}
