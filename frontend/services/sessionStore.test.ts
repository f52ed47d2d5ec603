import { Image } from 'expo-image';

import { SessionStore } from './sessionStore';
import { getAccountStorage } from '../storage/accountStorage';
import { buildUser } from '../tests/factories';
import { stubApi } from '../tests/stubApi';

const user = buildUser();
let storedToken;
let session;

const tokenStorage = {
  readToken: async () => storedToken,
  writeToken: async (token) => (storedToken = token),
  removeToken: async () => (storedToken = null),
};

async function restoreUser() {
  const restartedSession = new SessionStore(tokenStorage);
  await restartedSession.restoreSession();
  return restartedSession.store.getState().user;
}

function stubRenewal(runDuringRequest = async () => {}) {
  stubApi({ 'POST /auth/refresh': () => runDuringRequest().then(() => ({ token: 'renewed-token', user })) });
}

beforeEach(async () => {
  session = new SessionStore(tokenStorage);
  await session.startSession({ token: 'first-token', user });
  await getAccountStorage(user.id).queue.writeValue('1', { sequence: 1 });
});

it('restores the user without a network', async () => {
  expect(await restoreUser()).toEqual(user);
});

it('starts signed out when the token cannot be read', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(tokenStorage, 'readToken').mockRejectedValueOnce(new Error('decryption failed'));

  expect(await restoreUser()).toBeNull();
});

it('stores a renewed token', async () => {
  stubRenewal();

  await session.renewSession();

  expect(storedToken).toBe('renewed-token');
});

it('ignores a renewal that arrives after the session ended', async () => {
  stubRenewal(() => session.endSession());

  await session.renewSession();

  expect(storedToken).toBeNull();
});

it('keeps a change that is newer than a renewal', async () => {
  stubRenewal(() => session.updateUser({ ...user, isSubscriber: true }));

  await session.renewSession();

  expect((await restoreUser()).isSubscriber).toBe(true);
});

it('applies the later of two overlapping renewals', async () => {
  const weightsKg = [60, 62];
  stubApi({
    'POST /auth/refresh': () => ({ token: 'token', user: { ...user, weightKg: weightsKg.shift() } }),
  });

  await Promise.all([session.renewSession(), session.renewSession()]);

  expect((await restoreUser()).weightKg).toBe(62);
});

it('ignores an update of another account', async () => {
  await session.updateUser(buildUser({ id: 'user-2' }));

  expect(await restoreUser()).toEqual(user);
});

it('revokes the token on sign-out', async () => {
  const handleLogout = jest.fn();
  stubApi({ 'POST /auth/logout': handleLogout });

  await session.signOut();

  expect(handleLogout.mock.lastCall[0].headers.Authorization).toBe('Bearer first-token');
});

it('signs out offline', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  await session.signOut();

  expect(await restoreUser()).toBeNull();
});

it('signs out when the stored token cannot be read', async () => {
  stubApi({ 'POST /auth/logout': () => null });
  const readToken = jest.spyOn(tokenStorage, 'readToken').mockRejectedValue(new Error('decryption failed'));

  await session.signOut();

  readToken.mockRestore();
  expect(await restoreUser()).toBeNull();
});

it('clears cached photos when the session ends', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');

  await session.endSession();

  expect(clearDiskCache).toHaveBeenCalled();
});

it('keeps queued writes when the session ends', async () => {
  await session.endSession();

  expect(await getAccountStorage(user.id).queue.readValue('1')).toEqual({ sequence: 1 });
});

it('removes the queued writes of a deleted account', async () => {
  await session.forgetAccount(user.id);

  expect(await getAccountStorage(user.id).queue.readAllValues()).toEqual({});
});
