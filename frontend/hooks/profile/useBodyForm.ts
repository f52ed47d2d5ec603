import { useState } from 'react';
import { type Control, useFormState } from 'react-hook-form';

import { type BodyAmounts, useBodySchema } from './useBodySchema';
import type { Sex, UnitSystem, UserRead } from '../../api/generated';
import {
  convertFromCm,
  convertFromKg,
  convertToCm,
  convertToKg,
  type Measurements,
} from '../../domain/bodyMeasurements';
import { useFormatter } from '../shared/useFormatter';
import { useValidatedForm } from '../shared/useValidatedForm';

type OptionalMeasurements = Pick<UserRead, 'heightCm' | 'weightKg'>;
type MeasurementTexts = { height: string; inches: string; weight: string };
type BodyValues = MeasurementTexts & { sex: Sex | null; birthYear: string };

export type BodyProfile = Measurements & { sex: Sex; birthYear: number; unitSystem: UnitSystem };

export type BodyForm = {
  control: Control<BodyValues, unknown, BodyAmounts>;
  isDirty: boolean;
  unitSystem: UnitSystem;
  /** Converts the valid measurements that are typed so far, and clears the others. */
  changeUnitSystem: (unitSystem: UnitSystem) => void;
  /** Shows the fields' errors, or calls `onValid` with metric values. */
  submitForm: (onValid: (profile: BodyProfile) => unknown) => Promise<unknown>;
};

/** Sex, birth year, height and weight, in either unit system. */
export function useBodyForm(user: UserRead): BodyForm {
  const { formatInput, parseInput } = useFormatter();
  const [unitSystem, setUnitSystem] = useState(user.unitSystem);
  // The exact values behind the rounded text of the fields.
  const [exact, setExact] = useState<OptionalMeasurements>(user);

  function formatMeasurements(
    { heightCm, weightKg }: OptionalMeasurements,
    units: UnitSystem,
  ): MeasurementTexts {
    const amounts = heightCm === null ? null : convertFromCm(heightCm, units);
    const weight = weightKg === null ? null : convertFromKg(weightKg, units);
    return {
      height: formatInput(amounts?.height),
      inches: formatInput(amounts?.inches),
      weight: formatInput(weight),
    };
  }

  const schema = useBodySchema(unitSystem, exact.heightCm);
  const { control, getValues, handleSubmit, reset } = useValidatedForm(schema, {
    sex: user.sex,
    birthYear: formatInput(user.birthYear),
    ...formatMeasurements(user, user.unitSystem),
  });
  const { isDirty } = useFormState({ control });

  function parseMeasurements({ height, inches, weight }: MeasurementTexts): Measurements {
    const amounts = { height: parseInput(height), inches: parseInput(inches) || 0 };
    return {
      heightCm: convertToCm(amounts, unitSystem, exact.heightCm),
      weightKg: convertToKg(parseInput(weight), unitSystem, exact.weightKg),
    };
  }

  function changeUnitSystem(newUnitSystem: UnitSystem): void {
    if (newUnitSystem === unitSystem) return;
    const values = getValues();
    const { heightCm, weightKg } = parseMeasurements(values);
    const measurements = {
      heightCm: schema.pick(['height', 'inches']).isValidSync(values) ? heightCm : null,
      weightKg: schema.pick(['weight']).isValidSync(values) ? weightKg : null,
    };
    setExact(measurements);
    setUnitSystem(newUnitSystem);
    reset({ ...values, ...formatMeasurements(measurements, newUnitSystem) }, { keepDefaultValues: true });
  }

  function submitForm(onValid: (profile: BodyProfile) => unknown): Promise<unknown> {
    return handleSubmit(({ sex, birthYear }) =>
      onValid({ sex, birthYear, unitSystem, ...parseMeasurements(getValues()) }),
    )();
  }

  return { control, isDirty, unitSystem, changeUnitSystem, submitForm };
}
