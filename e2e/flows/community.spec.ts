import { API_URL } from '../environment';
import { createAccount, signInModerator } from '../support/accounts';
import {
  createUniqueTitle,
  expect,
  fillField,
  getVisibleText,
  openApp,
  pressButton,
  selectTab,
  test,
} from '../support/app';
import {
  addPhoto,
  createEvent,
  createThread,
  openReportedPosts,
  openSegment,
  openThread,
  reportPost,
  selectCity,
} from '../support/community';

const OSLO_ID = 3143244;

test('acceptance check 9: a third RSVP for two places is refused with "Event full"', async ({ page }) => {
  const guests = [await createAccount(), await createAccount()];
  const event = await createEvent(await createAccount(), guests, {
    title: createUniqueTitle('Supper'),
    capacity: 2,
    cityId: OSLO_ID,
  });
  await openApp(page, await createAccount());
  await openSegment(page, 'events');
  await pressButton(page, 'All cities');
  await selectCity(page, 'Oslo');
  await getVisibleText(page, event.title).click();

  await pressButton(page, 'RSVP');

  await expect(page.getByRole('alert')).toHaveText('Event full');
  expect((await guests[0].api.get(`/events/${event.id}`)).data.attendeeCount).toBe(2);
});

test('acceptance check 11: a third distinct report hides a thread from other members', async ({ page }) => {
  const title = createUniqueTitle('Miracle powder');
  const threadId = await createThread(await createAccount(), title);
  await reportPost('thread', threadId, ['spam', 'spam']);
  await openApp(page, await createAccount());
  await openThread(page, title);

  await pressButton(page, /^Options for/);
  await pressButton(page, 'Report');
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await pressButton(page, 'Send report');
  await pressButton(page, 'Go back');

  await expect(getVisibleText(page, 'No posts found')).toBeVisible();
  await expect((await createAccount()).api.get(`/threads/${threadId}`)).rejects.toMatchObject({
    status: 404,
  });
});

test('a draft with a photo survives a restart and is cleared by publishing', async ({ page }) => {
  await openApp(page, await createAccount());
  await openSegment(page, 'forum');
  await pressButton(page, 'New post');
  await fillField(page, 'Title', 'My first salad');
  await addPhoto(page);

  await page.reload();
  await openSegment(page, 'forum');
  await pressButton(page, 'New post');
  await pressButton(page, 'Publish');

  await expect(page.getByRole('heading', { name: 'My first salad' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open the photo' })).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'New post');
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeEmpty();
});

test('a server error keeps the reply, and Retry posts it once', async ({ page }) => {
  const account = await createAccount();
  const title = createUniqueTitle('Which lentils');
  const threadId = await createThread(account, title);
  await openApp(page, account);
  await openThread(page, title);
  await expect(getVisibleText(page, 'No replies yet')).toBeVisible();
  await page.route(
    `${API_URL}/threads/${threadId}/replies`,
    async (route) => route.fulfill({ response: await route.fetch(), status: 502, body: '' }),
    { times: 1 },
  );

  await fillField(page, 'Write a reply', 'Red ones');
  await pressButton(page, 'Send');
  await pressButton(page, 'Retry');

  await expect(page.getByRole('textbox', { name: 'Write a reply' })).toBeEmpty();
  expect((await account.api.get(`/threads/${threadId}`)).data.replyCount).toBe(1);
});

test('a member edits and deletes a thread from My posts', async ({ page }) => {
  const account = await createAccount();
  await createThread(account, 'A title with a typo');
  await openApp(page, account);
  await pressButton(page, 'Profile');
  await pressButton(page, 'My posts');
  await getVisibleText(page, 'A title with a typo').click();

  await pressButton(page, /^Options for/);
  await pressButton(page, 'Edit');
  await fillField(page, 'Title', 'A better title');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'A better title' })).toBeVisible();
  await pressButton(page, /^Options for/);
  await pressButton(page, 'Delete');
  await page
    .getByRole('dialog', { name: 'Delete this for good?' })
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(getVisibleText(page, 'Nothing here yet')).toBeVisible();
});

test('blocking a member removes their threads', async ({ page }) => {
  const title = createUniqueTitle('You are all wrong');
  await createThread(await createAccount({ displayName: 'Rex' }), title);
  await openApp(page, await createAccount());
  await openThread(page, title);

  await pressButton(page, /^Options for/);
  await pressButton(page, 'Block Rex');
  await pressButton(page, 'Block');

  await expect(getVisibleText(page, 'No posts found')).toBeVisible();
});

test('an organiser creates, edits and cancels an event in another time zone', async ({ page }) => {
  await openApp(page, await createAccount());
  await openSegment(page, 'events');
  await pressButton(page, 'New event');
  await fillField(page, 'Title', 'Ramen night');
  await pressButton(page, /^City:/);
  await selectCity(page, 'Tokyo');
  await fillField(page, 'Place', 'The station');
  await pressButton(page, 'Create event');

  await pressButton(page, 'Edit event');
  await fillField(page, 'Number of guests', '4');
  await pressButton(page, 'Save');
  await pressButton(page, 'Cancel event');
  await pressButton(page, 'Yes, cancel it');

  for (const text of ['18:30, Tokyo time', '0 of 4 places taken', 'Cancelled'])
    await expect(getVisibleText(page, text)).toBeVisible();
});

test('a moderator restores an automatically hidden thread from the queue', async ({ page }) => {
  const body = createUniqueTitle('A fair question');
  const threadId = await createThread(await createAccount(), 'Is honey vegan?', body);
  await reportPost('thread', threadId, ['spam', 'spam', 'other']);
  await openApp(page, await signInModerator());
  await openReportedPosts(page);

  await getVisibleText(page, body).click();
  await pressButton(page, 'Restore');
  await selectTab(page, 'Decided');

  await expect(getVisibleText(page, body)).toBeVisible();
  expect((await (await createAccount()).api.get(`/threads/${threadId}`)).data.hidden).toBe(false);
});

test('a moderator reads the reported text of a reply that was edited afterwards', async ({ page }) => {
  const [reportedBody, currentBody] = [createUniqueTitle('Buy my pans'), createUniqueTitle('Use more oil')];
  const author = await createAccount();
  const threadId = await createThread(author, 'Why does my tempeh stick?');
  const { data: reply } = await author.api.post(`/threads/${threadId}/replies`, { body: reportedBody });
  await reportPost('reply', reply.id, ['spam']);
  await author.api.put(`/replies/${reply.id}`, { body: currentBody });
  await openApp(page, await signInModerator());
  await openReportedPosts(page);

  await getVisibleText(page, reportedBody).click();

  await expect(getVisibleText(page, 'The author edited this after it was reported.')).toBeVisible();
  await expect(getVisibleText(page, reportedBody)).toBeVisible();
  await expect(getVisibleText(page, currentBody)).toBeVisible();
});
