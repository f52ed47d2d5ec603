import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getNutrient } from '../../domain/nutrients';
import { listExcessiveCodes } from '../../domain/supplementLabels';
import { useFormatter } from '../../hooks/shared/useFormatter';
import type { SupplementFormControl } from '../../hooks/supplements/useSupplementForm';
import { useLatestTargets } from '../../hooks/targets/useTargets';
import { Notice } from '../ui/Notice';

type Props = { control: SupplementFormControl };

/** Does not block saving, because prescribed and weekly doses can exceed a daily limit. */
export function UpperLimitWarning({ control }: Props): ReactNode {
  const { t } = useTranslation('supplements');
  const { getName, parseInput } = useFormatter();
  const targets = useLatestTargets().data;
  const rows = useWatch({ control, name: 'rows' })
    .map((row) => ({ ...row, amount: parseInput(row.amount) }))
    .filter((row) => row.amount > 0);

  const codes = targets ? listExcessiveCodes(rows, targets) : [];
  if (codes.length === 0) return null;
  const names = codes.map((code) => getName(getNutrient(code))).join(', ');
  return <Notice tone="warning" icon="alert-circle-outline" message={t('editor.aboveLimit', { names })} />;
}
