import { useTranslation } from 'react-i18next';

import { useSupplements } from './useSupplements';
import type { LogEntryRead, SupplementRead } from '../../api/generated';
import type { CalendarDate } from '../../domain/dates';
import { getMealForHour } from '../../domain/logDays';
import { listDueSupplements } from '../../domain/supplementSchedule';
import { useLogActions } from '../log/useLogActions';
import { useLogDays } from '../log/useLogDays';
import { useCurrentHour } from '../shared/useClock';
import { useSingleFlight } from '../shared/useSingleFlight';
import { useUndoToast } from '../shared/useUndoToast';

type DayDoses = { dueSupplements: SupplementRead[]; loggedDoses: LogEntryRead[] };

type DoseActions = {
  logDose: (supplement: SupplementRead, date: CalendarDate) => void;
  deleteDose: (entry: LogEntryRead) => void;
};

/** Nothing is due on a day that has not loaded, because its doses may already be logged. */
export function useDayDoses(date: CalendarDate): DayDoses {
  const supplements = useSupplements().items;
  const { days, isComplete } = useLogDays(date, date);
  return {
    dueSupplements: isComplete ? listDueSupplements(supplements, date, days[date]) : [],
    loggedDoses: days[date].filter((entry) => entry.isSupplement),
  };
}

/** Both actions offer Undo. */
export function useDoseActions(): DoseActions {
  const { t } = useTranslation('supplements');
  const { logNutrients, deleteEntry, restoreEntry } = useLogActions();
  const runWrite = useSingleFlight();
  const showUndoToast = useUndoToast();
  const meal = getMealForHour(useCurrentHour());

  return {
    logDose: ({ id, name, nutrients }, date) =>
      runWrite(async () => {
        const entry = await logNutrients({
          date,
          meal,
          name,
          nutrients,
          isSupplement: true,
          supplementId: id,
        });
        showUndoToast(t('dose.logged', { name }), () => deleteEntry(entry));
      }),
    deleteDose: (entry) =>
      runWrite(async () => {
        await deleteEntry(entry);
        showUndoToast(t('dose.removed', { name: entry.name }), () => restoreEntry(entry));
      }),
  };
}
