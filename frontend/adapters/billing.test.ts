import { billing } from './billing';

it('has no offers', async () => {
  expect(await billing.getOffers()).toEqual([]);
});

it('rejects a purchase', async () => {
  await expect(billing.buy('monthly')).rejects.toThrow('offerId must come from getOffers');
});

it('restores no receipt', async () => {
  expect(await billing.restore()).toBeNull();
});
