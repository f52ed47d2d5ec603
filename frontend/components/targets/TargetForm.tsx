import omit from 'lodash/omit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import type { EditableTargetRead } from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import type { Nutrient } from '../../domain/nutrients';
import { useFieldSchemas } from '../../hooks/shared/useFieldSchemas';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { useValidatedForm } from '../../hooks/shared/useValidatedForm';
import { useSaveTargetSettings } from '../../hooks/targets/useTargetSettings';
import { SubmitButton } from '../shared/SubmitButton';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/TextField';

type Props = { nutrient: Nutrient; target: EditableTargetRead; onSaved: () => void };

export function TargetForm({ nutrient: { code, unit }, target, onSaved }: Props): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const { targetOverrides } = useUser();
  const { formatInput, formatNutrient } = useFormatter();
  const { createNumberSchema } = useFieldSchemas();
  const { mutate, isPending, error } = useSaveTargetSettings();
  const { control, handleSubmit, setValue } = useValidatedForm(
    object({ amount: createNumberSchema(target) }),
    {
      amount: formatInput(targetOverrides[code] ?? target.calculated),
    },
  );

  function saveAmount(amount: number): void {
    const overrides =
      amount === target.calculated ? omit(targetOverrides, code) : { ...targetOverrides, [code]: amount };
    mutate({ overrides }, { onSuccess: onSaved });
  }

  function resetTarget(): void {
    setValue('amount', formatInput(target.calculated));
    saveAmount(target.calculated);
  }

  const submitForm = handleSubmit(({ amount }) => saveAmount(amount));
  return (
    <>
      <FormTextField
        control={control}
        name="amount"
        label={t('targets.field')}
        unit={unit}
        hint={t('targets.calculated', { amount: formatNutrient(code, target.calculated) })}
        keyboardType="decimal-pad"
        returnKeyType="done"
        selectTextOnFocus
        onSubmitEditing={() => submitForm()}
      />
      <SubmitButton label={t('common:save')} form={{ submitForm, isPending, error }} />
      {code in targetOverrides && (
        <Button variant="neutral" label={t('targets.reset')} isDisabled={isPending} onPress={resetTarget} />
      )}
    </>
  );
}
