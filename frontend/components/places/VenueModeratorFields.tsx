import difference from 'lodash/difference';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_CUISINE_COUNT } from '../../domain/venues';
import type { VenueFormControl } from '../../hooks/places/useVenueForm';
import { useVenueFormatter } from '../../hooks/places/useVenueFormatter';
import { Chip } from '../ui/Chip';
import { ChipField } from '../ui/ChipField';
import { Select } from '../ui/Select';
import { FormTextField } from '../ui/TextField';

export function VenueModeratorFields({ control }: { control: VenueFormControl }): ReactNode {
  const { t } = useTranslation('places');
  const { cuisineOptions, formatCuisine } = useVenueFormatter();
  const { value: cuisines, onChange: setCuisines } = useController({ control, name: 'cuisines' }).field;
  const options = cuisineOptions.filter(({ value }) => !cuisines.includes(value));

  return (
    <>
      <FormTextField
        control={control}
        name="hours"
        label={t('form.hours')}
        hint={t('form.hoursHint')}
        placeholder={t('form.optional')}
        autoCorrect={false}
      />
      <ChipField label={t('form.cuisines')}>
        {cuisines.map((cuisine) => (
          <Chip
            key={cuisine}
            isSelected
            label={formatCuisine(cuisine)}
            trailingIcon="close"
            onPress={() => setCuisines(difference(cuisines, [cuisine]))}
          />
        ))}
        {cuisines.length < MAX_CUISINE_COUNT && (
          <Select<string | null>
            label={t('form.addCuisine')}
            options={options}
            value={null}
            onChange={(cuisine) => setCuisines([...cuisines, cuisine])}
          />
        )}
      </ChipField>
      <FormTextField
        control={control}
        name="alternateName"
        label={t('form.alternateName')}
        hint={t('form.alternateNameHint')}
        placeholder={t('form.optional')}
      />
    </>
  );
}
