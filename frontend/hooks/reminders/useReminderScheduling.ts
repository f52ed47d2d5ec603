import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationPermission, useReminderSettings } from './useReminderSettings';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { listReminders, MAX_REMINDER_COUNT, type Reminder } from '../../domain/reminders';
import { showToast } from '../../services/feedback';
import type { ReminderNotification } from '../../services/reminderScheduler';
import { useSupplements } from '../supplements/useSupplements';

function buildNotification(reminder: Reminder, t: TFunction<'supplements'>): ReminderNotification {
  const { recurrence } = reminder;
  if ('meal' in reminder) {
    return { recurrence, title: t(`reminders.mealTitles.${reminder.meal}`), body: t('reminders.mealBody') };
  }
  const { supplementNames } = reminder;
  return {
    recurrence,
    title: t('reminders.doseTitle', { count: supplementNames.length }),
    body: supplementNames.join(', '),
  };
}

/** Keeps the phone's notifications in step with the settings, the supplements and the language. */
export function useReminderScheduling(): void {
  const { t } = useTranslation('supplements');
  const { reminderScheduler } = useServices();
  const session = useSession();
  const settings = useReminderSettings().data;
  const supplements = useSupplements().items;
  const hasPermission = useNotificationPermission();

  // `t` is a new function after a language change.
  useEffect(() => {
    if (!settings || hasPermission === undefined) return;
    const reminders = hasPermission ? listReminders(settings, supplements).slice(0, MAX_REMINDER_COUNT) : [];
    const notifications = reminders.map((reminder) => buildNotification(reminder, t));
    reminderScheduler
      .replaceReminders(notifications, t('reminders.title'))
      .catch(() => showToast(t('reminders.schedulingFailed')));
  }, [hasPermission, reminderScheduler, settings, supplements, t]);

  // Cancelling on unmount would be wrong: Android also unmounts the app when it destroys the activity.
  useEffect(
    () =>
      session.store.subscribe(({ user }) => {
        if (user === null) void reminderScheduler.cancelReminders();
      }),
    [reminderScheduler, session],
  );
}
