import { readFile } from 'node:fs/promises';

import { addItem } from './support/collection';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { chooseFile, openDataScreen } from './support/importPages';

test('a spreadsheet with an ambiguous date becomes the collection', async ({
  page,
  account,
  t,
}) => {
  await page.goto('/');
  await openDataScreen(page, t, 'importAction');
  const content = 'Zigarre;Anzahl;Preis;Datum\nSiglo VI;12;15,50 €;03/04/2026\n';
  await chooseFile(page, t('imports:pick'), 'humidor.csv', content);
  await page.getByRole('radio', { name: /Apr/ }).click();
  await expect(page.getByTestId('import-value')).toHaveText('€186');

  await pressButton(page, t('imports:confirm', { count: 1 }));
  await pressButton(page, t('imports:done.openCollection'));

  await expect(page.getByTestId('item-row')).toContainText('Siglo VI');
  expect(await account.api.get('/items')).toMatchObject([{ storedAt: '2026-04-03' }]);
});

test('an exported file imports without duplicates', async ({ page, account, t }) => {
  await addItem(account);
  await page.goto('/');
  await openDataScreen(page, t, 'exportAction');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: t('exports:items.hint') }).click();
  const content = await readFile(await (await download).path());

  await pressButton(page, t('common:goBack'));
  await openDataScreen(page, t, 'importAction');
  await chooseFile(page, t('imports:pick'), 'items.csv', content);

  await expect(page.getByText(t('imports:existing', { count: 1 }))).toBeVisible();
});

test('the export screen reports an unsynced edit', async ({ page, account, t }) => {
  await addItem(account);
  await page.route('**/items/*', (route) => route.abort());
  await page.goto('/');
  await page.getByRole('tab', { name: t('common:tabs.collection') }).click();
  await page.getByTestId('item-row').click();
  await pressButton(page, t('items:editItem'));
  await page.getByLabel(t('items:fields.quantity'), { exact: true }).fill('3');
  await pressButton(page, t('common:save'));
  await expect(page.getByRole('button', { name: t('common:save') })).toBeHidden();
  await pressButton(page, t('common:goBack'));

  await openDataScreen(page, t, 'exportAction');

  await expect(page.getByText(t('exports:unsynced', { count: 1 }))).toBeVisible();
});
