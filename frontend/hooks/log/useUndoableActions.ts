import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';

import { type EntryEdit, useLogActions } from './useLogActions';
import { useSingleFlight } from './useSingleFlight';
import type { LogEntryRead } from '../../api/generated';
import { showToast } from '../../services/feedback';
import { useFormatter } from '../shared/useFormatter';

type UndoableActions = {
  /** `entries` are newly logged for one meal. */
  announceAddedEntries: (entries: LogEntryRead[]) => void;
  editEntryWithUndo: (entry: LogEntryRead, edit: EntryEdit) => Promise<void>;
  deleteEntryWithUndo: (entry: LogEntryRead) => Promise<void>;
};

/** Log actions that show a toast with Undo. */
export function useUndoableActions(): UndoableActions {
  const { t } = useTranslation(['today', 'foods', 'common']);
  const { getName } = useFormatter();
  const { editEntry, deleteEntry, restoreEntry } = useLogActions();
  const runWrite = useSingleFlight();

  function offerUndo(message: string, undoChange: () => Promise<unknown>): void {
    showToast(message, { label: t('common:undo'), onPress: () => runWrite(undoChange) });
  }

  return {
    announceAddedEntries: (entries) =>
      offerUndo(t(`foods:addedTo.${entries[0].meal}`), () => Promise.all(entries.map(deleteEntry))),
    editEntryWithUndo: async (entry, edit) => {
      const editedEntry = await editEntry(entry, edit);
      offerUndo(t('entry.updated', { name: getName(editedEntry) }), () =>
        editEntry(editedEntry, pick(entry, Object.keys(edit))),
      );
    },
    deleteEntryWithUndo: async (entry) => {
      await deleteEntry(entry);
      offerUndo(t('entry.deleted', { name: getName(entry) }), () => restoreEntry(entry));
    },
  };
}
