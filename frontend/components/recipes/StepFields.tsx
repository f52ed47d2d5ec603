import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { MAX_STEP_COUNT, type RecipeForm } from '../../hooks/recipes/useRecipeForm';
import { showToast } from '../../services/feedback';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { FormTextField } from '../ui/TextField';

type Props = { form: RecipeForm; error?: string };

export function StepFields({ form, error }: Props): ReactNode {
  const { t } = useTranslation(['recipes', 'common']);
  const { fields, append, insert, remove, move } = useFieldArray({ control: form.control, name: 'steps' });

  function removeStep(index: number): void {
    const { text } = form.getValues('steps')[index];
    remove(index);
    if (text.trim() === '') return;
    showToast(t('editor.stepRemoved'), { label: t('common:undo'), onPress: () => insert(index, { text }) });
  }

  return (
    <Card title={t('steps')}>
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <View key={id} style={styles.step}>
            <FormTextField
              control={form.control}
              name={`steps.${index}.text`}
              label={t('editor.step', { number })}
              multiline
              style={styles.input}
            />
            <Row style={styles.actions}>
              <IconButton
                icon="arrow-up"
                size={30}
                label={t('editor.moveStepUp', { number })}
                isDisabled={index === 0}
                onPress={() => move(index, index - 1)}
              />
              <IconButton
                icon="arrow-down"
                size={30}
                label={t('editor.moveStepDown', { number })}
                isDisabled={number === fields.length}
                onPress={() => move(index, index + 1)}
              />
              <IconButton
                icon="close"
                variant="muted"
                size={32}
                label={t('editor.removeStep', { number })}
                onPress={() => removeStep(index)}
              />
            </Row>
          </View>
        );
      })}
      <FieldError message={error} />
      {fields.length < MAX_STEP_COUNT && (
        <Button
          variant="tinted"
          icon="add"
          label={t('editor.addStep')}
          onPress={() => append({ text: '' })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { paddingTop: spacing.page },
  input: { minHeight: 88 },
  actions: { position: 'absolute', top: 0, right: 0, gap: 0 },
});
