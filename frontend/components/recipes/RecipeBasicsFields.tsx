import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RecipeForm } from '../../hooks/recipes/useRecipeForm';
import { useRecipeLabels } from '../../hooks/recipes/useRecipeLabels';
import type { ImageUpload } from '../../hooks/shared/useImageUpload';
import { ImageField } from '../shared/ImageField';
import { MealSelect } from '../shared/MealSelect';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Select } from '../ui/Select';
import { Text } from '../ui/Text';
import { FormTextField } from '../ui/TextField';

type Props = { control: RecipeForm['control']; upload: ImageUpload };

export function RecipeBasicsFields({ control, upload }: Props): ReactNode {
  const { t } = useTranslation('recipes');
  const cuisineOptions = useRecipeLabels().listCuisineOptions();
  return (
    <Card>
      <Controller
        control={control}
        name="imageUrl"
        render={({ field }) => (
          <ImageField
            upload={upload}
            imageUrl={field.value}
            hint={t('editor.photoHint')}
            onRemove={() => field.onChange(null)}
          />
        )}
      />
      <FormTextField control={control} name="title" label={t('editor.title')} returnKeyType="done" />
      <FormTextField
        control={control}
        name="description"
        label={t('editor.description')}
        multiline
        style={styles.description}
      />
      <FormTextField
        control={control}
        name="minutes"
        label={t('editor.time')}
        unit="min"
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
      />
      <Column>
        <Row justify="space-between">
          <Text variant="label">{t('filters.mealType')}</Text>
          <Controller
            control={control}
            name="mealType"
            render={({ field }) => <MealSelect value={field.value} onChange={field.onChange} />}
          />
        </Row>
        <Row justify="space-between">
          <Text variant="label">{t('filters.cuisine')}</Text>
          <Controller
            control={control}
            name="cuisine"
            render={({ field }) => (
              <Select
                label={t('filters.cuisine')}
                options={cuisineOptions}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  description: { minHeight: 72 },
});
