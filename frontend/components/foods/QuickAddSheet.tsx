import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type EntrySlot, useLogActions } from '../../hooks/log/useLogActions';
import { useUndoableActions } from '../../hooks/log/useUndoableActions';
import { QuickAddForm, type QuickAddValues } from '../shared/QuickAddForm';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

type Props = EntrySlot & { onClose: () => void; onSaved: () => void };

export function QuickAddSheet({ date, meal, onClose, onSaved }: Props): ReactNode {
  const { t } = useTranslation('foods');
  const { logNutrients } = useLogActions();
  const { announceAddedEntries } = useUndoableActions();

  async function saveEntry(values: QuickAddValues): Promise<void> {
    announceAddedEntries([await logNutrients({ date, meal, ...values })]);
    onClose();
    onSaved();
  }

  return (
    <Sheet title={t('quickAdd.title')} onClose={onClose}>
      <Text variant="caption" color="secondaryText">
        {t('quickAdd.hint')}
      </Text>
      <QuickAddForm submitLabel={t(`addTo.${meal}`)} onSubmit={saveEntry} />
    </Sheet>
  );
}
