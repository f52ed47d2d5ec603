import type { Page } from '@playwright/test';
import { addDays } from 'date-fns';
import { io } from 'socket.io-client';

import { type Account, createAccount } from './accounts';
import { choosePhoto, expect, fillField, getVisibleText, pressButton, selectTab } from './app';
import { en } from '../../frontend/locales/en';
import { API_URL } from '../environment';

const BERLIN_ID = 2950159;

export async function createThread(author: Account, title: string, body = 'Any advice is welcome.') {
  return (await author.api.post('/threads', { category: 'questions', title, body })).data.id as string;
}

export async function reportPost(targetType: string, targetId: string, reasons: string[]) {
  for (const reason of reasons)
    await (await createAccount()).api.post('/reports', { targetType, targetId, reason });
}

/** An event's channel gives a test a chat of its own. */
export async function createEvent(organiser: Account, guests: Account[], fields = {}) {
  const { data: event } = await organiser.api.post('/events', {
    title: 'Picnic by the canal',
    cityId: BERLIN_ID,
    place: 'The lawn by the bridge',
    startsAt: addDays(new Date(), 2),
    capacity: 8,
    ...fields,
  });
  for (const guest of guests) await guest.api.put(`/events/${event.id}/rsvp`);
  return event as { id: string; title: string; chatChannelId: string };
}

export async function sendMessages(author: Account, channelId: string, texts: string[]) {
  const socket = io(API_URL, { transports: ['websocket'], forceNew: true, auth: { token: author.token } });
  const messageIds: string[] = [];
  for (const text of texts)
    messageIds.push((await socket.emitWithAck('message', { channelId, text })).data.id);
  socket.disconnect();
  return messageIds;
}

export async function openSegment(page: Page, segment: keyof typeof en.community.segments, texts = en) {
  await selectTab(page, texts.common.tabs.Community);
  await page.getByRole('tab', { name: texts.community.segments[segment] }).click();
}

export async function openChannel(page: Page, name: string, texts = en) {
  await openSegment(page, 'chat', texts);
  await getVisibleText(page, name).click();
  await expect(page.getByRole('button', { name: texts.images.add })).toBeEnabled();
}

export async function openThread(page: Page, title: string, texts = en) {
  await openSegment(page, 'forum', texts);
  const searchResponse = page.waitForResponse(/\/threads\?.*q=[^&]/);
  await page.getByRole('searchbox').fill(title);
  await searchResponse;
  await getVisibleText(page, title).click();
}

export async function openReportedPosts(page: Page, texts = en) {
  await pressButton(page, texts.common.openProfile);
  await pressButton(page, new RegExp(`^${texts.moderation.title}`));
  await pressButton(page, new RegExp(`^${texts.community.moderation.title}`));
}

export async function submitMessage(page: Page, text: string) {
  await fillField(page, 'Message', text);
  await pressButton(page, 'Send');
}

export async function selectCity(page: Page, name: string) {
  const sheet = page.getByRole('dialog');
  const searchResponse = page.waitForResponse(/\/cities\?q=[^&]/);
  await sheet.getByRole('searchbox').fill(name);
  await searchResponse;
  await sheet.getByText(name, { exact: true }).first().click();
}

/** Uses the photo of a sample thread. */
export async function addPhoto(page: Page, texts = en) {
  const { api } = await createAccount();
  const { data: threads } = await api.get('/threads', { params: { q: 'tofu crispy' } });
  const { data: buffer } = await api.get(threads.items[0].imageUrl, { responseType: 'arraybuffer' });
  await choosePhoto(page, buffer, texts);
}
