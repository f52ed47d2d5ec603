import { isAxiosError } from 'axios';

import { getErrorCode } from './errors';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

let sessionToken: string | null = null;

export function configureApiClient(baseURL: string): void {
  client.setConfig({ baseURL, timeout: REQUEST_TIMEOUT_MS, auth: () => sessionToken ?? undefined });
}

export function getSessionToken(): string | null {
  return sessionToken;
}

export function setSessionToken(token: string | null): void {
  sessionToken = token;
}

/** Converts a path from a response, such as a `photoUrl`, to an absolute URL. */
export function resolveApiUrl(path: string): string {
  return `${client.getConfig().baseURL}${path}`;
}

/** Calls `listener` when the server refuses the current token. Returns a function that unsubscribes. */
export function subscribeToUnauthorized(listener: () => void): () => void {
  const interceptorId = client.instance.interceptors.response.use(undefined, (error: unknown) => {
    const usedCurrentToken =
      isAxiosError(error) && error.config?.headers.Authorization === `Bearer ${sessionToken}`;
    if (usedCurrentToken && getErrorCode(error) === 'unauthorized') listener();
    throw error;
  });
  return () => client.instance.interceptors.response.eject(interceptorId);
}
