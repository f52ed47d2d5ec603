import { listReminders } from './reminders';
import { buildSupplement } from '../tests/reportFactories';

const MORNING = { isEnabled: true, hour: 8, minute: 30 };
const b12 = buildSupplement({ id: 'b12', name: 'B12' });
const iron = buildSupplement({ id: 'iron', name: 'Iron', weekdays: [1, 4] });

it('lists nothing for disabled or absent settings', () => {
  expect(listReminders({ b12: { ...MORNING, isEnabled: false } }, [b12, iron])).toEqual([]);
});

it('uses one daily reminder for a daily supplement', () => {
  expect(listReminders({ b12: MORNING }, [b12])).toEqual([
    { recurrence: { hour: 8, minute: 30, weekday: null }, supplementNames: ['B12'] },
  ]);
});

it('uses one weekly reminder for each scheduled weekday', () => {
  expect(listReminders({ iron: MORNING }, [iron]).map(({ recurrence }) => recurrence.weekday)).toEqual([
    1, 4,
  ]);
});

it('merges the supplements that share a time', () => {
  const [monday, tuesday] = listReminders({ b12: MORNING, iron: MORNING }, [b12, iron]);

  expect([monday.supplementNames, tuesday.supplementNames]).toEqual([['B12', 'Iron'], ['B12']]);
});

it('ignores the setting of a deleted supplement', () => {
  expect(listReminders({ b12: MORNING }, [])).toEqual([]);
});

it('lists doses before meals', () => {
  expect(listReminders({ lunch: MORNING, b12: MORNING }, [b12])).toMatchObject([
    { supplementNames: ['B12'] },
    { meal: 'lunch' },
  ]);
});
