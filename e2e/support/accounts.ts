import { randomUUID } from 'node:crypto';

import axios from 'axios';

import { API_URL } from '../environment';

export const PASSWORD = 'correct horse battery';
const PROFILE = {
  dietType: 'vegan',
  sex: 'female',
  birthYear: 1990,
  heightCm: 165,
  weightKg: 60,
  activity: 'light',
  goal: 'keep',
  timeZone: 'UTC',
};
const MODERATOR_CREDENTIALS = { email: 'moderator@example.com', password: 'sorrel-dev' };

async function authenticate(path: string, body: object) {
  const { token, user } = (await axios.post(`${API_URL}${path}`, body)).data;
  const api = axios.create({
    baseURL: API_URL,
    headers: { Authorization: `Bearer ${token}`, Connection: 'close' },
  });
  return { id: user.id as string, email: user.email as string, token: token as string, api };
}

/** `api` is an axios instance that is signed in to the account, for arranging and checking data. */
export type Account = Awaited<ReturnType<typeof authenticate>>;

export async function createAccount({ displayName = 'Maya Alder', isSubscriber = false, profile = {} } = {}) {
  const account = await authenticate('/auth/register', {
    email: `maya.${randomUUID().slice(0, 8)}@example.com`,
    password: PASSWORD,
    displayName,
  });
  await account.api.put('/me/profile', { ...PROFILE, ...profile });
  if (isSubscriber) await account.api.post('/me/subscription', { receipt: 'sandbox:yearly' });
  return account;
}

export function signInModerator() {
  return authenticate('/auth/login', MODERATOR_CREDENTIALS);
}
