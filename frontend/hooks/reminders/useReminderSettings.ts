import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccountData } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import type { ReminderSetting, ReminderSettings } from '../../domain/reminders';
import { showToast } from '../../services/feedback';

const STORAGE_KEY = 'reminders';
const SETTINGS_QUERY_KEY = ['reminderSettings'];
const PERMISSION_QUERY_KEY = ['notificationPermission'];

type SettingChange = { subject: string; setting: ReminderSetting };

type ReminderEditor = {
  saveSetting: (change: SettingChange) => void;
  /** True if the last change was dropped because permission was refused. */
  wasRefused: boolean;
};

/** The settings belong to this phone, like the notifications that they schedule. */
export function useReminderSettings(): UseQueryResult<ReminderSettings> {
  const { storage } = useAccountData();
  return useQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: async () => (await storage.settings.readValue<ReminderSettings>(STORAGE_KEY)) ?? {},
    networkMode: 'always',
    staleTime: 'static',
  });
}

/** Checks again on each return to the app, because the member can change it in the system settings. */
export function useNotificationPermission(): boolean | undefined {
  const { reminderScheduler } = useServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => reminderScheduler.hasPermission(),
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

/** Switching a reminder on is the only action that asks for permission. */
export function useReminderEditor(): ReminderEditor {
  const { t } = useTranslation(['supplements', 'errors']);
  const { storage } = useAccountData();
  const { reminderScheduler } = useServices();
  const queryClient = useQueryClient();

  async function applyChange({ subject, setting }: SettingChange): Promise<'saved' | 'refused'> {
    if (setting.isEnabled) {
      const isGranted = await reminderScheduler.requestPermission(t('reminders.title'));
      queryClient.setQueryData(PERMISSION_QUERY_KEY, isGranted);
      if (!isGranted) return 'refused';
    }
    const settings = {
      ...queryClient.getQueryData<ReminderSettings>(SETTINGS_QUERY_KEY),
      [subject]: setting,
    };
    await storage.settings.writeValue(STORAGE_KEY, settings);
    queryClient.setQueryData(SETTINGS_QUERY_KEY, settings);
    return 'saved';
  }

  const { mutate, data: outcome } = useMutation({
    mutationFn: applyChange,
    // Runs the changes in series, so that none overwrites another.
    scope: { id: STORAGE_KEY },
    onError: () => showToast(t('errors:unexpected')),
  });
  return { saveSetting: mutate, wasRefused: outcome === 'refused' };
}
