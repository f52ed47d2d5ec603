import type { Page } from '@playwright/test';

import { createAccount, signInModerator } from '../support/accounts';
import {
  expect,
  fillField,
  getVisibleText,
  openApp,
  pressButton,
  saveScreenshot,
  setApiReachable,
  test,
} from '../support/app';
import {
  allowLocation,
  createAccountInCity,
  createHiddenReview,
  createVenue,
  createVenueName,
  getVenueButton,
  LISBON,
  LISBON_ID,
  LONDON_ID,
  openPlaces,
  openVenue,
} from '../support/places';

async function saveScreenshotAtText(page: Page, text: string, name: string) {
  await getVisibleText(page, text).last().scrollIntoViewIfNeeded();
  await saveScreenshot(page, `places-${name}`);
}

test('city choice, list and filters', async ({ page, texts }) => {
  const { places, cities, common } = texts;
  await openPlaces(page, await createAccount(), texts);
  await saveScreenshotAtText(page, 'Madrid', 'city-picker');
  await page.getByRole('searchbox').fill('Qqqq');
  await saveScreenshotAtText(page, cities.noResults, 'city-picker-empty');
  await pressButton(page, common.clear);
  await page.getByRole('dialog').getByRole('button', { name: places.location.use }).click();
  await saveScreenshotAtText(page, places.location.denied, 'location-denied');

  await pressButton(page, cities.pickerTitle);
  await pressButton(page, /^Madrid/);
  await expect(page.getByRole('status')).toBeHidden();
  await saveScreenshotAtText(page, 'La Huerta Alta', 'list');
  await pressButton(page, places.filters.title);
  await saveScreenshot(page, 'places-filters');
  await pressButton(page, common.done);
  await pressButton(page, places.form.cuisines);
  await saveScreenshotAtText(page, places.filters.anyCuisine, 'cuisines');
  await page.getByRole('menuitem', { name: places.filters.anyCuisine }).click();
  await page.getByRole('searchbox').fill('Qqqq');
  await saveScreenshotAtText(page, places.list.noMatches, 'list-empty');
  await setApiReachable(page, false);
  await page.getByRole('searchbox').fill('Miso');
  await saveScreenshotAtText(page, common.errorTitle, 'list-error');
});

test('map', async ({ page, context, texts }) => {
  const { places } = texts;
  await allowLocation(page, { lat: 51.5085, lng: -0.1257 });
  await openPlaces(page, await createAccount(), texts);
  await pressButton(page, places.map.title);
  await getVenueButton(page, 'Miso Moon').click();
  await saveScreenshotAtText(page, 'Miso Moon', 'map');
  await pressButton(page, 'Zoom out');
  await pressButton(page, 'Zoom out');
  await expect(page.getByRole('button', { name: /^\d+ / }).first()).toBeVisible();
  await context.setOffline(true);
  await saveScreenshotAtText(page, places.map.offline, 'map-offline');
});

test('venue and reviews', async ({ page, texts }) => {
  const { places, common } = texts;
  await openPlaces(page, await createAccountInCity(LONDON_ID), texts);
  await openVenue(page, 'The Sprouting Fork', texts);
  await saveScreenshotAtText(page, places.dietDescriptions.vegan, 'venue');
  await saveScreenshotAtText(page, places.reviews.title, 'venue-rating');
  await saveScreenshotAtText(page, places.osmCredit, 'venue-end');
  await pressButton(page, places.reviews.seeAll);
  await saveScreenshot(page, 'places-reviews');
  await pressButton(page, common.back);
  await pressButton(page, places.reviews.write);
  await page.getByRole('radio').nth(3).click();
  await pressButton(page, places.reviews.post);
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot(page, 'places-review-editor');
});

test('hidden review', async ({ page, texts }) => {
  const [account, venue] = await Promise.all([createAccountInCity(LISBON_ID), createVenue()]);
  await createHiddenReview(account, venue.id);
  await openPlaces(page, account, texts);
  await openVenue(page, venue.name, texts);
  await pressButton(page, texts.places.reviews.edit);
  await saveScreenshotAtText(page, texts.places.errors.review_hidden, 'review-editor-hidden');
});

test('sparse venue and suggestions', async ({ page, texts }) => {
  const { places, common } = texts;
  await openPlaces(page, await createAccountInCity(LONDON_ID), texts);
  await expect(getVenueButton(page, 'The Sprouting Fork')).toBeVisible();
  await pressButton(page, places.suggest.title);
  await saveScreenshot(page, 'places-suggest');
  await pressButton(page, common.back);
  await openVenue(page, 'The Allotment Table', texts);
  await saveScreenshotAtText(page, places.dietDescriptions.vegetarian, 'venue-sparse');
  await pressButton(page, places.closure.report);
  await saveScreenshot(page, 'places-closure-report');
});

test('moderation', async ({ page, texts }) => {
  const { places, common } = texts;
  const name = createVenueName();
  await openApp(page, await signInModerator());
  await pressButton(page, common.openProfile);
  await pressButton(page, /^Modera/);
  await pressButton(page, new RegExp(`^${places.queue.title}`));
  await saveScreenshotAtText(page, 'Tempeh Yard (sample)', 'queue');
  await pressButton(page, common.back);

  await pressButton(page, new RegExp(`^${places.editor.addTitle}`));
  await pressButton(page, common.save);
  await saveScreenshotAtText(page, places.form.invalidPosition, 'editor-invalid');
  await fillField(page, places.form.name, name);
  await fillField(page, places.form.coordinates, `${LISBON.lat}, ${LISBON.lng}`);
  await fillField(page, places.form.hours, 'All day');
  await pressButton(page, places.form.addCuisine);
  await page.getByRole('menuitem', { name: places.cuisines.african }).click();
  await pressButton(page, common.save);
  await saveScreenshotAtText(page, places.errors.invalid_hours, 'editor-hours');
  await fillField(page, places.form.hours, 'Mo-Fr 12:00-15:00');
  await pressButton(page, common.save);

  await pressButton(page, places.closure.close);
  await saveScreenshot(page, 'places-closure-confirmation');
  await pressButton(page, places.closure.confirm);
  await saveScreenshotAtText(page, places.venue.closedDown, 'venue-closed');
  await pressButton(page, common.back);
  await pressButton(page, new RegExp(`^${places.closure.listTitle}`));
  await expect(getVenueButton(page, 'Nabo Verde').first()).toBeVisible();
  await saveScreenshot(page, 'places-closed-list');
});
