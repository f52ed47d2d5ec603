import { isAxiosError } from 'axios';

import type { ErrorResponse } from './generated';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];
const CONTENT_TOO_LARGE_STATUS = 413;

/** Returns the body of an error that our own server sent. A proxy's error page has none. */
export function getErrorResponse(error: unknown): ErrorResponse | null {
  return isAxiosError<ErrorResponse>(error) && error.response?.data?.code ? error.response.data : null;
}

/** Returns the code by which the `errors` translations name the cause. */
export function getErrorCode(error: unknown): string {
  if (!isAxiosError(error)) return 'unexpected';
  if (!error.response) return 'network';
  if (error.response.status === CONTENT_TOO_LARGE_STATUS) return 'too_large';
  return getErrorResponse(error)?.code ?? 'server_error';
}

/** Tells whether the server refused the request itself, so that sending it again cannot succeed. */
export function isRejection(error: unknown): boolean {
  if (!isAxiosError(error) || !error.response || !getErrorResponse(error)) return false;
  return error.response.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.response.status);
}
