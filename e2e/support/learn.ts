import { expect, type Page } from '@playwright/test';

import { type Account, signInModerator } from './accounts';
import { chooseFile, openApp, pressButton, pressButtonWithText, selectTab } from './app';
import type { CourseSummary } from '../../frontend/api/generated';
import { en } from '../../frontend/locales/en';

export const FREE_COURSE = 'Your first plant-based week';
export const PREMIUM_COURSE = 'Iron that you absorb';
const BERLIN_CITY_ID = 2950159;
const RENDER_TIMEOUT_MS = 110_000;

/** Returns the course once the worker has rendered its lesson at `lessonIndex`. */
export async function waitForLesson(account: Account, title: string, lessonIndex = 0) {
  async function fetchCourse() {
    const { data } = await account.api.get<CourseSummary[]>('/courses');
    return data.find((course) => course.title === title)!;
  }
  await expect
    .poll(async () => (await fetchCourse()).lessons[lessonIndex].isReady, { timeout: RENDER_TIMEOUT_MS })
    .toBe(true);
  return fetchCourse();
}

export async function openLearn(page: Page, account: Account, texts = en) {
  // Without a city, the Explore tab opens its city picker over the segments.
  await account.api.put('/me/city', { cityId: BERLIN_CITY_ID });
  await openApp(page, account);
  await selectTab(page, texts.common.tabs.Explore);
  await selectTab(page, texts.places.explore.segments.learn);
}

export async function openLearnModeration(page: Page, list: 'courses' | 'guides', texts = en) {
  const moderator = await signInModerator();
  await openApp(page, moderator);
  await pressButton(page, texts.common.openProfile);
  await pressButtonWithText(page, texts.moderation.subtitle);
  await pressButtonWithText(page, texts.learn.editor[`${list}Subtitle`]);
  return moderator;
}

export function getVideoPosition(page: Page) {
  return page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}

export function setVideoProperties(page: Page, properties: { currentTime?: number; playbackRate?: number }) {
  return page.locator('video').evaluate((video, values) => void Object.assign(video, values), properties);
}

export function waitForPosition(page: Page, positionS: number) {
  return expect
    .poll(() => getVideoPosition(page), { timeout: 60_000, intervals: [250] })
    .toBeGreaterThan(positionS);
}

/** Answers the file picker with a rendered lesson's MP4, and returns that lesson. */
export async function chooseVideoFile(page: Page, account: Account, texts = en) {
  const { lessons } = await waitForLesson(account, FREE_COURSE);
  const { data: lesson } = await account.api.get(`/lessons/${lessons[0].id}`);
  const { data: buffer } = await account.api.get(lesson.videoUrl, { responseType: 'arraybuffer' });
  await chooseFile(page, texts.learn.video.choose, { name: 'kneading.mp4', mimeType: 'video/mp4', buffer });
  return lessons[0];
}
