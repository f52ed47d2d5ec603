import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useWeightFormatter } from './useWeightFormatter';
import { listWeightEntries, type WeightEntryRead } from '../../api/generated';
import type { CalendarDate } from '../../domain/dates';
import { playSaveHaptic } from '../../services/feedback';
import { useUndoToast } from '../shared/useUndoToast';
import { type SyncedList, useEnqueueWrite, useSyncedList } from '../shared/useWriteQueue';

export const WEIGHT_LIST_NAME = 'weightEntries';

/** The member's weight entries, oldest first. */
export function useWeightEntries(): SyncedList<WeightEntryRead> {
  const { items, query } = useSyncedList(WEIGHT_LIST_NAME, async () => (await listWeightEntries()).data);
  return { items: sortBy(items, 'date', (entry) => Date.parse(entry.createdAt)), query };
}

type WeightActions = {
  addEntry: (date: CalendarDate, kg: number) => Promise<void>;
  /** Offers Undo. */
  deleteEntry: (entry: WeightEntryRead) => Promise<void>;
};

export function useWeightActions(): WeightActions {
  const { t } = useTranslation('profile');
  const enqueueWrite = useEnqueueWrite();
  const formatWeight = useWeightFormatter();
  const showUndoToast = useUndoToast();

  async function addEntry(date: CalendarDate, kg: number): Promise<void> {
    const body = { id: createUuid(), date, kg };
    await enqueueWrite({
      call: { operation: 'createWeightEntry', options: { body } },
      change: {
        listName: WEIGHT_LIST_NAME,
        itemId: body.id,
        item: { ...body, createdAt: new Date().toISOString() },
      },
      label: formatWeight(kg),
    });
    playSaveHaptic();
  }

  async function deleteEntry({ id, date, kg }: WeightEntryRead): Promise<void> {
    await enqueueWrite({
      call: { operation: 'deleteWeightEntry', options: { path: { entry_id: id } } },
      change: { listName: WEIGHT_LIST_NAME, itemId: id, item: null },
      label: formatWeight(kg),
    });
    showUndoToast(t('weight.deleted'), () => addEntry(date, kg));
  }

  return { addEntry, deleteEntry };
}
