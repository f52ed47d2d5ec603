import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationPermission, useReminderSettings } from './useReminderSettings';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import {
  listLoggedSubjects,
  listReminders,
  MAX_REMINDER_COUNT,
  type Reminder,
  skipLoggedReminders,
} from '../../domain/reminders';
import { showToast } from '../../services/feedback';
import { TODAY_LINK } from '../../services/links';
import type { ReminderNotification } from '../../services/reminderScheduler';
import { useLogDays } from '../log/useLogDays';
import { useToday } from '../shared/useClock';
import { useSupplements } from '../supplements/useSupplements';

function buildNotification(reminder: Reminder, t: TFunction<'supplements'>): ReminderNotification {
  const commonFields = { recurrence: reminder.recurrence, onlyAt: reminder.onlyAt, url: TODAY_LINK };
  if ('meal' in reminder) {
    return {
      ...commonFields,
      title: t(`reminders.mealTitles.${reminder.meal}`),
      body: t('reminders.mealBody'),
    };
  }
  const supplementNames = reminder.supplements.map(({ name }) => name);
  return {
    ...commonFields,
    title: t('reminders.doseTitle', { count: supplementNames.length }),
    body: supplementNames.join(', '),
  };
}

/** Keeps the phone's notifications in step with the settings, the supplements, the log and the language. */
export function useReminderScheduling(): void {
  const { t } = useTranslation('supplements');
  const { reminderScheduler } = useServices();
  const session = useSession();
  const settings = useReminderSettings().data;
  const supplements = useSupplements().items;
  const hasPermission = useNotificationPermission();
  const today = useToday();
  const entries = useLogDays(today, today).days[today];
  // A string, so that an entry that changes no reminder does not reschedule them.
  const loggedSubjectsKey = listLoggedSubjects(settings ?? {}, entries).join();

  // `t` is a new function after a language change.
  useEffect(() => {
    if (!settings || hasPermission === undefined) return;
    const reminders = hasPermission ? listReminders(settings, supplements).slice(0, MAX_REMINDER_COUNT) : [];
    const notifications = skipLoggedReminders(reminders, loggedSubjectsKey.split(','), today, new Date()).map(
      (reminder) => buildNotification(reminder, t),
    );
    reminderScheduler
      .replaceReminders(notifications, t('reminders.title'))
      .catch(() => showToast(t('reminders.schedulingFailed')));
  }, [hasPermission, loggedSubjectsKey, reminderScheduler, settings, supplements, t, today]);

  // Cancelling on unmount would be wrong: Android also unmounts the app when it destroys the activity.
  useEffect(
    () =>
      session.store.subscribe(({ user }) => {
        if (user === null) void reminderScheduler.cancelReminders();
      }),
    [reminderScheduler, session],
  );
}
