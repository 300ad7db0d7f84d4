import moment from 'moment';

import type { Item } from '../src/api/schema';
import { addItem, choosePhoto } from './support/collection';
import { pickDate, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('acceptance check 1: an empty account shows the prompts and zeros', async ({
  page,
  account: _,
}) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Add your first cabinet' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add items without a cabinet' })).toBeVisible();
  await expect(page.getByTestId('piece-count')).toHaveText('0');
  await expect(page.getByTestId('estimated-value')).toHaveText('$0');
});

test('acceptance check 2: 12 pieces at 15 total 180 in the row and on Home', async ({
  page,
  pairCabinet,
}) => {
  await pairCabinet();
  await page.goto('/');
  await page.getByTestId('cabinet-card').click();
  await page.getByRole('radio', { name: 'Contents' }).click();
  await pressButton(page, 'Add an item');
  await page.getByLabel('Name', { exact: true }).fill('1964 Exclusivo');
  await page.getByLabel('Quantity').fill('12');
  await page.getByLabel('Unit price').fill('15');
  await pressButton(page, 'Save');

  await expect(page.getByTestId('item-row')).toContainText('$180');
  await pressButton(page, 'Go back');
  await expect(page.getByTestId('piece-count')).toHaveText('12');
  await expect(page.getByTestId('estimated-value')).toHaveText('$180');
});

test('acceptance check 3: a stored date of tomorrow blocks Save', async ({ page, account }) => {
  await page.goto('/');
  await pressButton(page, 'Add items without a cabinet');
  await page.getByLabel('Name', { exact: true }).fill('1964 Exclusivo');
  await page.getByLabel('Unit price').fill('15');
  await pickDate(page, 'Stored on', moment.utc().add(1, 'day').format('YYYY-MM-DD'));
  await pressButton(page, 'Save');

  await expect(page.getByText('The stored date can’t be in the future.')).toBeVisible();
  expect(await account.api.get('/items')).toEqual([]);
});

test('acceptance check 10: a tasting takes 95 points to 105 and Lv2', async ({ page, account }) => {
  await Promise.all(Array.from({ length: 19 }, () => addItem(account)));
  await page.goto('/');
  await expect(page.getByTestId('level-badge')).toHaveText('Lv1 Novice');
  await page.getByRole('tab', { name: 'Collection' }).click();
  await page.getByTestId('item-row').first().click();
  await pressButton(page, 'Log a tasting');
  await page.getByRole('radio', { name: '4 of 5' }).click();
  await pressButton(page, 'Save');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Go back');
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByTestId('level-badge')).toHaveText('Lv2 Enthusiast');
  await page.getByTestId('level-badge').click();
  await expect(page.getByTestId('points')).toHaveText('105points');
});

test('acceptance check 12: an offline edit shows at once and syncs later', async ({
  page,
  context,
  account,
}) => {
  await addItem(account);
  await page.goto('/');
  await page.getByRole('tab', { name: 'Collection' }).click();
  await page.getByTestId('item-row').click();
  await context.setOffline(true);
  await pressButton(page, 'Edit item');
  await page.getByLabel('Quantity').fill('7');
  await pressButton(page, 'Save');
  await pressButton(page, 'Go back');

  await expect(page.getByTestId('item-row')).toContainText(/Not synced yet.*\$105/);
  expect(await account.api.get('/items')).toMatchObject([{ quantity: 12 }]);
  await context.setOffline(false);
  await expect(page.getByTestId('item-row')).not.toContainText('Not synced yet');
  expect(await account.api.get('/items')).toMatchObject([{ quantity: 7 }]);
});

test('an item added without a server survives a restart and syncs', async ({
  page,
  account,
  backend,
}) => {
  await addItem(account);
  await page.goto('/');
  await expect(page.getByTestId('piece-count')).toHaveText('12');
  await page.route(`${backend.apiUrl}/**`, (route) => route.abort());
  await page.getByRole('tab', { name: 'Collection' }).click();
  await pressButton(page, 'Add an item');
  await page.getByLabel('Name', { exact: true }).fill('Siglo VI');
  await page.getByLabel('Unit price').fill('68');
  await pressButton(page, 'Save');
  await expect(page.getByTestId('item-row')).toHaveCount(2);

  await page.reload();
  await expect(page.getByTestId('estimated-value')).toHaveText('$248');
  await page.unrouteAll();
  await expect.poll(() => account.api.get<Item[]>('/items')).toHaveLength(2);
});

test('a photo whose upload fails is uploaded later', async ({ page, account, t }) => {
  await page.route('**/media', (route) => route.abort(), { times: 1 });
  await page.goto('/');
  await pressButton(page, 'Add items without a cabinet');
  await choosePhoto(page, t, 'assets/icon.png');
  await page.getByLabel('Name', { exact: true }).fill('Siglo VI');
  await page.getByLabel('Unit price').fill('68');
  await pressButton(page, 'Save');

  await expect
    .poll(() => account.api.get('/items'))
    .toMatchObject([{ photoUrl: expect.stringMatching(/^\/media\//) }]);
});

for (const timezoneId of ['Pacific/Auckland', 'America/Los_Angeles']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a stored date is shown unchanged', async ({ page, account }) => {
      await addItem(account, { storedAt: '2026-04-17' });
      await page.goto('/');
      await page.getByRole('tab', { name: 'Collection' }).click();
      await expect(page.getByTestId('item-row')).toContainText('Stored Apr 17, 2026');
    });
  });
}
