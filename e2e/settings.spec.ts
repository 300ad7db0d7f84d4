import type { Page } from '@playwright/test';

import { addItem } from './support/collection';
import { pressButton, pressRow } from './support/controls';
import { expect, test } from './support/fixtures';
import { chooseSetting, openMoreLink, signIn } from './support/morePages';

function listUserKeys(page: Page, userId: string): Promise<string[]> {
  return page.evaluate(
    (id) =>
      Object.entries(localStorage)
        .filter((entry) => entry.join().includes(id))
        .map(([key]) => key),
    userId,
  );
}

test('settings follow the account to a second phone', async ({
  page,
  browser,
  backend,
  account,
  previewUrl,
  t,
}) => {
  await page.goto('/');
  await openMoreLink(page, t, 'Settings');
  await chooseSetting(page, 'Appearance', 'Dark');
  await chooseSetting(page, 'Temperature', '°F');
  await chooseSetting(page, 'Default currency', 'CHF');
  await pressRow(page, 'Time zone');
  await page.getByLabel('Search').last().fill('los angeles');
  await page.getByRole('radio', { name: 'Los Angeles' }).click();
  await page.getByRole('switch', { name: 'Alert e-mails' }).click();
  await chooseSetting(page, 'Language', 'Deutsch');
  await expect.poll(() => account.api.get('/me')).toMatchObject({ locale: 'de' });

  const secondContext = await browser.newContext();
  await secondContext.addInitScript((vitrineApiUrl) => {
    Object.assign(globalThis, { vitrineApiUrl });
  }, backend.apiUrl);
  const secondPage = await secondContext.newPage();
  await secondPage.goto(previewUrl);
  await signIn(secondPage, backend, account.email);
  await secondPage.getByRole('tab', { name: 'Mehr' }).click();
  await pressRow(secondPage, 'Einstellungen');
  for (const value of ['Dunkel', '°F', 'CHF', 'Los Angeles']) {
    await expect(secondPage.getByText(value, { exact: true })).toBeVisible();
  }
  await expect(secondPage.getByRole('switch', { name: 'Warn-E-Mails' })).not.toBeChecked();
  await secondContext.close();
});

for (const { name, title, value } of [
  { name: 'Français', title: 'Réglages', value: /1\s234,50/ },
  { name: 'Deutsch', title: 'Einstellungen', value: /1\.234,50/ },
  { name: '简体中文', title: '设置', value: /1,234\.50/ },
]) {
  test(`choosing ${name} translates text and money`, async ({ page, account, t }) => {
    await addItem(account, { quantity: 1, unitPrice: '1234.50' });
    await page.goto('/');
    await openMoreLink(page, t, 'Settings');
    await chooseSetting(page, 'Language', name);
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await expect(page.getByTestId('estimated-value')).toContainText(value);
  });
}

test.describe('in French', () => {
  test.use({ language: 'fr' });

  test('a rejection by the server is translated', async ({ page, account: _account, t }) => {
    await page.route('**/me', (route) =>
      route.request().method() === 'PATCH'
        ? route.continue({ postData: JSON.stringify({ unit: 'K' }) })
        : route.continue(),
    );
    await page.goto('/');
    await openMoreLink(page, t, 'Settings');
    await chooseSetting(page, t('settings:unit'), '°F');
    await expect(page.getByText(t('errors:codes.VALIDATION_FAILED'))).toBeVisible();
    await expect(page.getByText('°C', { exact: true })).toBeVisible();
  });
});

test('an entered exchange rate converts the estimated value', async ({ page, account, t }) => {
  await addItem(account);
  await addItem(account, { quantity: 2, unitPrice: '50.00', currency: 'EUR' });
  await page.goto('/');
  await openMoreLink(page, t, 'Settings');
  await chooseSetting(page, 'Display currency', 'USD');
  await pressRow(page, 'Exchange rates');
  await page.getByLabel('1 EUR in USD').fill('1,08');
  await pressButton(page, 'Save');
  await expect(page.getByLabel('1 EUR in USD')).toHaveCount(0);
  await page.reload();
  await expect(page.getByTestId('estimated-value')).toHaveText(/\$288$/);
});

test('sign-out with an unsynced edit asks first, then clears the phone', async ({
  page,
  account,
  t,
}) => {
  await page.goto('/');
  await page.route('**/items', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await pressButton(page, 'Add items without a cabinet');
  await page.getByLabel('Name', { exact: true }).fill('Siglo VI');
  await page.getByLabel('Unit price').fill('68');
  await pressButton(page, 'Save');
  await openMoreLink(page, t, 'Settings');

  await pressRow(page, 'Sign out');
  await expect(page.getByText('1 change exists only on this phone')).toBeVisible();
  await pressButton(page, 'Cancel');
  expect(await listUserKeys(page, account.user.id)).not.toEqual([]);

  await pressRow(page, 'Sign out');
  await pressButton(page, 'Sign out');
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await expect.poll(() => listUserKeys(page, account.user.id)).toEqual([]);
});

test('after deletion, the same address signs up again and finds nothing', async ({
  page,
  backend,
  account,
  pairCabinet,
  t,
}) => {
  await pairCabinet();
  await addItem(account);
  await page.goto('/');
  await expect(page.getByTestId('piece-count')).toContainText('12');
  await openMoreLink(page, t, 'Settings');
  await pressRow(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect(await listUserKeys(page, account.user.id)).toEqual([]);

  await signIn(page, backend, account.email);
  await expect(page.getByRole('button', { name: 'Add your first cabinet' })).toBeVisible();
  await expect(page.getByTestId('piece-count')).toHaveText(/^\D*0$/);
});

test('a phone clears its data when the account was deleted on another', async ({
  page,
  account,
}) => {
  await addItem(account);
  await page.goto('/');
  await expect.poll(() => listUserKeys(page, account.user.id)).not.toEqual([]);

  await account.api.delete('/me');
  await page.reload();

  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await expect.poll(() => listUserKeys(page, account.user.id)).toEqual([]);
});
