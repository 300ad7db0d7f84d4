import { randomBytes } from 'node:crypto';

import type { BrowserContext } from '@playwright/test';

import type { Locale, SignInResult } from '../../src/api/schema';
import type { Backend } from './backend';
import { JsonClient } from './jsonClient';

const SESSION_STORAGE_KEY = 'vitrine.session';

export interface Account extends SignInResult {
  email: string;
  /** An API client that sends this account's token. */
  api: JsonClient;
}

export function createEmail(): string {
  return `collector-${randomBytes(3).toString('hex')}@vitrine.example`;
}

/** Signs up a new user through the API, with the mailed code. */
export async function createAccount(backend: Backend, locale: Locale = 'en'): Promise<Account> {
  const email = createEmail();
  await backend.api.post('/auth/code', { email });
  const code = await backend.readMailedCode(email);
  const { token, user } = await backend.api.post<SignInResult>('/auth/verify', {
    email,
    code,
    locale,
    unit: 'C',
    currency: 'USD',
    timeZone: 'UTC',
  });
  return { email, token, user, api: new JsonClient(backend.apiUrl, token) };
}

/** Writes the session to the dev entry's token store once, so a sign-out survives a reload. */
export async function storeSession(
  context: BrowserContext,
  origin: string,
  { token, user }: Account,
): Promise<void> {
  const entry = { name: SESSION_STORAGE_KEY, value: JSON.stringify({ token, userId: user.id }) };
  await context.setStorageState({ cookies: [], origins: [{ origin, localStorage: [entry] }] });
}
