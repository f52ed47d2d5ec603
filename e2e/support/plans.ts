import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import { type Account, createAccount, signInModerator } from './accounts';
import { openApp, pressButton, pressButtonWithText, selectTab } from './app';
import { BACKEND_DIRECTORY, PYTHON_PATH } from '../../dev/scripts/python';
import type { EnrolmentRead, PlanSummary } from '../../frontend/api/generated';
import type { en } from '../../frontend/locales/en';
import { getDatabaseUrl } from '../environment';

/** Creates a subscriber who has started "Your first vegan week". */
export async function createPlanFollower() {
  const account = await createAccount({ isSubscriber: true });
  const plans: PlanSummary[] = (await account.api.get('/plans')).data;
  const [plan] = plans.filter(({ title }) => title === 'Your first vegan week');
  const enrolment: EnrolmentRead = (await account.api.post('/me/plan-enrolment', { planId: plan.id })).data;
  return { account, enrolment };
}

export async function createPersonalPlanFollower() {
  const account = await createAccount({ isSubscriber: true });
  const { data: plan } = await account.api.post('/personal-plans', { dayCount: 7, hasLeftovers: true });
  await account.api.post('/me/plan-enrolment', { planId: plan.id });
  return account;
}

/** Uses the operator's command, since no route ends a subscription. */
export function endSubscription({ email }: Account) {
  execFileSync(PYTHON_PATH, ['-m', 'dev.cli', 'set-subscription', email, '0'], {
    cwd: BACKEND_DIRECTORY,
    env: process.env.E2E_REUSE_SERVERS ? process.env : { ...process.env, DATABASE_URL: getDatabaseUrl() },
  });
}

export async function openPlansTab(page: Page, account: Account, texts: typeof en) {
  await openApp(page, account);
  await selectTab(page, texts.common.tabs.Plans);
}

export async function openPlanModeration(page: Page, texts: typeof en) {
  await openApp(page, await signInModerator());
  await pressButton(page, texts.common.openProfile);
  await pressButtonWithText(page, texts.moderation.title);
  await pressButtonWithText(page, texts.plans.catalogue.title);
}

export function getSwapButtons(page: Page) {
  return page.getByRole('button', { name: /^(Swap|Cambiar) / });
}

export async function addFirstRecipe(page: Page, mealName: string) {
  await pressButtonWithText(page, `${mealName}: `);
  await page.getByRole('dialog').getByRole('button', { name: 'kcal' }).first().click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
