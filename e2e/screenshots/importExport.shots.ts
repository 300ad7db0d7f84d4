import { captureScreenshot } from '../support/captureScreenshot';
import { pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import { chooseFile, openDataScreen } from '../support/importPages';

const SMALL_FILE = `Cigar,Brand,Qty,Price,Bought,Location
1964 Exclusivo,Padrón,12,$15.00,03/04/2026,Study humidor
Siglo VI,Cohiba,25,$68.3333,02/02/2026,Travel case
Hemingway Classic,Arturo Fuente,a few,$11.00,,
Serie V Melanio,Oliva,8,,,
`;
const LARGE_FILE = `Wine,Quantity,Price\n${'Chinon,6,1240.50\nMorgon,-1,19\n'.repeat(4000)}`;
const LONG_NAME = 'Cellar inventory with purchases and gifts, final version (2).csv';

test('import', async ({ page, pairCabinet, t }) => {
  await pairCabinet({ name: 'Study humidor' });
  await page.goto('/');
  await openDataScreen(page, t, 'importAction');
  await captureScreenshot(page, 'import-pick');
  await chooseFile(page, t('imports:pick'), 'photo.png', Buffer.alloc(64));
  await page.getByText(t('errors:codes.IMPORT_FILE_UNREADABLE')).waitFor();
  await captureScreenshot(page, 'import-unreadable');

  await chooseFile(page, t('imports:pickAnother'), 'humidor.csv', SMALL_FILE);
  await page.getByText(t('imports:answerFirst')).waitFor();
  await captureScreenshot(page, 'import-question');
  await page.getByRole('radio').first().click();
  await page.getByText(t('imports:answerFirst')).waitFor({ state: 'hidden' });
  await page.getByTestId('item-row').last().scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'import-rows');
  await page.getByRole('button', { name: t('imports:fields.vintage') }).click();
  await captureScreenshot(page, 'import-column');
  await pressButton(page, t('common:close'));
  await page.getByRole('button', { name: `${t('items:fields.unitPrice')}, ` }).click();
  await captureScreenshot(page, 'import-default-price');
  await pressButton(page, t('common:close'));
  await captureScreenshot(page, 'import-defaults');
  await pressButton(page, t('imports:confirm', { count: 3 }));
  await page.getByText(t('imports:done.message')).waitFor();
  await captureScreenshot(page, 'import-done');
});

test('import of a large file', async ({ page, account: _account, t }) => {
  await page.goto('/');
  await openDataScreen(page, t, 'importAction');
  await chooseFile(page, t('imports:pick'), LONG_NAME, LARGE_FILE);
  await page.getByTestId('import-value').waitFor();
  await captureScreenshot(page, 'import-large');
  await pressButton(page, t('imports:showAll', { total: 4000 }));
  await captureScreenshot(page, 'import-large-problems');
  await pressButton(page, t('common:close'));
  await page.route('**/imports', () => {});
  await pressButton(page, t('imports:confirm', { count: 4000 }));
  await captureScreenshot(page, 'import-progress');
});

test('export', async ({ page, context, pairCabinet, t }) => {
  await pairCabinet({ name: 'Study humidor' });
  await page.goto('/');
  await openDataScreen(page, t, 'exportAction');
  await page.getByText(t('exports:readings.hint')).waitFor();
  await captureScreenshot(page, 'export');
  await page.route('**/exports/items', (route) => route.abort());
  await page.route('**/exports/account', () => {});
  await page.getByRole('button', { name: t('exports:items.hint') }).click();
  await page.getByText(t('exports:failed')).waitFor();
  await captureScreenshot(page, 'export-failed');
  await page.getByRole('button', { name: t('exports:account.hint') }).click();
  await captureScreenshot(page, 'export-progress');
  await pressButton(page, t('common:cancel'));
  await context.setOffline(true);
  await page.getByText(t('exports:offline')).waitFor();
  await captureScreenshot(page, 'export-offline');
});
