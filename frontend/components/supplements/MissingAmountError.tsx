import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SupplementFormControl } from '../../hooks/supplements/useSupplementForm';
import { FieldError } from '../ui/Field';

type Props = { control: SupplementFormControl };

/** Reads the rows themselves, because react-hook-form keeps an array's error while one of its rows changes. */
export function MissingAmountError({ control }: Props): ReactNode {
  const { t } = useTranslation('supplements');
  const { isSubmitted } = useFormState({ control });
  const isBlank = useWatch({ control, name: 'rows' }).every((row) => row.amount.trim() === '');
  return isSubmitted && isBlank && <FieldError message={t('validation.noAmount')} />;
}
