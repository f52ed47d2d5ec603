import type { Page } from '@playwright/test';

import { en } from '../../frontend/locales/en';
import { createAccount } from '../support/accounts';
import {
  createUniqueTitle,
  expect,
  fillField,
  getVisibleText,
  openApp,
  pressButton,
  test,
} from '../support/app';
import {
  addPhoto,
  createEvent,
  openChannel,
  openSegment,
  selectCity,
  sendMessages,
} from '../support/community';

const MADRID_ID = 3117735;

async function arrangeChannel(page: Page) {
  const organiser = await createAccount({ displayName: 'Lena Vogt' });
  const guest = await createAccount();
  const event = await createEvent(organiser, [guest]);
  await openApp(page, guest);
  return { organiser, guest, event };
}

test('unread counts rise live and clear after reading', async ({ page }) => {
  const { organiser, event } = await arrangeChannel(page);
  await openSegment(page, 'chat');
  await expect(getVisibleText(page, event.title)).toBeVisible();

  await sendMessages(organiser, event.chatChannelId, ['One', 'Two']);
  await page.getByLabel('2 unread messages').click();
  await expect(getVisibleText(page, 'Two')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
});

test('unread counts rise live for an event that was joined on an open socket', async ({ page }) => {
  const organiser = await createAccount();
  const event = await createEvent(organiser, [], { title: createUniqueTitle('Tapas'), cityId: MADRID_ID });
  await openApp(page, await createAccount());
  await openSegment(page, 'events');
  await pressButton(page, 'All cities');
  await selectCity(page, 'Madrid');
  await getVisibleText(page, event.title).click();
  await pressButton(page, 'RSVP');
  await expect(getVisibleText(page, en.community.events.openChat)).toBeVisible();
  await pressButton(page, 'Back');
  await openSegment(page, 'chat');
  await expect(getVisibleText(page, en.community.chat.eventDescription)).toBeVisible();

  await sendMessages(organiser, event.chatChannelId, ['Welcome']);

  await expect(page.getByRole('tab', { name: 'Chat · 1' })).toBeVisible();
});

test('a message above the length limit stays whole and cannot be sent', async ({ page }) => {
  const { event } = await arrangeChannel(page);
  await openChannel(page, event.title);

  await fillField(page, 'Message', 'a'.repeat(2001));

  await expect(getVisibleText(page, 'Use at most 2,000 characters')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('older history loads without moving the visible messages', async ({ page }) => {
  const { organiser, event } = await arrangeChannel(page);
  await sendMessages(
    organiser,
    event.chatChannelId,
    Array.from({ length: 90 }, (_, index) => `Number ${index + 1}`),
  );
  await openChannel(page, event.title);
  const list = page.getByRole('log');
  await expect(getVisibleText(page, 'Number 90')).toBeInViewport();
  const firstPageHeight = await list.evaluate((element) => element.scrollHeight);

  await list.hover();
  await expect(async () => {
    await page.mouse.wheel(0, -400);
    await expect(getVisibleText(page, 'Number 43')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await expect
    .poll(() => list.evaluate((element) => element.scrollHeight))
    .toBeGreaterThan(firstPageHeight * 1.5);
  await expect(getVisibleText(page, 'Number 43')).toBeInViewport();
});

test('going offline disables send, and reconnecting fills the gap', async ({ page, context }) => {
  const { organiser, event } = await arrangeChannel(page);
  await openChannel(page, event.title);
  await fillField(page, 'Message', 'Anyone there?');

  await context.setOffline(true);
  await expect(getVisibleText(page, /^You’re offline/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
  await sendMessages(organiser, event.chatChannelId, ['You missed this']);
  await context.setOffline(false);

  await expect(getVisibleText(page, 'You missed this')).toBeVisible();
});

test('the newest message stays visible when the list shrinks', async ({ page }) => {
  const { organiser, event } = await arrangeChannel(page);
  await sendMessages(organiser, event.chatChannelId, [...Array(20).fill('Earlier'), 'Newest']);
  await openChannel(page, event.title);
  await expect(getVisibleText(page, 'Newest')).toBeInViewport();

  await page.setViewportSize({ width: 390, height: 500 });

  await expect(getVisibleText(page, 'Newest')).toBeInViewport();
});

test('three reports remove a message from an open chat', async ({ page }) => {
  const { organiser, event } = await arrangeChannel(page);
  const [targetId] = await sendMessages(organiser, event.chatChannelId, ['Buy my powder']);
  await openChannel(page, event.title);
  await expect(getVisibleText(page, 'Buy my powder')).toBeVisible();

  for (const reporter of await Promise.all([createAccount(), createAccount(), createAccount()])) {
    await reporter.api.put(`/events/${event.id}/rsvp`);
    await reporter.api.post('/reports', { targetType: 'message', targetId, reason: 'spam' });
  }

  await expect(getVisibleText(page, 'Buy my powder')).toBeHidden();
});

test('a cancelled RSVP closes the open event chat', async ({ page }) => {
  const { guest, event } = await arrangeChannel(page);
  await openChannel(page, event.title);

  await guest.api.delete(`/events/${event.id}/rsvp`);

  await expect(getVisibleText(page, 'You can’t open this chat')).toBeVisible();
});

test('a revoked token signs an open chat out', async ({ page }) => {
  const { organiser, guest, event } = await arrangeChannel(page);
  await openChannel(page, event.title);

  await guest.api.post('/auth/logout');
  await sendMessages(organiser, event.chatChannelId, ['Members only']);

  await expect(getVisibleText(page, 'Please sign in again.')).toBeVisible();
});

test('a member sends a photo', async ({ page }) => {
  const { organiser, event } = await arrangeChannel(page);
  await openChannel(page, event.title);

  await addPhoto(page);
  await pressButton(page, 'Send');

  await expect(page.getByRole('button', { name: 'Open the photo' })).toBeVisible();
  await expect
    .poll(
      async () => (await organiser.api.get(`/channels/${event.chatChannelId}`)).data.lastMessage?.imageUrl,
    )
    .toMatch(/^\/images\//);
});
