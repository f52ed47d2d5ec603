import { listSupplements, type SupplementRead } from '../../api/generated';
import { playSaveHaptic } from '../../services/feedback';
import { type SyncedList, useEnqueueWrite, useSyncedList } from '../shared/useWriteQueue';

const LIST_NAME = 'supplements';

type SupplementActions = {
  saveSupplement: (supplement: SupplementRead) => Promise<void>;
  deleteSupplement: (supplement: SupplementRead) => Promise<void>;
};

export function useSupplements(): SyncedList<SupplementRead> {
  return useSyncedList(LIST_NAME, async () => (await listSupplements()).data);
}

export function useSupplementActions(): SupplementActions {
  const enqueueWrite = useEnqueueWrite();

  async function saveSupplement(supplement: SupplementRead): Promise<void> {
    const { id, ...body } = supplement;
    await enqueueWrite({
      call: { operation: 'saveSupplement', options: { path: { supplement_id: id }, body } },
      change: { listName: LIST_NAME, itemId: id, item: supplement },
      label: body.name,
    });
    playSaveHaptic();
  }

  function deleteSupplement({ id, name }: SupplementRead): Promise<void> {
    return enqueueWrite({
      call: { operation: 'deleteSupplement', options: { path: { supplement_id: id } } },
      change: { listName: LIST_NAME, itemId: id, item: null },
      label: name,
    });
  }

  return { saveSupplement, deleteSupplement };
}
