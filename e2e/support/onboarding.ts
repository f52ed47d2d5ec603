import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { PASSWORD } from './accounts';
import { fillField, pressButton } from './app';
import { en } from '../../frontend/locales/en';

export function createEmail() {
  return `ana.${randomUUID().slice(0, 8)}@example.com`;
}

export function selectOption(page: Page, title: string) {
  return page.getByRole('radio', { name: new RegExp(`^${title}`) }).click();
}

export async function submitRegistration(page: Page, email: string, { auth, profile } = en) {
  await fillField(page, profile.fields.name, 'Ana Ruiz');
  await fillField(page, auth.fields.email, email);
  await fillField(page, auth.fields.password, PASSWORD);
  await pressButton(page, auth.signUp.submit);
}

export async function submitCredentials(page: Page, email: string, password = PASSWORD, { auth } = en) {
  await fillField(page, auth.fields.email, email);
  await fillField(page, auth.fields.password, password);
  await pressButton(page, auth.signIn.submit);
}

export async function fillBodyFields(page: Page, weight: string, { profile } = en) {
  await selectOption(page, profile.sexes.female);
  await fillField(page, profile.fields.birthYear, '1990');
  await fillField(page, profile.fields.height, '165');
  await fillField(page, profile.fields.weight, weight);
}
