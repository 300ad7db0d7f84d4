import { captureScreenshot } from '../support/captureScreenshot';
import { addItem, choosePhoto } from '../support/collection';
import { pickDate, pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import { openMoreLink } from '../support/morePages';

const LONG_NAME =
  'Château Pichon Longueville Comtesse de Lalande Grand Cru Classé Double Magnum 1982';

test('empty account', async ({ page, t, account: _ }) => {
  await page.goto('/');
  await page.getByTestId('piece-count').waitFor();
  await captureScreenshot(page, 'home-empty');
  await page.getByRole('tab', { name: t('common:tabs.collection') }).click();
  await captureScreenshot(page, 'collection-empty');
  await page.getByRole('radio', { name: t('items:segments.tastings') }).click();
  await captureScreenshot(page, 'tastings-empty');
});

test('full account', async ({ page, t, account, pairCabinet }) => {
  await pairCabinet();
  await pairCabinet({ name: 'Cellar', category: 'wine' });
  await account.api.post(`/dev/users/${account.user.id}/seed`);
  await page.goto('/');
  await page.getByTestId('piece-count').waitFor();
  await captureScreenshot(page, 'home');
  await page.getByTestId('level-badge').click();
  await captureScreenshot(page, 'level');
  await pressButton(page, t('common:goBack'));

  await page.getByTestId('cabinet-card').first().click();
  await page.getByRole('radio', { name: t('cabinets:tabs.contents') }).click();
  await captureScreenshot(page, 'cabinet-contents');
  await pressButton(page, t('common:goBack'));

  await page.getByRole('tab', { name: t('common:tabs.collection') }).click();
  await captureScreenshot(page, 'collection');
  await pressButton(page, t('items:sort.title'));
  await captureScreenshot(page, 'collection-sort');
  await page.getByRole('radio', { name: t('items:sort.oldest') }).click();
  await page.getByLabel(t('items:search')).fill('zzz');
  await captureScreenshot(page, 'collection-no-matches');
  await pressButton(page, t('common:clear'));
  await page.getByTestId('item-row').first().click();
  await captureScreenshot(page, 'item-detail');
  await pressButton(page, t('tastings:logTasting'));
  await page.getByRole('radio', { name: t('tastings:ratingValue', { rating: 4 }) }).click();
  await captureScreenshot(page, 'tasting-form');
  await pressButton(page, t('common:goBack'));
  await captureScreenshot(page, 'discard-prompt');
  await pressButton(page, t('common:discard.confirm'));
  await pressButton(page, t('common:goBack'));
  await page.getByRole('radio', { name: t('items:segments.tastings') }).click();
  await captureScreenshot(page, 'tastings');
});

test('item form', async ({ page, t, account, pairCabinet }) => {
  await pairCabinet();
  await Promise.all(Array.from({ length: 19 }, () => addItem(account)));
  await page.goto('/');
  await page.getByRole('tab', { name: t('common:tabs.collection') }).click();
  await pressButton(page, t('items:addItem'));
  await pickDate(page, t('items:fields.storedAt'), '2099-01-11');
  await pressButton(page, t('common:save'));
  await captureScreenshot(page, 'item-form-errors');

  await pickDate(page, t('items:fields.storedAt'), '2026-11-02');
  await pressButton(page, t('items:photo.add'));
  await captureScreenshot(page, 'item-photo-source');
  await pressButton(page, t('common:camera.takePhoto'));
  await page.getByText(t('common:camera.denied')).waitFor();
  await captureScreenshot(page, 'camera-denied');
  await pressButton(page, t('common:close'));
  await choosePhoto(page, t, 'assets/icon.png');
  await page.getByLabel(t('common:name'), { exact: true }).fill('Family Reserve No. 45');
  await page.getByLabel(t('items:fields.quantity')).fill('10');
  await page.getByLabel(t('items:fields.unitPrice')).fill('32');
  await page.getByLabel(t('items:fields.brand'), { exact: true }).fill('Pad');
  await captureScreenshot(page, 'item-form');
  await page.getByRole('button', { name: t('common:currency') }).click();
  await captureScreenshot(page, 'currency-sheet');
  await pressButton(page, t('common:close'));
  await pressButton(page, t('common:save'));
  await page.getByTestId('level-celebration').waitFor();
  await captureScreenshot(page, 'level-celebration');
  await pressButton(page, t('common:continue'));
  await page.getByText('Family Reserve No. 45').click();
  await captureScreenshot(page, 'item-detail-photo');
});

test('long text, offline and rejected edits', async ({ page, context, t, account }) => {
  const item = await addItem(account, {
    name: LONG_NAME,
    brand: 'Société Civile du Château Pichon Longueville Comtesse de Lalande',
    category: 'wine',
    quantity: 9999,
    unitPrice: '999999.99',
    currency: 'CHF',
    storedAt: '2026-12-01',
  });
  await addItem(account);
  await page.goto('/');
  await page.getByTestId('piece-count').waitFor();
  await captureScreenshot(page, 'home-long-text');
  await page.getByRole('tab', { name: t('common:tabs.collection') }).click();
  await page.getByTestId('item-row').first().click();
  await captureScreenshot(page, 'item-detail-long-text');

  await context.setOffline(true);
  await pressButton(page, t('items:editItem'));
  await pressButton(page, t('items:delete.action'));
  await captureScreenshot(page, 'item-delete');
  await pressButton(page, t('common:cancel'));
  await page
    .getByLabel(t('items:fields.notes'), { exact: true })
    .fill('Two bottles have a low fill.');
  await pressButton(page, t('common:save'));
  await pressButton(page, t('common:goBack'));
  await captureScreenshot(page, 'collection-offline');

  await account.api.delete(`/items/${item.id}`);
  await context.setOffline(false);
  await pressButton(page, t('sync:review'));
  await captureScreenshot(page, 'rejected-edits');
});

test('loading and error', async ({ page, t, backend, account: _ }) => {
  await page.route(`${backend.apiUrl}/**`, () => {});
  await page.goto('/');
  await page.getByRole('progressbar').first().waitFor();
  await captureScreenshot(page, 'home-loading');
  await page.getByRole('tab').nth(1).click();
  await captureScreenshot(page, 'collection-loading');

  await page.route(`${backend.apiUrl}/**`, (route) => route.abort());
  await page.reload();
  await page.getByText(t('errors:network')).first().waitFor();
  await captureScreenshot(page, 'home-error');
  await page.getByRole('tab').nth(1).click();
  await captureScreenshot(page, 'collection-error');
});

test('two currencies', async ({ page, t, account }) => {
  await addItem(account);
  await addItem(account, {
    name: 'Rouge 2017',
    brand: 'Château Musar',
    category: 'wine',
    currency: 'EUR',
  });
  await page.goto('/');
  await page.getByTestId('piece-count').waitFor();
  await captureScreenshot(page, 'home-two-currencies');
  await openMoreLink(page, t, 'Reports');
  await page.getByRole('button', { name: '180' }).last().click();
  await page.getByTestId('item-row').first().waitFor();
  await captureScreenshot(page, 'report-two-currencies');
});
