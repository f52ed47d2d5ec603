import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { ShoppingListSections } from './ShoppingListSections';
import { toCalendarDate } from '../../domain/dates';
import { buildEnrolment } from '../../tests/planFactories';
import { renderInApp } from '../../tests/renderInApp';

// The progress bar animates on timers that outlive a test.
jest.mock('../ui/Progress');

async function renderList(id) {
  const enrolment = buildEnrolment({ id, startDate: toCalendarDate(new Date()) });
  await renderInApp(<ShoppingListSections enrolment={enrolment} />);
}

async function checkItem(name) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
  await screen.findByRole('checkbox', { name, checked: true });
}

function toggleThirdDay() {
  fireEvent.press(screen.getAllByRole('checkbox')[2]);
}

it('shares the unchecked items by aisle', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderList('enrolment-1');
  await checkItem('Onion: 3');

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(share).toHaveBeenCalledWith({ message: 'Shopping list\n\nBeans and lentils\n- Lentils: 200 g' });
});

it('unchecks an item when another day increases its amount', async () => {
  await renderList('enrolment-2');
  toggleThirdDay();
  await checkItem('Onion: 1');

  toggleThirdDay();

  expect(await screen.findByRole('checkbox', { name: 'Onion: 3' })).not.toBeChecked();
});
