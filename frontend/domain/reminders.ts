import { addWeeks } from 'date-fns/addWeeks';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import groupBy from 'lodash/groupBy';
import range from 'lodash/range';

import type { CalendarDate } from './dates';
import { MEALS } from './logDays';
import { isDailySchedule, ISO_WEEKDAYS } from './supplementSchedule';
import type { LogEntryRead, Meal, SupplementRead } from '../api/generated';

/** iOS keeps at most 64 pending notifications per app, and drops the rest without an error. */
export const MAX_REMINDER_COUNT = 64;

/** For how many weeks a skipped weekday keeps its reminder if the app is not opened again. */
const DATED_WEEK_COUNT = 3;
const DEFAULT_DOSE_HOUR = 8;
const DEFAULT_MEAL_HOURS: Record<string, number | undefined> = {
  breakfast: 9,
  lunch: 14,
  snack: 17,
  dinner: 21,
} satisfies Record<Meal, number>;

/** A local time of day. */
type ReminderTime = { hour: number; minute: number };
export type ReminderSetting = ReminderTime & { isEnabled: boolean };
/** Keyed by subject: a meal, or the id of a supplement. */
export type ReminderSettings = Record<string, ReminderSetting | undefined>;

/** Repeats every week on the ISO `weekday`, or every day if that is null. */
type Recurrence = ReminderTime & { weekday: number | null };
/** With `onlyAt`, the reminder is that one occurrence of its recurrence. */
export type ReminderSchedule = { recurrence: Recurrence; onlyAt?: Date };
export type Reminder = ReminderSchedule & ({ meal: Meal } | { supplements: SupplementRead[] });

export function getReminderSetting(settings: ReminderSettings, subject: string): ReminderSetting {
  const defaultHour = DEFAULT_MEAL_HOURS[subject] ?? DEFAULT_DOSE_HOUR;
  return settings[subject] ?? { isEnabled: false, hour: defaultHour, minute: 0 };
}

function getReminderTime(settings: ReminderSettings, subject: string): ReminderTime {
  const { hour, minute } = getReminderSetting(settings, subject);
  return { hour, minute };
}

/** Supplements that share `time` share one notification a day. */
function listDoseReminders(supplements: SupplementRead[], time: ReminderTime): Reminder[] {
  const weekdays = supplements.every(({ weekdays }) => isDailySchedule(weekdays)) ? [null] : ISO_WEEKDAYS;
  return weekdays
    .map((weekday) => ({
      recurrence: { ...time, weekday },
      supplements: supplements.filter(
        (supplement) => weekday === null || supplement.weekdays.includes(weekday),
      ),
    }))
    .filter((reminder) => reminder.supplements.length > 0);
}

/** Lists the enabled reminders. Doses come first, so that they are kept if MAX_REMINDER_COUNT applies. */
export function listReminders(settings: ReminderSettings, supplements: SupplementRead[]): Reminder[] {
  const enabledSupplements = supplements.filter(({ id }) => settings[id]?.isEnabled);
  const supplementsByTime = groupBy(enabledSupplements, ({ id }) =>
    JSON.stringify(getReminderTime(settings, id)),
  );
  const doseReminders = Object.values(supplementsByTime).flatMap((group) =>
    listDoseReminders(group, getReminderTime(settings, group[0].id)),
  );
  const mealReminders = MEALS.filter((meal) => settings[meal]?.isEnabled).map((meal) => ({
    recurrence: { ...getReminderTime(settings, meal), weekday: null },
    meal,
  }));
  return [...doseReminders, ...mealReminders];
}

/** Lists the subjects that have an enabled reminder and are among `entries`. A dose is no meal. */
export function listLoggedSubjects(settings: ReminderSettings, entries: LogEntryRead[]): string[] {
  const subjects = entries.map((entry) => (entry.isSupplement ? entry.supplementId : entry.meal));
  return Object.keys(settings).filter(
    (subject) => settings[subject]?.isEnabled && subjects.includes(subject),
  );
}

/** Returns what is left of `reminder`: itself, a copy with fewer supplements, or null. */
function omitSubjects(reminder: Reminder, subjects: string[]): Reminder | null {
  if ('meal' in reminder) return subjects.includes(reminder.meal) ? null : reminder;
  const supplements = reminder.supplements.filter(({ id }) => !subjects.includes(id));
  if (supplements.length === 0) return null;
  return supplements.length === reminder.supplements.length ? reminder : { ...reminder, supplements };
}

/**
 * Neither platform can skip one occurrence of a repeating notification. The other weekdays therefore repeat
 * weekly, and the weekday of `occurrence` gets dated notifications from next week on.
 */
function omitOccurrence(reminder: Reminder, occurrence: Date): Reminder[] {
  const { recurrence } = reminder;
  const otherWeekdays =
    recurrence.weekday === null ? ISO_WEEKDAYS.filter((weekday) => weekday !== getISODay(occurrence)) : [];
  return [
    ...otherWeekdays.map((weekday) => ({ ...reminder, recurrence: { ...recurrence, weekday } })),
    ...range(1, DATED_WEEK_COUNT + 1).map((weekCount) => ({
      ...reminder,
      onlyAt: addWeeks(occurrence, weekCount),
    })),
  ];
}

/**
 * Leaves out the notifications that are still to come on `date` for `loggedSubjects`. A reminder stays as it
 * is if its replacements would exceed MAX_REMINDER_COUNT.
 */
export function skipLoggedReminders(
  reminders: Reminder[],
  loggedSubjects: string[],
  date: CalendarDate,
  now: Date,
): Reminder[] {
  let spareCount = MAX_REMINDER_COUNT - reminders.length;
  return reminders.flatMap((reminder) => {
    const { weekday, hour, minute } = reminder.recurrence;
    const occurrence = set(parseISO(date), { hours: hour, minutes: minute });
    const isPending = occurrence > now && (weekday === null || weekday === getISODay(occurrence));
    const remainder = omitSubjects(reminder, loggedSubjects);
    if (!isPending || remainder === reminder) return [reminder];

    const replacements = omitOccurrence(reminder, occurrence);
    if (remainder) replacements.push({ ...remainder, onlyAt: occurrence });
    const addedCount = replacements.length - 1;
    if (addedCount > spareCount) return [reminder];
    spareCount -= addedCount;
    return replacements;
  });
}
