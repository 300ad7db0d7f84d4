import { isAxiosError } from 'axios';

import type { ErrorCode, ErrorBody } from './schema';

function getErrorBody(error: unknown): ErrorBody | undefined {
  if (!isAxiosError<ErrorBody | undefined>(error)) return undefined;
  const body = error.response?.data;
  // A reverse proxy's error page has no `code`.
  return body?.code ? body : undefined;
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return getErrorBody(error)?.code;
}

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** True if the request timed out or never reached the server. */
export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && error.response === undefined;
}

export function isRetryableError(error: unknown): boolean {
  const status = getErrorStatus(error) ?? 0;
  return isNetworkError(error) || status === 408 || status === 429 || status >= 500;
}

export function getRetryAfterSeconds(error: unknown): number | undefined {
  if (!isAxiosError(error)) return undefined;
  return Number(error.response?.headers['retry-after']) || undefined;
}
