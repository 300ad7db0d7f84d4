import { getErrorCode, getRetryAfterSeconds, isNetworkError } from '../api/errors';
import type { ErrorCode } from '../api/schema';
import { i18n } from '.';

/** Returns a message for the user, in the current language, that explains `error`. */
export function getErrorMessage(error: unknown): string {
  if (isNetworkError(error)) return i18n.t('errors:network');
  const code = getErrorCode(error);
  const retryAfterSeconds = getRetryAfterSeconds(error);
  if (code === 'RATE_LIMITED' && retryAfterSeconds) {
    return i18n.t('errors:retryAfter', { count: Math.ceil(retryAfterSeconds / 60) });
  }
  return getErrorCodeMessage(code);
}

export function getErrorCodeMessage(code: ErrorCode | undefined): string {
  const fallbackMessage = i18n.t('errors:unexpected');
  // A newer server may send a code that this release does not know.
  return code ? i18n.t(`errors:codes.${code}`, fallbackMessage) : fallbackMessage;
}
