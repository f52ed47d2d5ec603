import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PortionSheet } from './PortionSheet';
import { buildUser } from '../../tests/factories';
import { buildFood } from '../../tests/foodFactories';
import { renderInApp } from '../../tests/renderInApp';
import { stubApi } from '../../tests/stubApi';
import { loadQueue } from '../../tests/writeFactories';

const onSaved = jest.fn();

function renderSheet(foodFields = {}, userFields = {}) {
  onSaved.mockClear();
  const sheet = (
    <PortionSheet
      food={buildFood(foodFields)}
      date="2027-01-08"
      meal="lunch"
      onClose={jest.fn()}
      onSaved={onSaved}
    />
  );
  return renderInApp(sheet, { user: buildUser(userFields) });
}

function typeAmount(text) {
  fireEvent.changeText(screen.getByLabelText('Amount'), text);
}

function pressControl(label) {
  fireEvent.press(screen.getByLabelText(label));
}

async function saveAndListRequests() {
  pressControl('Add to lunch');
  await waitFor(() => expect(onSaved).toHaveBeenCalled());
  return (await loadQueue()).store.getState().writes.map((write) => write.call.options.body);
}

it('logs the default portion when nothing is changed', async () => {
  await renderSheet();
  expect(await saveAndListRequests()).toMatchObject([{ grams: 198, portion: { name: 'cup' } }]);
});

it('logs 2 tbsp of a 256 g cup as 32 g', async () => {
  await renderSheet({ portions: [{ name: 'cup', grams: 256 }] });
  typeAmount('2');
  pressControl('tbsp');
  expect(await saveAndListRequests()).toMatchObject([{ grams: 32 }]);
});

it('keeps the weight when the unit changes to grams', async () => {
  await renderSheet();
  pressControl('cup · 198 g');
  typeAmount('1 1/2');
  pressControl('grams');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('297');
});

it('shows 800 kcal for 2 servings of a 400 kcal recipe', async () => {
  await renderSheet({
    source: 'recipe',
    externalId: null,
    per100g: { kcal: 125 },
    portions: [{ name: 'serving', grams: 320 }],
  });
  typeAmount('2');
  expect(screen.getByLabelText('800 kcal')).toBeOnTheScreen();
});

it.each(['', '0', '-5', '5001', 'abc'])('refuses the amount %p', async (text) => {
  await renderSheet();
  typeAmount(text);
  pressControl('Add to lunch');
  expect(screen.getByText('Enter more than 0 and at most 5,000 g')).toBeOnTheScreen();
});

it('logs once for a double tap', async () => {
  await renderSheet();
  pressControl('Add to lunch');
  expect(await saveAndListRequests()).toHaveLength(1);
});

it("warns of the member's allergens only", async () => {
  await renderSheet({ allergens: ['gluten', 'soy'] }, { allergens: ['soy', 'nuts'] });
  expect(screen.getByText('Contains soy, which you avoid.')).toBeOnTheScreen();
});

it('shows a subscriber the shares of the daily targets', async () => {
  stubApi({
    'GET /me/targets/history': () => [{ effectiveDate: '2027-01-01', micro: { iron: { min: 18 } } }],
  });
  await renderSheet({ per100g: { iron: 9 }, portions: [] }, { isSubscriber: true });
  expect(await screen.findByText('Iron 50%')).toBeOnTheScreen();
});
