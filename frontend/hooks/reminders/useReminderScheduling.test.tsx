import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Button } from 'react-native';

import { useReminderScheduling } from './useReminderScheduling';
import { useSession } from '../../context/SessionContext';
import { i18n } from '../../locales/i18n';
import { getAccountStorage } from '../../storage/accountStorage';
import { buildLogEntry } from '../../tests/factories';
import { renderInApp } from '../../tests/renderInApp';
import { buildSupplement } from '../../tests/reportFactories';
import { stubApi } from '../../tests/stubApi';

function SchedulingHost() {
  const session = useSession();
  useReminderScheduling();
  return <Button title="Sign out" onPress={() => session.endSession()} />;
}

/** Enables a reminder for each supplement, each at its own time. */
async function renderScheduling(supplements = [buildSupplement()], entries = []) {
  const scheduler = {
    notifications: [],
    hasPermission: async () => true,
    requestPermission: jest.fn(),
    replaceReminders: async (notifications) => Object.assign(scheduler, { notifications }),
    cancelReminders: async () => Object.assign(scheduler, { notifications: [] }),
  };
  const settings = supplements.map(({ id }, minute) => [id, { isEnabled: true, hour: 8, minute }]);
  await getAccountStorage('user-1').settings.writeValue('reminders', Object.fromEntries(settings));
  stubApi({ 'GET /me/supplements': () => supplements, 'GET /log-entries': () => entries });
  await renderInApp(<SchedulingHost />, { services: { reminderScheduler: scheduler } });
  await waitFor(() => expect(scheduler.notifications).not.toEqual([]), { timeout: 30_000 });
  return scheduler;
}

afterEach(() => jest.useRealTimers());

it('schedules stored reminders without asking for permission', async () => {
  const scheduler = await renderScheduling();

  expect(scheduler.notifications).toMatchObject([{ title: 'Time for your supplement', body: 'Vitamin B12' }]);
  expect(scheduler.requestPermission).not.toHaveBeenCalled();
});

it("skips today's reminder of a dose that is already logged", async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 7), advanceTimers: true });
  const supplement = buildSupplement();
  const dose = buildLogEntry({ date: '2027-01-08', isSupplement: true, supplementId: supplement.id });

  const scheduler = await renderScheduling([supplement], [dose]);

  await waitFor(() =>
    expect(scheduler.notifications.find(({ onlyAt }) => onlyAt)?.onlyAt).toEqual(new Date(2027, 0, 15, 8)),
  );
});

it('reschedules after a language change', async () => {
  const scheduler = await renderScheduling();

  await act(() => i18n.changeLanguage('es'));

  expect(scheduler.notifications).toMatchObject([{ title: 'Es la hora de tu suplemento' }]);
});

it('schedules at most 64 notifications', async () => {
  const supplements = Array.from({ length: 20 }, (_, index) =>
    buildSupplement({ id: `supplement-${index}`, weekdays: [1, 2, 3, 4] }),
  );

  expect((await renderScheduling(supplements)).notifications).toHaveLength(64);
});

it('cancels the reminders at sign-out', async () => {
  const scheduler = await renderScheduling();

  await act(async () => fireEvent.press(screen.getByRole('button')));

  expect(scheduler.notifications).toEqual([]);
});

it('keeps the reminders when the app unmounts', async () => {
  const scheduler = await renderScheduling();

  screen.unmount();

  expect(scheduler.notifications).toHaveLength(1);
});
