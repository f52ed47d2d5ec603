/** Runs expo-auth-session itself, with stubs for the browser, native cryptography and the token endpoint. */
import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';

import { createGoogleSignIn } from './googleSignIn';

jest.mock('expo-application', () => ({ applicationId: 'app.sorrel.mobile' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const nodeCrypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: (array) => nodeCrypto.randomFillSync(array),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      nodeCrypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const googleSignIn = createGoogleSignIn('client-id');

function parseQuery(query) {
  return Object.fromEntries(new URLSearchParams(query));
}

function stubRedirect(parameters) {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => {
    const { state } = parseQuery(new URL(url).search);
    return { type: 'success', url: `${redirectUri}?${new URLSearchParams({ state, ...parameters })}` };
  });
}

beforeEach(() => {
  stubRedirect({ code: 'authorization-code' });
  globalThis.fetch = jest.fn().mockResolvedValue({
    headers: new Map(),
    json: async () => ({ access_token: 'access-token', id_token: 'id-token' }),
  });
});

it('returns the ID token of the token response', async () => {
  await expect(googleSignIn.requestIdToken()).resolves.toBe('id-token');
});

it('requests an authorization code for the application', async () => {
  await googleSignIn.requestIdToken();

  expect(parseQuery(new URL(openAuthSessionAsync.mock.lastCall[0]).search)).toMatchObject({
    client_id: 'client-id',
    redirect_uri: 'app.sorrel.mobile:/oauthredirect',
    response_type: 'code',
    scope: 'openid email profile',
    code_challenge_method: 'S256',
  });
});

it('exchanges the code with the verifier of its challenge', async () => {
  await googleSignIn.requestIdToken();

  const { code, code_verifier: codeVerifier } = parseQuery(fetch.mock.lastCall[1].body);
  const expectedChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  expect(code).toBe('authorization-code');
  expect(openAuthSessionAsync.mock.lastCall[0]).toContain(`code_challenge=${expectedChallenge}`);
});

it('returns null when the user closes the browser', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

  await expect(googleSignIn.requestIdToken()).resolves.toBeNull();
});

it('returns null when the user denies access', async () => {
  stubRedirect({ error: 'access_denied' });

  await expect(googleSignIn.requestIdToken()).resolves.toBeNull();
});

it('rejects a redirect with another state', async () => {
  stubRedirect({ code: 'authorization-code', state: 'other-state' });

  await expect(googleSignIn.requestIdToken()).rejects.toMatchObject({ code: 'state_mismatch' });
});

it('is unavailable without a client id', () => {
  expect(createGoogleSignIn(undefined).isAvailable).toBe(false);
});
