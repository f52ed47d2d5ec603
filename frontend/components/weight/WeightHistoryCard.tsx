import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WeightEntryRead } from '../../api/generated';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { useSingleFlight } from '../../hooks/shared/useSingleFlight';
import { useWeightActions } from '../../hooks/weight/useWeightEntries';
import { useWeightFormatter } from '../../hooks/weight/useWeightFormatter';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

const PAGE_SIZE = 30;

/** `entries` is ordered oldest first. */
type Props = { entries: WeightEntryRead[] };

export function WeightHistoryCard({ entries }: Props): ReactNode {
  const { t } = useTranslation('profile');
  const { formatDate } = useFormatter();
  const formatWeight = useWeightFormatter();
  const { deleteEntry } = useWeightActions();
  const runWrite = useSingleFlight();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);

  function renderEntry(entry: WeightEntryRead): ReactNode {
    const weight = formatWeight(entry.kg);
    const date = formatDate(entry.date, 'medium');
    const deleteButton = (
      <IconButton
        icon="trash-outline"
        variant="muted"
        size={32}
        label={t('weight.delete', { weight, date })}
        onPress={() => runWrite(() => deleteEntry(entry))}
      />
    );
    return <ListRow key={entry.id} title={weight} subtitle={date} action={deleteButton} />;
  }

  return (
    <Card isList title={t('weight.history')}>
      {entries.slice(-rowCount).reverse().map(renderEntry)}
      {entries.length > rowCount && (
        <Button
          variant="plain"
          label={t('weight.showEarlier')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
