import { listLoggedSubjects, listReminders, MAX_REMINDER_COUNT, skipLoggedReminders } from './reminders';
import { buildLogEntry } from '../tests/factories';
import { buildSupplement } from '../tests/reportFactories';

const MORNING = { isEnabled: true, hour: 8, minute: 30 };
const b12 = buildSupplement({ id: 'b12', name: 'B12' });
const iron = buildSupplement({ id: 'iron', name: 'Iron', weekdays: [1, 4] });

it('lists nothing for disabled or absent settings', () => {
  expect(listReminders({ b12: { ...MORNING, isEnabled: false } }, [b12, iron])).toEqual([]);
});

it('uses one daily reminder for a daily supplement', () => {
  expect(listReminders({ b12: MORNING }, [b12])).toEqual([
    { recurrence: { hour: 8, minute: 30, weekday: null }, supplements: [b12] },
  ]);
});

it('uses one weekly reminder for each scheduled weekday', () => {
  expect(listReminders({ iron: MORNING }, [iron]).map(({ recurrence }) => recurrence.weekday)).toEqual([
    1, 4,
  ]);
});

it('merges the supplements that share a time', () => {
  const [monday, tuesday] = listReminders({ b12: MORNING, iron: MORNING }, [b12, iron]);

  expect([monday.supplements, tuesday.supplements]).toEqual([[b12, iron], [b12]]);
});

it('ignores the setting of a deleted supplement', () => {
  expect(listReminders({ b12: MORNING }, [])).toEqual([]);
});

it('lists doses before meals', () => {
  expect(listReminders({ lunch: MORNING, b12: MORNING }, [b12])).toMatchObject([
    { supplements: [b12] },
    { meal: 'lunch' },
  ]);
});

it('does not count a dose as its meal', () => {
  const dose = buildLogEntry({ meal: 'lunch', isSupplement: true, supplementId: 'b12' });

  expect(listLoggedSubjects({ lunch: MORNING, b12: MORNING }, [dose])).toEqual(['b12']);
});

describe('on a Monday with logged subjects', () => {
  const MONDAY = '2027-01-04';
  const BEFORE_REMINDERS = new Date(2027, 0, 4, 7);
  const NEXT_MONDAYS = [11, 18, 25].map((day) => new Date(2027, 0, day, 8, 30));

  /** Lists each reminder's date, or its weekday if it repeats. */
  function listTriggers(settings, loggedSubjects, now = BEFORE_REMINDERS) {
    const reminders = skipLoggedReminders(listReminders(settings, [b12, iron]), loggedSubjects, MONDAY, now);
    return reminders.map(({ onlyAt, recurrence }) => onlyAt ?? recurrence.weekday);
  }

  it.each(['lunch', 'b12'])('skips only today of the daily %s reminder', (subject) => {
    expect(listTriggers({ [subject]: MORNING }, [subject])).toEqual([2, 3, 4, 5, 6, 7, ...NEXT_MONDAYS]);
  });

  it('skips only today of a weekday schedule', () => {
    expect(listTriggers({ iron: MORNING }, ['iron'])).toEqual([...NEXT_MONDAYS, 4]);
  });

  it('keeps the daily reminder of another subject', () => {
    expect(listTriggers({ b12: MORNING }, ['lunch'])).toEqual([null]);
  });

  it('keeps the daily reminder once its time has passed', () => {
    expect(listTriggers({ b12: MORNING }, ['b12'], new Date(2027, 0, 4, 9))).toEqual([null]);
  });

  it('still reminds of the other supplement of a shared time', () => {
    const reminders = listReminders({ b12: MORNING, iron: MORNING }, [b12, iron]);

    expect(skipLoggedReminders(reminders, ['b12'], MONDAY, BEFORE_REMINDERS)).toContainEqual(
      expect.objectContaining({ onlyAt: new Date(2027, 0, 4, 8, 30), supplements: [iron] }),
    );
  });

  it('keeps a reminder whose replacements would exceed the limit', () => {
    const reminders = Array(MAX_REMINDER_COUNT - 1).fill(listReminders({ b12: MORNING }, [b12])[0]);

    expect(skipLoggedReminders(reminders, ['b12'], MONDAY, BEFORE_REMINDERS)).toEqual(reminders);
  });
});
