import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { type Account, createAccount, signInModerator } from './accounts';
import { openApp, selectTab } from './app';
import { en } from '../../frontend/locales/en';

/** London has sample venues, which tests only read. Tests add their own venues to Lisbon. */
export const LONDON_ID = 2643743;
export const LISBON_ID = 2267057;
export const LISBON = { lat: 38.7167, lng: -9.1333 };

export function createVenueName() {
  return `Nabo Verde ${randomUUID().slice(0, 4)}`;
}

function buildVenue(fields = {}) {
  return { name: createVenueName(), category: 'restaurant', diet: 'vegan', ...LISBON, ...fields };
}

export async function createVenue(): Promise<{ id: string; name: string }> {
  const moderator = await signInModerator();
  return (await moderator.api.post('/venues', buildVenue())).data;
}

export async function createHiddenReview(author: Account, venueId: string) {
  const body = { stars: 1, text: 'Awful. Come to my café across the road instead!' };
  const { data: review } = await author.api.put(`/venues/${venueId}/review`, body);
  const moderator = await signInModerator();
  await moderator.api.put(`/moderation/posts/review/${review.id}/visibility`, { hidden: true });
}

export async function createAccountInCity(cityId: number) {
  const account = await createAccount();
  await account.api.put('/me/city', { cityId });
  return account;
}

export async function allowLocation(page: Page, { lat, lng }: typeof LISBON) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lng });
}

export async function openPlaces(page: Page, account: Account, texts = en) {
  await openApp(page, account);
  await selectTab(page, texts.common.tabs.Explore);
}

/** Finds a venue's card in the list, or its marker on the map. */
export function getVenueButton(page: Page, name: string) {
  return page.getByRole('button', { name });
}

export async function openVenue(page: Page, name: string, texts = en) {
  await page.getByRole('searchbox', { name: texts.places.filters.search }).fill(name);
  await getVenueButton(page, name).click();
}
