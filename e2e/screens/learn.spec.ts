import type { Page } from '@playwright/test';

import { createAccount } from '../support/accounts';
import {
  expect,
  fillField,
  getVisibleText,
  pressButton,
  pressButtonWithText,
  saveScreenshot,
  selectTab,
  test,
} from '../support/app';
import {
  chooseVideoFile,
  FREE_COURSE,
  openLearn,
  openLearnModeration,
  PREMIUM_COURSE,
  waitForLesson,
  waitForPosition,
} from '../support/learn';

async function saveScreenshotAtText(page: Page, text: string, name: string) {
  await getVisibleText(page, text).first().scrollIntoViewIfNeeded();
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await saveScreenshot(page, `learn-${name}`);
}

test('catalogue, course, lesson and guide', async ({ page, texts }) => {
  const account = await createAccount();
  await waitForLesson(account, PREMIUM_COURSE);
  const { lessons } = await waitForLesson(account, FREE_COURSE);
  await account.api.put(`/lessons/${lessons[0].id}/progress`, { positionS: 70, done: true });
  const watchedRanges = [{ startS: 0, endS: 34 }];
  await account.api.put(`/lessons/${lessons[1].id}/progress`, { positionS: 34, done: false, watchedRanges });
  await openLearn(page, account, texts);
  await saveScreenshotAtText(page, texts.learn.continueWatching, 'catalogue');

  await pressButtonWithText(page, lessons[1].title);
  await waitForPosition(page, 34.5);
  await saveScreenshot(page, 'learn-lesson');
  await pressButton(page, texts.common.back);
  await page.getByRole('radio', { name: texts.learn.categories.beginners }).click();
  await saveScreenshotAtText(page, 'The balanced plate', 'category');
  await pressButtonWithText(page, FREE_COURSE);
  await saveScreenshotAtText(page, texts.learn.continueCourse, 'course-started');
  await pressButtonWithText(page, lessons[0].title);
  await saveScreenshotAtText(page, texts.learn.lessonRecipes, 'lesson-done');
  await pressButton(page, texts.common.back);
  await pressButton(page, texts.common.back);

  await page.getByRole('searchbox').fill('iron');
  await saveScreenshotAtText(page, texts.learn.noResults.title, 'no-results');
  await page.getByRole('radio', { name: texts.learn.categories.all }).click();
  await saveScreenshotAtText(page, 'Getting more from your iron', 'search');
  await pressButtonWithText(page, PREMIUM_COURSE);
  await saveScreenshotAtText(page, texts.learn.startCourse, 'course-premium');
  await saveScreenshotAtText(page, texts.learn.credits, 'course-sources');
  await pressButtonWithText(page, 'Help it in');
  await expect(getVisibleText(page, texts.paywall.headline)).toBeVisible();
  await pressButton(page, texts.common.back);
  await saveScreenshotAtText(page, texts.learn.locked.title, 'lesson-locked');
  await pressButton(page, texts.common.back);
  await pressButton(page, texts.common.back);

  await page.getByRole('searchbox').fill('b12');
  await pressButtonWithText(page, 'Your B12 routine');
  await expect(getVisibleText(page, 'Choose one routine')).toBeVisible();
  await saveScreenshot(page, 'learn-guide');
  await saveScreenshotAtText(page, 'What to buy', 'guide-table');
  await saveScreenshotAtText(page, texts.learn.credits, 'guide-end');
});

test('loading, failures and a lesson that is not ready', async ({ page, context, texts }) => {
  const account = await createAccount();
  const { lessons } = await waitForLesson(account, FREE_COURSE);
  await page.route('**/courses', (route) => route.abort());
  await page.route('**/video.mp4?*', (route) => route.fulfill({ status: 404 }));
  await page.route(`**/lessons/${lessons[1].id}`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), isReady: false, videoUrl: null } });
  });
  await page.route('**/guides/*', () => undefined);
  await openLearn(page, account, texts);
  await saveScreenshotAtText(page, texts.common.errorTitle, 'error');
  await page.unroute('**/courses');
  await pressButton(page, texts.common.retry);

  await pressButtonWithText(page, FREE_COURSE);
  await pressButton(page, texts.learn.startCourse);
  await saveScreenshotAtText(page, texts.learn.playbackFailed.title, 'lesson-failed');
  await pressButtonWithText(page, lessons[1].title);
  await saveScreenshotAtText(page, texts.learn.preparing.title, 'lesson-preparing');
  await pressButton(page, texts.common.back);
  await pressButton(page, texts.common.back);

  await page.getByRole('searchbox').fill('tofu');
  await pressButtonWithText(page, 'Which tofu for which dish');
  await saveScreenshot(page, 'learn-loading');
  await pressButton(page, texts.common.back);
  await context.setOffline(true);
  await saveScreenshotAtText(page, texts.learn.offline, 'offline');
});

test('course and lesson editors', async ({ page, texts }) => {
  const { editor } = texts.learn;
  const moderator = await openLearnModeration(page, 'courses', texts);
  await saveScreenshotAtText(page, FREE_COURSE, 'manage-courses');
  await pressButton(page, editor.reorder);
  await saveScreenshot(page, 'learn-reorder');
  await pressButton(page, texts.common.done);
  await pressButton(page, editor.newCourse);
  await pressButton(page, texts.common.save);
  await saveScreenshot(page, 'learn-course-editor-invalid');
  await pressButton(page, texts.common.back);
  await pressButtonWithText(page, FREE_COURSE);
  await saveScreenshotAtText(page, editor.newLesson, 'course-editor');

  await pressButton(page, editor.newLesson);
  await saveScreenshotAtText(page, texts.learn.video.none, 'lesson-editor');
  await fillField(page, editor.title, 'Kneading');
  await chooseVideoFile(page, moderator, texts);
  await page.route('**/moderation/courses/*/lessons/*', (route) => route.fulfill({ json: {} }));
  await page.route('**/moderation/lessons/*/video', () => undefined);
  await expect(getVisibleText(page, 'kneading.mp4')).toBeVisible();
  await pressButton(page, texts.common.save);
  await saveScreenshotAtText(page, texts.common.cancel, 'lesson-uploading');
});

test('guide editor', async ({ page, texts }) => {
  const { editor } = texts.learn;
  await openLearnModeration(page, 'guides', texts);
  await saveScreenshotAtText(page, 'Your B12 routine', 'manage-guides');
  await pressButtonWithText(page, 'Your B12 routine');
  await saveScreenshotAtText(page, editor.summary, 'guide-editor');
  await fillField(page, editor.body, '## Breakfast\n\nPour **fortified** milk on [porridge](recipe:porige).');
  await selectTab(page, editor.modes.preview);
  await pressButton(page, texts.common.save);
  await saveScreenshotAtText(page, editor.brokenLinks.replace('{{links}}', 'recipe:porige'), 'guide-preview');
});
