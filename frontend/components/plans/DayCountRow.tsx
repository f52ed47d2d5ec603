import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../ui/ListRow';
import { Stepper } from '../ui/Stepper';

type Props = { value: number; max: number; onChange: (dayCount: number) => void };

export function DayCountRow(props: Props): ReactNode {
  const { t } = useTranslation('plans');
  return (
    <ListRow
      title={t('length')}
      action={<Stepper name={t('days')} text={t('dayCount', { count: props.value })} min={1} {...props} />}
    />
  );
}
