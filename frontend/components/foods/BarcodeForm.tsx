import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { normalizeBarcode } from '../../domain/barcodes';
import { useValidatedForm } from '../../hooks/shared/useValidatedForm';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/TextField';

type Props = { onBarcode: (barcode: string) => void };

export function BarcodeForm({ onBarcode }: Props): ReactNode {
  const { t } = useTranslation('foods');
  const schema = object({ barcode: string().transform(normalizeBarcode).required(t('barcode.invalid')) });
  const { control, handleSubmit } = useValidatedForm(schema, { barcode: '' });
  const submitForm = handleSubmit(({ barcode }) => onBarcode(barcode));
  return (
    <FormTextField
      control={control}
      name="barcode"
      label={t('barcode.field')}
      hint={t('barcode.explanation')}
      keyboardType="number-pad"
      returnKeyType="search"
      onSubmitEditing={submitForm}
      trailing={<Button isCompact variant="tinted" label={t('barcode.find')} onPress={submitForm} />}
    />
  );
}
