import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { UNIT_SYSTEMS, WEIGHT_UNITS } from '../../domain/bodyMeasurements';
import type { BodyForm } from '../../hooks/profile/useBodyForm';
import { OptionTile } from '../shared/OptionTile';
import { FieldError } from '../ui/Field';
import { Column, Row } from '../ui/Layout';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { FormTextField } from '../ui/TextField';

const SEXES = ['female', 'male'] as const;

type Props = { form: BodyForm };

function SexField({ form }: Props): ReactNode {
  const { t } = useTranslation('profile');
  const { field, fieldState } = useController({ control: form.control, name: 'sex' });
  return (
    <Column gap="sm">
      <Text variant="label">{t('fields.sex')}</Text>
      <Row role="radiogroup" aria-label={t('fields.sex')}>
        {SEXES.map((sex) => (
          <OptionTile
            key={sex}
            role="radio"
            title={t(`sexes.${sex}`)}
            isSelected={field.value === sex}
            onPress={() => field.onChange(sex)}
          />
        ))}
      </Row>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

export function BodyFields({ form }: Props): ReactNode {
  const { t } = useTranslation('profile');
  const { control, unitSystem, changeUnitSystem } = form;
  const isMetric = unitSystem === 'metric';
  const numberProps = {
    control,
    keyboardType: 'decimal-pad',
    returnKeyType: 'done',
    isFlexible: true,
  } as const;
  const weightField = (
    <FormTextField
      {...numberProps}
      key="weight"
      name="weight"
      label={t('fields.weight')}
      unit={WEIGHT_UNITS[unitSystem].symbol}
    />
  );
  return (
    <>
      <SexField form={form} />
      <FormTextField
        control={control}
        name="birthYear"
        label={t('fields.birthYear')}
        keyboardType="number-pad"
        returnKeyType="done"
        autoComplete="birthdate-year"
      />
      <SegmentedControl
        options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`unitSystems.${value}`) }))}
        value={unitSystem}
        onChange={changeUnitSystem}
      />
      <Row>
        <FormTextField
          {...numberProps}
          name="height"
          label={t('fields.height')}
          unit={isMetric ? 'cm' : 'ft'}
        />
        {isMetric ? (
          weightField
        ) : (
          <FormTextField {...numberProps} key="inches" name="inches" label={t('fields.inches')} unit="in" />
        )}
      </Row>
      {!isMetric && <Row>{weightField}</Row>}
    </>
  );
}
