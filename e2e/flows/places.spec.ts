import { createAccount, signInModerator } from '../support/accounts';
import {
  expect,
  fillField,
  getVisibleText,
  openApp,
  pressButton,
  setApiReachable,
  test,
} from '../support/app';
import { submitCredentials } from '../support/onboarding';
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

const REVIEW = { stars: 5, text: 'The best turnips in town.' };

test('acceptance check 8: a second review edits the first', async ({ page }) => {
  const [account, venue] = await Promise.all([createAccountInCity(LISBON_ID), createVenue()]);
  await account.api.put(`/venues/${venue.id}/review`, REVIEW);
  await openPlaces(page, account);
  await openVenue(page, venue.name);

  await pressButton(page, 'Edit your review');
  await page.getByRole('radio', { name: '3 stars' }).click();
  await fillField(page, 'Your review', 'Less good on a second visit.');
  await pressButton(page, 'Save');

  await expect(page.getByLabel('3 stars: 1 review')).toBeVisible();
  await expect(getVisibleText(page, 'Less good on a second visit.')).toBeVisible();
  await expect(getVisibleText(page, REVIEW.text)).toBeHidden();
  await expect(getVisibleText(page, '1 review')).toBeVisible();
});

test('the editor says that a hidden review cannot be deleted', async ({ page }) => {
  const [account, venue] = await Promise.all([createAccountInCity(LISBON_ID), createVenue()]);
  await createHiddenReview(account, venue.id);
  await openPlaces(page, account);
  await openVenue(page, venue.name);

  await pressButton(page, 'Edit your review');

  await expect(page.getByText('can’t be deleted unless a moderator restores it')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete review' })).toBeHidden();
});

test('acceptance check 10: denied location opens the city picker', async ({ page }) => {
  await openPlaces(page, await createAccount());

  const picker = page.getByRole('dialog', { name: 'Choose a city' });
  await picker.getByRole('searchbox').fill('Londres');
  await picker.getByRole('button', { name: /^London United Kingdom \d+ places$/ }).click();

  await expect(getVenueButton(page, 'The Sprouting Fork')).toBeVisible();
});

test('acceptance check 12: account deletion ends sign-in and removes reviews', async ({
  page,
  browser,
  texts,
}) => {
  const [author, venue] = await Promise.all([createAccount(), createVenue()]);
  await author.api.put(`/venues/${venue.id}/review`, REVIEW);
  await openApp(page, author);

  await pressButton(page, 'Profile');
  await pressButton(page, 'Delete account');
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await pressButton(page, 'Delete my account');

  await pressButton(page, 'I already have an account');
  await submitCredentials(page, author.email);
  await expect(page.getByRole('alert')).toHaveText(texts.errors.invalid_credentials);

  const readerPage = await browser.newPage();
  await openPlaces(readerPage, await createAccountInCity(LISBON_ID));
  await openVenue(readerPage, venue.name);
  await expect(getVisibleText(readerPage, 'No reviews yet')).toBeVisible();
  await expect(getVisibleText(readerPage, REVIEW.text)).toBeHidden();
  await readerPage.close();
});

test('"Use my location" replaces the profile city', async ({ page }) => {
  await openPlaces(page, await createAccountInCity(LONDON_ID));
  await pressButton(page, 'London');
  await allowLocation(page, { lat: 52.5244, lng: 13.4105 });

  await pressButton(page, 'Use my location');

  await expect(getVenueButton(page, 'Blattwerk')).toContainText('300 m');
});

test('places with vegan options appear only with their switch', async ({ page }) => {
  await openPlaces(page, await createAccountInCity(LONDON_ID));
  await page.getByRole('checkbox', { name: 'Shops' }).click();
  await expect(getVenueButton(page, 'Sample place')).toHaveText([/Pantry/, /Bakehouse/]);

  await pressButton(page, 'Sort and filter');
  await page.getByRole('switch', { name: 'Places with vegan options' }).click();
  await pressButton(page, 'Done');

  await expect(getVenueButton(page, 'Sample place')).toHaveText([/Pantry/, /Bakehouse/, /Nettle & Nut/]);
});

test('a map marker opens a card that leads to the venue', async ({ page }) => {
  await openPlaces(page, await createAccountInCity(LONDON_ID));
  await pressButton(page, 'Map');

  await pressButton(page, 'Miso Moon, Vegan');
  await getVenueButton(page, 'Miso Moon Sample place').click();

  await expect(page.getByRole('heading', { name: 'Miso Moon' })).toBeVisible();
});

test('a failed review keeps its text and succeeds on Retry', async ({ page }) => {
  const venue = await createVenue();
  await openPlaces(page, await createAccountInCity(LISBON_ID));
  await openVenue(page, venue.name);
  await pressButton(page, 'Write review');
  await page.getByRole('radio', { name: '5 stars' }).click();
  await fillField(page, 'Your review', REVIEW.text);
  await setApiReachable(page, false);
  await pressButton(page, 'Post review');
  await expect(page.getByRole('alert')).toBeVisible();

  await setApiReachable(page, true);
  await pressButton(page, 'Retry');

  await expect(getVisibleText(page, '1 review')).toBeVisible();
  await expect(getVisibleText(page, REVIEW.text)).toBeVisible();
});

test('a member deletes their review', async ({ page }) => {
  const [account, venue] = await Promise.all([createAccountInCity(LISBON_ID), createVenue()]);
  await account.api.put(`/venues/${venue.id}/review`, REVIEW);
  await openPlaces(page, account);
  await openVenue(page, venue.name);

  await pressButton(page, 'Edit your review');
  await pressButton(page, 'Delete review');
  await pressButton(page, 'Delete');

  await expect(getVisibleText(page, 'No reviews yet')).toBeVisible();
});

test('a moderator adds the place that a member suggested', async ({ page, browser }) => {
  const name = createVenueName();
  await openPlaces(page, await createAccountInCity(LISBON_ID));
  await expect(page.getByRole('button', { name: 'Lisbon' })).toBeVisible();
  await page.getByRole('button', { name: 'Suggest a place' }).first().click();
  await fillField(page, 'Name', name);
  await pressButton(page, 'Send to moderators');
  await expect(page.getByRole('status')).toContainText('Thank you');

  const moderatorPage = await browser.newPage();
  await openApp(moderatorPage, await signInModerator());
  await pressButton(moderatorPage, 'Profile');
  await pressButton(moderatorPage, /^Moderation/);
  await pressButton(moderatorPage, /^Place suggestions/);
  const card = moderatorPage.getByRole('article').filter({ hasText: name });
  await card.getByRole('button', { name: 'Check and add' }).click();
  await fillField(moderatorPage, 'Opening hours', '24/7');
  await pressButton(moderatorPage, 'Save');

  await expect(moderatorPage.getByRole('heading', { name })).toBeVisible();
  await expect(getVisibleText(moderatorPage, 'Open 24 hours').first()).toBeVisible();
  await moderatorPage.close();
});

test('a place that a moderator closes leaves the list', async ({ page }) => {
  const venue = await createVenue();
  await allowLocation(page, LISBON);
  await openPlaces(page, await signInModerator());
  await openVenue(page, venue.name);

  await pressButton(page, 'Mark as closed');
  await pressButton(page, 'Yes, it has closed');
  await expect(getVisibleText(page, 'This place has closed down.')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getVisibleText(page, 'No places match')).toBeVisible();
});
