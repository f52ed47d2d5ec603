import { v4 as createUuid } from 'uuid';

import type {
  FoodRead,
  LogEntryCreate,
  LogEntryRead,
  LogEntryUpdate,
  Meal,
  Portion,
} from '../../api/generated';
import type { ApiCall } from '../../api/operations';
import { useAccountData } from '../../context/AccountContext';
import type { CalendarDate } from '../../domain/dates';
import { isFoodEntry } from '../../domain/foods';
import { LOG_LIST_NAME } from '../../domain/logDays';
import { type NutrientAmounts, scaleAmounts } from '../../domain/nutrients';
import { playSaveHaptic } from '../../services/feedback';
import { useFormatter } from '../shared/useFormatter';
import { useEnqueueWrite } from '../shared/useWriteQueue';

/** What the app needs to log a food or a recipe offline. */
type LoggableFood = Pick<FoodRead, 'id' | 'name' | 'nameEs' | 'thumbnail' | 'per100g' | 'unknownKcalShares'>;

export type EntrySlot = { date: CalendarDate; meal: Meal };
type FoodEntryInput = EntrySlot & {
  /** A whole FoodRead is also kept for offline search. */
  food: LoggableFood | FoodRead;
  grams: number;
  portion?: Portion | null;
  planDayRef?: string;
};
type NutrientEntryInput = EntrySlot & {
  name: string;
  nutrients: NutrientAmounts;
  isSupplement?: boolean;
  supplementId?: string | null;
};
export type EntryEdit = Partial<Pick<LogEntryRead, keyof LogEntryUpdate>>;

type LogActions = {
  logFood: (input: FoodEntryInput) => Promise<LogEntryRead>;
  /** Logs a supplement dose or a quick add. */
  logNutrients: (input: NutrientEntryInput) => Promise<LogEntryRead>;
  /** Logs the same food and amount, or the same nutrients, as a new entry. */
  copyEntry: (entry: LogEntryRead, slot: EntrySlot) => Promise<LogEntryRead>;
  editEntry: (entry: LogEntryRead, edit: EntryEdit) => Promise<LogEntryRead>;
  deleteEntry: (entry: LogEntryRead) => Promise<void>;
  restoreEntry: (entry: LogEntryRead) => Promise<void>;
};

const ENTRY_DEFAULTS = {
  foodId: null,
  grams: null,
  portion: null,
  nameEs: null,
  thumbnail: null,
  isSupplement: false,
  supplementId: null,
  planDayRef: null,
};

function applyEdit(entry: LogEntryRead, edit: EntryEdit): LogEntryRead {
  if (!edit.grams || !entry.grams) return { ...entry, ...edit };
  return {
    ...entry,
    portion: null,
    ...edit,
    nutrients: scaleAmounts(entry.nutrients, edit.grams / entry.grams),
  };
}

/** Each action shows at once with a provisional snapshot, and goes to the server through the write queue. */
export function useLogActions(): LogActions {
  const enqueueWrite = useEnqueueWrite();
  const { foodCache } = useAccountData();
  const { getName } = useFormatter();

  async function enqueueChange(call: ApiCall, entry: LogEntryRead, item: LogEntryRead | null): Promise<void> {
    await enqueueWrite({
      call,
      change: { listName: LOG_LIST_NAME, itemId: entry.id, item },
      label: getName(entry),
    });
    playSaveHaptic();
  }

  async function createEntry(
    fields: Omit<LogEntryCreate, 'id'>,
    snapshot: Pick<LogEntryRead, 'name' | 'nutrients'> &
      Partial<Pick<LogEntryRead, 'nameEs' | 'thumbnail' | 'unknownKcalShares'>>,
  ): Promise<LogEntryRead> {
    const body = { ...fields, id: createUuid() };
    const entry = { ...ENTRY_DEFAULTS, ...body, ...snapshot, createdAt: new Date().toISOString() };
    await enqueueChange({ operation: 'createLogEntry', options: { body } }, entry, entry);
    return entry;
  }

  async function logFood({ food, ...fields }: FoodEntryInput): Promise<LogEntryRead> {
    const { id, name, nameEs, thumbnail, per100g, unknownKcalShares } = food;
    const nutrients = scaleAmounts(per100g, fields.grams / 100);
    const entry = await createEntry(
      { ...fields, foodId: id },
      { name, nameEs, thumbnail, nutrients, unknownKcalShares },
    );
    if ('searchRank' in food) void foodCache.saveLoggedFood(food);
    return entry;
  }

  function copyEntry(entry: LogEntryRead, slot: EntrySlot): Promise<LogEntryRead> {
    const { foodId, grams, portion, name, nameEs, thumbnail, nutrients, unknownKcalShares } = entry;
    const fields = isFoodEntry(entry) ? { foodId, grams, portion } : { name, nutrients };
    return createEntry({ ...slot, ...fields }, { name, nameEs, thumbnail, nutrients, unknownKcalShares });
  }

  async function editEntry(entry: LogEntryRead, edit: EntryEdit): Promise<LogEntryRead> {
    const editedEntry = applyEdit(entry, edit);
    const options = { path: { entry_id: entry.id }, body: edit };
    await enqueueChange({ operation: 'updateLogEntry', options }, entry, editedEntry);
    return editedEntry;
  }

  return {
    logFood,
    copyEntry,
    logNutrients: (fields) => createEntry(fields, { name: fields.name, nutrients: fields.nutrients }),
    editEntry,
    deleteEntry: (entry) =>
      enqueueChange({ operation: 'deleteLogEntry', options: { path: { entry_id: entry.id } } }, entry, null),
    restoreEntry: (entry) =>
      enqueueChange(
        { operation: 'restoreLogEntry', options: { path: { entry_id: entry.id } } },
        entry,
        entry,
      ),
  };
}
