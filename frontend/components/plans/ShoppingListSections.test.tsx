import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { ShoppingListSections } from './ShoppingListSections';
import { addCalendarDays, toCalendarDate } from '../../domain/dates';
import { getAccountStorage } from '../../storage/accountStorage';
import { buildUser } from '../../tests/factories';
import { buildEnrolment } from '../../tests/planFactories';
import { renderInApp } from '../../tests/renderInApp';

// The progress bar animates on timers that outlive a test.
jest.mock('../ui/Progress');

async function renderList(id, user) {
  const enrolment = buildEnrolment({ id, startDate: toCalendarDate(new Date()) });
  await renderInApp(<ShoppingListSections enrolment={enrolment} />, { user });
}

async function checkItem(name) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
  await screen.findByRole('checkbox', { name, checked: true });
}

function toggleThirdDay() {
  fireEvent.press(screen.getAllByRole('checkbox')[2]);
}

it('shares the unchecked items by aisle, with staples last', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderList('enrolment-1');
  await checkItem('Onion: 3');

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(share).toHaveBeenCalledWith({
    message:
      'Shopping list\n\nBeans and lentils\n- Lentils: 200 g\n\nCheck your cupboard\n\nSpices\n- Cumin: 1 tsp',
  });
});

it('unchecks an item when another day increases its amount', async () => {
  await renderList('enrolment-2');
  toggleThirdDay();
  await checkItem('Onion: 1');

  toggleThirdDay();

  expect(await screen.findByRole('checkbox', { name: 'Onion: 3' })).not.toBeChecked();
});

it('keeps the ticks but drops the ingredients of days that have passed', async () => {
  const data = { enrolmentId: 'enrolment-5', chosenDays: [1, 2, 3], checkedGrams: { onion: 250 } };
  await getAccountStorage(buildUser().id)
    .settings.createScope('query')
    .writeValue('["shoppingList"]', { queryKey: ['shoppingList'], data, updatedAt: 1 });
  const startDate = addCalendarDays(toCalendarDate(new Date()), -2);

  await renderInApp(<ShoppingListSections enrolment={buildEnrolment({ id: data.enrolmentId, startDate })} />);

  expect(await screen.findByRole('checkbox', { name: 'Onion: 2' })).toBeChecked();
  expect(screen.getByText('All done')).toBeOnTheScreen();
});

it('checks only the staples with "Tick all"', async () => {
  await renderList('enrolment-3');

  fireEvent.press(await screen.findByRole('button', { name: 'Tick all' }));

  expect(await screen.findByRole('checkbox', { name: /: /, checked: true })).toHaveAccessibleName(/^Cumin/);
});

it('shows weights in ounces to a member with imperial units', async () => {
  await renderList('enrolment-4', buildUser({ unitSystem: 'imperial' }));

  expect(await screen.findByRole('checkbox', { name: 'Lentils: 7 oz' })).toBeOnTheScreen();
});
