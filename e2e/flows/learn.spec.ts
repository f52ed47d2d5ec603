import type { Page } from '@playwright/test';

import { type Account, createAccount } from '../support/accounts';
import {
  createUniqueTitle,
  expect,
  fillField,
  getVisibleText,
  pressButton,
  pressButtonWithText,
  test,
} from '../support/app';
import {
  chooseVideoFile,
  FREE_COURSE,
  getVideoPosition,
  openLearn,
  openLearnModeration,
  PREMIUM_COURSE,
  setVideoProperties,
  waitForLesson,
  waitForPosition,
} from '../support/learn';
import { buySubscription } from '../support/paywall';

async function startFreeCourse(page: Page) {
  const account = await createAccount();
  await waitForLesson(account, FREE_COURSE, 1);
  await openLearn(page, account);
  await pressButtonWithText(page, FREE_COURSE);
  await pressButton(page, 'Start course');
  await waitForPosition(page, 1);
  return account;
}

async function fetchProgress(account: Account) {
  return (await account.api.get('/me/lesson-progress')).data[0];
}

/** Opens the lesson, and returns the position from which its video starts to play. */
async function openLessonAndGetPosition(page: Page, title: string) {
  const position = page.evaluate(
    () =>
      new Promise<number>((resolve) =>
        document.addEventListener(
          'playing',
          ({ target }) => resolve((target as HTMLVideoElement).currentTime),
          true,
        ),
      ),
  );
  await pressButtonWithText(page, title);
  return position;
}

test('a member plays a lesson, leaves, resumes and completes it', async ({ page }) => {
  const account = await startFreeCourse(page);
  await setVideoProperties(page, { playbackRate: 4 });
  await waitForPosition(page, 24);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await expect(getVisibleText(page, 'Continue watching')).toBeVisible();
  await expect.poll(async () => (await fetchProgress(account))?.positionS).toBeGreaterThanOrEqual(22);

  expect(await openLessonAndGetPosition(page, 'Start with what you already eat')).toBeGreaterThanOrEqual(22);
  await setVideoProperties(page, { playbackRate: 4 });

  await expect(getVisibleText(page, 'Done')).toBeVisible({ timeout: 60_000 });
  await expect.poll(() => fetchProgress(account)).toMatchObject({ done: true });
});

test('a lesson resumes where another phone stopped', async ({ page }) => {
  const account = await createAccount();
  const { lessons } = await waitForLesson(account, FREE_COURSE);
  await openLearn(page, account);
  await pressButtonWithText(page, FREE_COURSE);
  await account.api.put(`/lessons/${lessons[0].id}/progress`, { positionS: 40, done: false });

  expect(await openLessonAndGetPosition(page, lessons[0].title)).toBeGreaterThanOrEqual(40);
});

test('skipping to the end through the transcript does not complete a lesson', async ({ page }) => {
  const account = await startFreeCourse(page);

  await pressButtonWithText(page, 'Remember');
  await setVideoProperties(page, { playbackRate: 4 });
  await expect(page.locator('video')).toHaveJSProperty('ended', true);

  await expect.poll(async () => (await fetchProgress(account))?.positionS).toBeGreaterThan(70);
  expect((await fetchProgress(account)).done).toBe(false);
});

test('a failed progress save is sent after a restart', async ({ page }) => {
  await page.route('**/lessons/*/progress', (route) => route.abort());
  const account = await startFreeCourse(page);
  await waitForPosition(page, 2);
  await Promise.all([page.waitForRequest('**/lessons/*/progress'), pressButton(page, /^Next: /)]);

  await page.reload();
  await page.unroute('**/lessons/*/progress');

  await expect.poll(async () => (await fetchProgress(account))?.positionS).toBeGreaterThan(0);
});

test('the player renews a URL that expires in the middle of a lesson', async ({ page }) => {
  const acceptedByteCount = 200_000;
  let expiredUrl: string | undefined;
  await page.route('**/video.mp4?*', async (route) => {
    if (route.request().url() === expiredUrl) return route.fulfill({ status: 403 });
    if (expiredUrl) return route.continue();
    expiredUrl = route.request().url();
    await route.fulfill({
      response: await route.fetch({ headers: { Range: `bytes=0-${acceptedByteCount}` } }),
    });
  });
  await startFreeCourse(page);

  await pressButtonWithText(page, 'Remember');

  await expect(page.locator('video')).not.toHaveAttribute('src', expiredUrl!);
  expect(await getVideoPosition(page)).toBeGreaterThanOrEqual(60);
  await waitForPosition(page, 64);
});

test('a locked lesson opens the Paywall, which returns to that lesson', async ({ page }) => {
  test.slow();
  const account = await createAccount();
  await waitForLesson(account, PREMIUM_COURSE, 1);
  await openLearn(page, account);
  await pressButtonWithText(page, PREMIUM_COURSE);

  await pressButtonWithText(page, 'Help it in');
  await buySubscription(page);

  await waitForPosition(page, 1);
  await expect(page.locator('video')).toHaveAccessibleName('Help it in');
});

test('a guide leads to its recipes and nutrient pages', async ({ page }) => {
  await openLearn(page, await createAccount({ isSubscriber: true }));
  await page.getByRole('searchbox').fill('iron');
  await pressButtonWithText(page, 'Getting more from your iron');

  await page.getByRole('link', { name: 'beetroot salad' }).click();
  await expect(page.getByRole('heading', { name: 'Beetroot, orange and lentil salad' })).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByRole('link', { name: 'vitamin C', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Vitamin C', exact: true })).toBeVisible();
});

test('a moderator uploads a filmed lesson and publishes its course', async ({ page }) => {
  const title = createUniqueTitle('Bread');
  const moderator = await openLearnModeration(page, 'courses');
  await pressButton(page, 'New course');
  await fillField(page, 'Title', title);
  await fillField(page, 'Summary', 'Flour, water, salt and time.');
  await pressButton(page, 'Save');
  await pressButton(page, 'New lesson');
  await fillField(page, 'Title', 'Kneading');
  const { seconds } = await chooseVideoFile(page, moderator);
  await page.getByRole('switch', { name: 'Published' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Kneading' })).toBeVisible();

  await page.getByRole('switch', { name: 'Published' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: `${title} Published` })).toBeVisible();
  const course = await waitForLesson(await createAccount(), title);
  expect(course.lessons).toMatchObject([{ title: 'Kneading', seconds }]);
  await moderator.api.delete(`/moderation/courses/${course.id}`);
});

test('a moderator publishes, moves and deletes a guide', async ({ page }) => {
  const title = createUniqueTitle('Kale');
  const member = await createAccount();
  async function findGuideIndex() {
    const { data } = await member.api.get<{ title: string }[]>('/guides');
    return data.findIndex((guide) => guide.title === title);
  }
  await openLearnModeration(page, 'guides');
  await pressButton(page, 'New guide');
  await fillField(page, 'Title', title);
  await fillField(page, 'Summary', 'What to do with winter greens.');
  await fillField(page, 'Text', 'Kale is a source of [calcium](nutrient:calcium).');
  await page.getByRole('switch', { name: 'Published' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Reorder');
  const initialIndex = await findGuideIndex();

  await pressButton(page, `Move ${title} up`);
  await expect.poll(findGuideIndex).toBe(initialIndex - 1);

  await pressButton(page, 'Done');
  await pressButtonWithText(page, title);
  await pressButton(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect.poll(findGuideIndex).toBe(-1);
});
