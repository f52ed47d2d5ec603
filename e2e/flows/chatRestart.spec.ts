/** This test kills an API process of its own, on its own port, so the other tests keep theirs. */
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import type { Page } from '@playwright/test';
import axios from 'axios';
import sortBy from 'lodash/sortBy';

import { BACKEND_DIRECTORY, PYTHON_PATH } from '../../dev/scripts/python';
import { API_PORT, getDatabaseUrl } from '../environment';
import { type Account, createAccount } from '../support/accounts';
import { expect, getVisibleText, openApp, test } from '../support/app';
import { createEvent, openChannel, submitMessage } from '../support/community';

const RECONNECTION_TIMEOUT_MS = 60_000;

let apiProcess: ChildProcess | undefined;

test.afterEach(() => void apiProcess?.kill('SIGKILL'));

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function startApi(port: number) {
  const env = process.env.E2E_REUSE_SERVERS
    ? process.env
    : { ...process.env, DATABASE_URL: getDatabaseUrl() };
  const childProcess = spawn(PYTHON_PATH, ['-m', 'uvicorn', 'dev.main:app', `--port=${port}`], {
    cwd: BACKEND_DIRECTORY,
    env,
    stdio: 'ignore',
  });
  apiProcess = childProcess;
  await expect(() => axios.get(`http://127.0.0.1:${port}/health`)).toPass();
  return childProcess;
}

/** The list recycles its rows, so their order in the document is not their order on the screen. */
async function listMessageTexts(page: Page) {
  const rows = await page
    .getByRole('log')
    .getByText(/^Sent /)
    .evaluateAll((elements) =>
      elements.map((element) => ({ text: element.textContent, top: element.getBoundingClientRect().top })),
    );
  return sortBy(rows, 'top').map((row) => row.text);
}

test('two apps chat through a server restart with no message lost or doubled', async ({
  playwright,
  launchOptions,
}) => {
  test.slow();
  const port = await findFreePort();
  const firstProcess = await startApi(port);
  const [organiser, guest] = [await createAccount(), await createAccount()];
  const event = await createEvent(organiser, [guest]);
  // The API's port is part of the bundle, so this browser maps it to the test's own process.
  const portMapping = `--host-resolver-rules=MAP localhost:${API_PORT} 127.0.0.1:${port}`;
  const browser = await playwright.chromium.launch({
    ...launchOptions,
    args: [...(launchOptions.args ?? []), portMapping],
  });

  async function openChat(account: Account) {
    const page = await browser.newPage();
    await openApp(page, account);
    await openChannel(page, event.title);
    return page;
  }

  const pages = [await openChat(organiser), await openChat(guest)];
  await submitMessage(pages[0], 'Sent before');
  await expect(getVisibleText(pages[1], 'Sent before')).toBeVisible();

  // A stopped process keeps its connections open, so these messages are in flight when it is killed.
  firstProcess.kill('SIGSTOP');
  await submitMessage(pages[1], 'Sent in flight');
  await submitMessage(pages[1], 'Sent behind it');
  firstProcess.kill('SIGKILL');
  for (const page of pages) await expect(getVisibleText(page, 'Offline – reconnecting…')).toBeVisible();
  await startApi(port);
  await expect(getVisibleText(pages[0], 'Sent behind it')).toBeVisible({ timeout: RECONNECTION_TIMEOUT_MS });
  await submitMessage(pages[0], 'Sent after');

  const expectedTexts = ['Sent before', 'Sent in flight', 'Sent behind it', 'Sent after'];
  for (const page of pages) await expect.poll(() => listMessageTexts(page)).toEqual(expectedTexts);
  await browser.close();
});
