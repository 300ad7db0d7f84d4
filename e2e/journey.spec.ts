import { submitNetworkSteps } from './support/cabinetPages';
import { pressButton, pressRow } from './support/controls';
import { createEmail, expect, test } from './support/fixtures';
import { chooseFile, openDataScreen } from './support/importPages';
import { chooseSetting, openMoreLink, signIn } from './support/morePages';
import { SimulatedCabinet } from './support/simulatedCabinet';

const CABINETS = [
  { name: 'Study humidor', category: 'Cigar' },
  { name: 'Cellar', category: 'Wine' },
  { name: 'Watch case', category: 'Watch' },
];

const SPREADSHEET = `Name,Brand,Category,Quantity,Price,Currency,Date,Cabinet
1964 Exclusivo,Padrón,Cigar,12,15.00,USD,2026-03-14,Study humidor
Rouge 2017,Château Musar,Wine,6,50.00,EUR,2026-05-20,Cellar
`;

test('a new collector goes from sign-up to account deletion', async ({
  page,
  context,
  backend,
  t,
}) => {
  test.slow();
  const openTab = (name: string) => page.getByRole('tab', { name }).click();
  await page.goto('/');
  await signIn(page, backend, createEmail());

  await test.step('pair three cabinets', async () => {
    for (const [index, { name, category }] of CABINETS.entries()) {
      await pressButton(page, index === 0 ? 'Add your first cabinet' : 'Add cabinet');
      await page.getByRole('radio', { name: category }).click();
      await pressButton(page, 'Continue');
      await page.getByLabel('Name', { exact: true }).fill(name);
      await pressButton(page, 'Continue');
      await submitNetworkSteps(page, t, { setupCode: new SimulatedCabinet(backend).setupCode });
      await expect(page.getByTestId('climate-panel')).toContainText('Online');
      await pressButton(page, 'Go back');
    }
    await expect(page.getByTestId('cabinet-card')).toHaveCount(CABINETS.length);
  });

  await test.step('import items in two currencies', async () => {
    await openDataScreen(page, t, 'importAction');
    await chooseFile(page, 'Choose a file', 'collection.csv', SPREADSHEET);
    await pressButton(page, 'Add 2 items');
    await pressButton(page, 'See your collection');
    await openTab('Home');
    await expect(page.getByTestId('estimated-value')).toHaveText(['$180', '+ €300']);
  });

  await test.step('convert them to one currency', async () => {
    await openMoreLink(page, t, 'Settings');
    await chooseSetting(page, 'Display currency', 'USD');
    await pressRow(page, 'Exchange rates');
    await page.getByLabel('1 EUR in USD').fill('1.1');
    await pressButton(page, 'Save');
    await expect(page.getByLabel('1 EUR in USD')).toHaveCount(0);
    await pressButton(page, 'Go back');
    await openTab('Home');
    await expect(page.getByTestId('estimated-value')).toHaveText(['$510']);
  });

  await test.step('log a tasting offline', async () => {
    await context.setOffline(true);
    await page.getByTestId('cabinet-card').filter({ hasText: 'Cellar' }).click();
    await page.getByRole('radio', { name: 'Contents' }).click();
    await pressRow(page, 'Rouge 2017');
    await pressButton(page, 'Log a tasting');
    await page.getByRole('radio', { name: '5 of 5' }).click();
    await page.getByRole('switch', { name: 'Reduce quantity by 1' }).click();
    await pressButton(page, 'Save');
    await expect(page.getByTestId('tasting-row')).toContainText('Not synced yet');
    await context.setOffline(false);
    await expect(page.getByTestId('tasting-row')).not.toContainText('Not synced yet');
    await pressButton(page, 'Go back');
    await pressButton(page, 'Go back');
    await expect(page.getByTestId('estimated-value')).toHaveText(['$455']);
  });

  await test.step('read the report of the month', async () => {
    await openMoreLink(page, t, 'Reports');
    await page
      .getByRole('button', { name: /so far/ })
      .last()
      .click();
    await expect(page.getByText(/2 items and logged 1 tasting.*\$455/)).toBeVisible();
    await pressButton(page, 'Go back');
    await pressButton(page, 'Go back');
  });

  await test.step('delete the account', async () => {
    await openMoreLink(page, t, 'Settings');
    await pressRow(page, 'Delete account');
    await pressButton(page, 'Delete my account');
    await pressButton(page, 'Delete for good');
    await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  });
});
