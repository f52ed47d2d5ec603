import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PositionField } from './PositionField';
import { VENUE_CATEGORIES, VENUE_DIETS } from '../../domain/venues';
import type { VenueFormControl } from '../../hooks/places/useVenueForm';
import { ChipField } from '../ui/ChipField';
import { RadioChips } from '../ui/RadioChips';
import { Select } from '../ui/Select';
import { FormTextField } from '../ui/TextField';

/** The fields that both members and moderators fill in. */
export function VenueDraftFields({ control }: { control: VenueFormControl }): ReactNode {
  const { t } = useTranslation('places');
  const { value: diet, onChange: setDiet } = useController({ control, name: 'diet' }).field;
  const { value: category, onChange: setCategory } = useController({ control, name: 'category' }).field;

  return (
    <>
      <FormTextField control={control} name="name" label={t('form.name')} autoCapitalize="words" />
      <ChipField label={t('form.diet')}>
        <RadioChips
          values={VENUE_DIETS}
          selectedValue={diet}
          getLabel={(value) => t(`diets.${value}`)}
          onSelect={setDiet}
        />
      </ChipField>
      <ChipField label={t('form.category')}>
        <Select
          label={t('form.category')}
          options={VENUE_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }))}
          value={category}
          onChange={setCategory}
        />
      </ChipField>
      <FormTextField
        control={control}
        name="addressText"
        label={t('form.address')}
        placeholder={t('form.optional')}
        autoCapitalize="words"
      />
      <PositionField control={control} />
      <FormTextField
        control={control}
        name="website"
        label={t('form.website')}
        placeholder={t('form.optional')}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
