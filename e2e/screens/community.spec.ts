import type { Page } from '@playwright/test';

import type { en } from '../../frontend/locales/en';
import { API_URL } from '../environment';
import { createAccount, signInModerator } from '../support/accounts';
import {
  expect,
  fillField,
  getVisibleText,
  openApp,
  pressButton,
  saveScreenshot,
  selectTab,
  test,
} from '../support/app';
import {
  addPhoto,
  createEvent,
  openChannel,
  openReportedPosts,
  openSegment,
  openThread,
  reportPost,
  createThread,
  selectCity,
  sendMessages,
} from '../support/community';

async function saveLoadedScreenshot(page: Page, name: string) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await saveScreenshot(page, `community-${name}`);
}

function openPostOptions(page: Page, texts: typeof en, authorName: string) {
  return page
    .getByRole('button', { name: texts.community.post.actions.replace('{{name}}', authorName) })
    .first()
    .click();
}

test('forum', async ({ page, texts }) => {
  const { common, community } = texts;
  await openApp(page, await createAccount());
  await openSegment(page, 'forum', texts);
  await saveLoadedScreenshot(page, 'forum');
  await pressButton(page, community.rules.title);
  await saveLoadedScreenshot(page, 'rules');
  await pressButton(page, common.back);
  await page.getByRole('searchbox').fill('xylophone');
  await expect(getVisibleText(page, community.forum.noResultsTitle)).toBeVisible();
  await saveLoadedScreenshot(page, 'forum-no-results');

  await pressButton(page, community.forum.newPost);
  await fillField(page, community.composer.title, 'Hi');
  await pressButton(page, common.back);
  await pressButton(page, community.forum.newPost);
  await pressButton(page, community.composer.publish);
  await saveLoadedScreenshot(page, 'composer');
  await fillField(page, community.composer.title, 'The bowl that converted my dad');
  await addPhoto(page, texts);
  await pressButton(page, community.composer.publish);
  await expect(getVisibleText(page, community.thread.noRepliesTitle)).toBeVisible();
  await saveLoadedScreenshot(page, 'thread-new');
  await pressButton(page, community.post.openPhoto);
  await saveLoadedScreenshot(page, 'photo');
  await pressButton(page, common.back);
  await pressButton(page, common.back);

  await openThread(page, 'B12 every day or once a week?', texts);
  await saveLoadedScreenshot(page, 'thread');
  await openPostOptions(page, texts, 'Sam Okafor');
  await saveLoadedScreenshot(page, 'post-options');
  await pressButton(page, community.post.report);
  await page.getByRole('radio', { name: community.report.reasons.spam }).click();
  await saveLoadedScreenshot(page, 'report');
});

test('chat', async ({ page, context, texts }) => {
  const { community } = texts;
  const [lena, account] = [await createAccount({ displayName: 'Lena Vogt' }), await createAccount()];
  const moderator = await signInModerator();
  const { title, chatChannelId } = await createEvent(lena, [account]);
  await sendMessages(lena, chatChannelId, [
    'The forecast says sun!',
    'I’ll bring two blankets and a big flask of tea. Who has cups?',
  ]);
  const [, hiddenId] = await sendMessages(account, chatChannelId, [
    'I do, and I’ll bake focaccia',
    'I also sell blenders',
  ]);
  await moderator.api.put(`/moderation/posts/message/${hiddenId}/visibility`, { hidden: true });
  await sendMessages(lena, chatChannelId, ['Perfect']);
  await openApp(page, account);
  await openSegment(page, 'chat', texts);
  await saveLoadedScreenshot(page, 'channels');
  await getVisibleText(page, community.chat.findCity).click();
  await selectCity(page, 'Oslo');
  await expect(getVisibleText(page, community.chat.emptyTitle)).toBeVisible();
  await saveLoadedScreenshot(page, 'channel-empty');
  await pressButton(page, community.chat.options);
  await saveLoadedScreenshot(page, 'channel-options');
  await pressButton(page, community.chat.leave);

  await openChannel(page, title, texts);
  await addPhoto(page, texts);
  await fillField(page, community.chat.placeholder, 'And a big bowl of this');
  await saveLoadedScreenshot(page, 'channel-attachment');
  await pressButton(page, community.post.send);
  await saveLoadedScreenshot(page, 'channel');
  await context.setOffline(true);
  await saveLoadedScreenshot(page, 'channel-offline');
  await context.setOffline(false);
  await fillField(page, community.chat.placeholder, 'Half price today');
  await expect(page.getByRole('button', { name: community.post.send })).toBeEnabled();
  await moderator.api.put(`/moderation/suspensions/${account.id}`, { dayCount: 7, reason: 'Advertising' });
  await pressButton(page, community.post.send);
  await saveLoadedScreenshot(page, 'channel-send-failed');
  await page.reload();
  await openSegment(page, 'chat', texts);
  await getVisibleText(page, title).click();
  await saveLoadedScreenshot(page, 'channel-suspended');
  await moderator.api.put(`/moderation/channels/${chatChannelId}/visibility`, { hidden: true });
  await expect(getVisibleText(page, community.errors.channel_hidden)).toBeVisible();
  await saveLoadedScreenshot(page, 'channel-hidden');
});

test('events', async ({ page, texts }) => {
  const { common, community } = texts;
  await openApp(page, await createAccount());
  await openSegment(page, 'events', texts);
  await saveLoadedScreenshot(page, 'events');
  await pressButton(page, community.events.everywhere);
  await selectCity(page, 'Madrid');
  await getVisibleText(page, 'Ruta de tapas veganas').click();
  await saveLoadedScreenshot(page, 'event');
  await pressButton(page, community.events.rsvp);
  await expect(getVisibleText(page, community.events.openChat)).toBeVisible();
  await saveLoadedScreenshot(page, 'event-attending');
  await pressButton(page, community.events.cancelRsvp);
  await pressButton(page, community.events.cancelRsvpConfirm);
  await expect(getVisibleText(page, community.events.rsvp)).toBeVisible();
  await pressButton(page, common.back);
  await page.getByRole('checkbox', { name: community.events.mine }).click();
  await saveLoadedScreenshot(page, 'events-empty');
  await pressButton(page, community.events.create);
  await saveLoadedScreenshot(page, 'event-editor');
});

test('loading, error and own lists', async ({ page, texts }) => {
  const { common, community } = texts;
  const account = await createAccount();
  await account.api.put(`/me/blocks/${(await createAccount({ displayName: 'Glow Greens Shop' })).id}`);
  const { data: threads } = await account.api.get('/threads', { params: { q: 'packed lunches' } });
  await account.api.post(`/threads/${threads.items[0].id}/replies`, {
    body: 'Peanut noodles, in a jar with a good lid.',
  });
  await openApp(page, account);
  await page.route(`${API_URL}/threads?*`, () => {}, { times: 1 });
  await openSegment(page, 'forum', texts);
  await saveScreenshot(page, 'community-forum-loading');
  await page.route(`${API_URL}/events*`, (route) => route.abort());
  await openSegment(page, 'events', texts);
  await saveLoadedScreenshot(page, 'events-error');
  await page.getByRole('button', { name: common.openProfile }).last().click();
  await pressButton(page, community.myPosts.title);
  await saveLoadedScreenshot(page, 'my-posts-empty');
  await selectTab(page, community.myPosts.segments.replies);
  await saveLoadedScreenshot(page, 'my-replies');
  await openPostOptions(page, texts, 'Maya Alder');
  await pressButton(page, common.edit);
  await saveLoadedScreenshot(page, 'reply-editor');
  await pressButton(page, common.back);
  await pressButton(page, common.back);
  await pressButton(page, community.blocks.title);
  await saveLoadedScreenshot(page, 'blocked-members');
});

test('moderation', async ({ page, texts }) => {
  const { common, community } = texts;
  const seller = await createAccount({ displayName: 'Blender Barn' });
  const threadId = await createThread(await createAccount(), 'How do I get hummus really smooth?');
  const body = 'You can’t without our blender. Message me for a discount code!';
  const { data: reply } = await seller.api.post(`/threads/${threadId}/replies`, { body });
  await reportPost('reply', reply.id, ['spam', 'spam', 'other']);
  await openApp(page, await signInModerator());
  await openReportedPosts(page, texts);
  await saveLoadedScreenshot(page, 'cases');
  await getVisibleText(page, body).first().click();
  await saveLoadedScreenshot(page, 'case');
  await pressButton(page, /Blender Barn$/);
  await fillField(page, community.suspensions.reason, 'Advertising');
  await saveLoadedScreenshot(page, 'suspend');
  await pressButton(page, community.suspensions.confirm);
  await pressButton(page, community.moderation.keepHidden);
  await expect(page.getByRole('tab', { name: community.moderation.states.open })).toBeVisible();
  await pressButton(page, common.back);
  await pressButton(page, new RegExp(`^${community.suspensions.title}`));
  await saveLoadedScreenshot(page, 'suspended-members');
});

test('moderation of an edited post', async ({ page, texts }) => {
  const seller = await createAccount({ displayName: 'Glow Greens Shop' });
  const [reportedBody, currentBody] = ['Our powder replaces them. Order today!', 'What do you put in yours?'];
  const threadId = await createThread(seller, 'Throw away your B12 tablets', reportedBody);
  await reportPost('thread', threadId, ['misinformation']);
  await seller.api.put(`/threads/${threadId}`, {
    category: 'questions',
    title: 'Favourite green smoothies',
    body: currentBody,
  });
  await openApp(page, await signInModerator());
  await openReportedPosts(page, texts);
  await saveLoadedScreenshot(page, 'cases-edited');
  await getVisibleText(page, reportedBody).first().click();
  await expect(getVisibleText(page, currentBody)).toBeVisible();
  await saveLoadedScreenshot(page, 'case-edited');
});
