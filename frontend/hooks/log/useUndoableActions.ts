import pick from 'lodash/pick';

import { type EntryEdit, useLogActions } from './useLogActions';
import type { LogEntryRead } from '../../api/generated';
import { i18n } from '../../locales/i18n';
import { useFormatter } from '../shared/useFormatter';
import { useUndoToast } from '../shared/useUndoToast';

type UndoableActions = {
  /** `entries` are newly logged for one meal. */
  announceAddedEntries: (entries: LogEntryRead[]) => void;
  editEntryWithUndo: (entry: LogEntryRead, edit: EntryEdit) => Promise<void>;
  deleteEntryWithUndo: (entry: LogEntryRead) => Promise<void>;
};

/** Log actions that show a toast with Undo. */
export function useUndoableActions(): UndoableActions {
  const { getName } = useFormatter();
  const { editEntry, deleteEntry, restoreEntry } = useLogActions();
  const showUndoToast = useUndoToast();

  return {
    announceAddedEntries: (entries) =>
      showUndoToast(i18n.t(`addedTo.${entries[0].meal}`, { ns: 'foods' }), () =>
        Promise.all(entries.map(deleteEntry)),
      ),
    editEntryWithUndo: async (entry, edit) => {
      const editedEntry = await editEntry(entry, edit);
      showUndoToast(i18n.t('entry.updated', { ns: 'today', name: getName(editedEntry) }), () =>
        editEntry(editedEntry, pick(entry, Object.keys(edit))),
      );
    },
    deleteEntryWithUndo: async (entry) => {
      await deleteEntry(entry);
      showUndoToast(i18n.t('entry.deleted', { ns: 'today', name: getName(entry) }), () =>
        restoreEntry(entry),
      );
    },
  };
}
