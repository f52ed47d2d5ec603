import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from '../ui/TextField';

export function DisplayNameField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>,
): ReactNode {
  const { t } = useTranslation('profile');
  return (
    <FormTextField
      label={t('fields.name')}
      hint={t('fields.nameHint')}
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  );
}
