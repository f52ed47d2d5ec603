import groupBy from 'lodash/groupBy';

import { MEALS } from './logDays';
import { isDailySchedule, ISO_WEEKDAYS } from './supplementSchedule';
import type { Meal, SupplementRead } from '../api/generated';

/** iOS keeps at most 64 pending notifications per app, and drops the rest without an error. */
export const MAX_REMINDER_COUNT = 64;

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
export type Recurrence = ReminderTime & { weekday: number | null };
export type Reminder = { recurrence: Recurrence } & ({ meal: Meal } | { supplementNames: string[] });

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
      supplementNames: supplements
        .filter((supplement) => weekday === null || supplement.weekdays.includes(weekday))
        .map((supplement) => supplement.name),
    }))
    .filter(({ supplementNames }) => supplementNames.length > 0);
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
