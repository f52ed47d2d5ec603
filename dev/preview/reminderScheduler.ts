import type { ReminderScheduler } from 'frontend/services/reminderScheduler';

export const reminderScheduler: ReminderScheduler = {};
