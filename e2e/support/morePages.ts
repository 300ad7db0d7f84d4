import type { Page } from '@playwright/test';

import type { Backend } from './backend';
import { pressRow } from './controls';
import type { Translate } from './translation';

/** Opens a screen that the More tab links to, from any tab. */
export async function openMoreLink(page: Page, t: Translate, route: string): Promise<void> {
  await page.getByRole('tab', { name: t('common:tabs.more') }).click();
  await pressRow(page, t(`settings:links.${route}.label`));
}

export async function chooseSetting(page: Page, label: string, option: string): Promise<void> {
  await pressRow(page, label);
  await page.getByRole('radio', { name: option }).first().click();
}

/** Signs in through the English sign-in screens. */
export async function signIn(page: Page, backend: Backend, email: string): Promise<void> {
  await page.getByLabel('E-mail address').fill(email);
  await pressRow(page, 'Send me a code');
  const codeField = page.getByLabel('Sign-in code');
  await codeField.waitFor();
  await codeField.fill(await backend.readMailedCode(email));
}
