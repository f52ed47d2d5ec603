import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect } from '@playwright/test';

import { MEDIA_DIRECTORY } from '../environment';

/** Waits until the worker has sent `email` a message that matches `pattern`, and returns its code. */
export async function readMailedCode(email: string, pattern = /\d{6}/) {
  const readMessage = () => readFile(join(MEDIA_DIRECTORY, 'mail', `${email}.txt`), 'utf8').catch(() => '');
  await expect.poll(readMessage, { timeout: 90_000 }).toMatch(pattern);
  return (await readMessage()).match(/^\d{6}$/m)![0];
}
