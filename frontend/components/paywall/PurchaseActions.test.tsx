import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PurchaseActions } from './PurchaseActions';
import { fakeBilling } from '../../../dev/billing.fake';
import { renderInApp } from '../../tests/renderInApp';

it('does not charge again when the server missed the first receipt', async () => {
  const billing = { ...fakeBilling, buy: jest.fn(fakeBilling.buy), restore: jest.fn(fakeBilling.restore) };
  const [offer] = await billing.getOffers();
  await renderInApp(<PurchaseActions offer={offer} />, { services: { billing } });
  fireEvent.press(screen.getByText(/^Buy for/));

  fireEvent.press(await screen.findByText('Retry', {}, { timeout: 10_000 }));

  await waitFor(() => expect(billing.restore).toHaveBeenCalled());
  expect(billing.buy).toHaveBeenCalledTimes(1);
});
