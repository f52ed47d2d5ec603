import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateOrder } from '../../api/generated';
import { EmptyState } from '../shared/EmptyState';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

type Props = { exampleDate: string; onSelect: (dateOrder: DateOrder) => void };

export function DateOrderQuestion({ exampleDate, onSelect }: Props): ReactNode {
  const { t } = useTranslation('dataTransfer');
  return (
    <Card>
      <EmptyState
        illustration="calendar"
        title={t('dateOrder.title')}
        message={t('dateOrder.message', { exampleDate })}
      />
      <Button variant="tinted" label={t('dateOrder.dayFirst')} onPress={() => onSelect('day_first')} />
      <Button variant="tinted" label={t('dateOrder.monthFirst')} onPress={() => onSelect('month_first')} />
    </Card>
  );
}
