import type { ReminderScheduler } from '../services/reminderScheduler';

export const reminderScheduler: ReminderScheduler = {};
