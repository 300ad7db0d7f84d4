import { openCabinetSettings, openSetupCodeStep, submitNetworkSteps } from './support/cabinetPages';
import { pressButton } from './support/controls';
import { createAccount, expect, test } from './support/fixtures';
import { PairedCabinet } from './support/simulatedCabinet';

test.describe('a new cabinet', () => {
  test.beforeEach(async ({ page, t, account: _account }) => openSetupCodeStep(page, t));

  test('acceptance check 4: a wrong Wi-Fi password is reported, and Retry pairs', async ({
    page,
    t,
    unpairedCabinet,
  }) => {
    await unpairedCabinet.setFaults({ rejectPassword: true });
    const { setupCode } = unpairedCabinet;
    await submitNetworkSteps(page, t, { setupCode, password: 'wrong-password' });
    await expect(page.getByText('Wi-Fi password rejected')).toBeVisible();

    await unpairedCabinet.setFaults({ rejectPassword: false });
    await page.getByLabel('Wi-Fi password').fill('correct-password');
    await pressButton(page, 'Retry');
    await expect(page.getByTestId('climate-panel')).toContainText('Online');
  });

  for (const network of [
    { ssid: 'Maple House', password: 'a+b&c%20"d ' },
    { ssid: ' Café 茶室', password: '' },
  ]) {
    test(`${JSON.stringify(network)} reaches the cabinet unchanged`, async ({
      page,
      t,
      unpairedCabinet,
    }) => {
      await submitNetworkSteps(page, t, { setupCode: unpairedCabinet.setupCode, ...network });
      await expect(page.getByTestId('climate-panel')).toBeVisible();
      expect(await unpairedCabinet.getNetwork()).toEqual(network);
    });
  }

  for (const [firstGroup, message] of [
    ['XXX1', 'Cabinet not found – hold the setup button 5 s'],
    ['XXX2', 'Wi-Fi password rejected'],
    ['XXX4', 'Pairing did not finish'],
  ]) {
    test(`setup code ${firstGroup} shows "${message}"`, async ({ page, t }) => {
      await submitNetworkSteps(page, t, { setupCode: `${firstGroup}-0000-0000-0000` });
      await expect(page.getByText(message)).toBeVisible();
    });
  }

  test('setup code XXX3 times out after 90 seconds', async ({ page, t }) => {
    await page.clock.install();
    await submitNetworkSteps(page, t, { setupCode: 'XXX3-0000-0000-0000' });
    await page.waitForResponse('**/pairing/*/status');
    await page.clock.fastForward(90_000);
    await expect(page.getByText('Cabinet joined Wi-Fi but did not reach the server')).toBeVisible();
  });
});

test('Change Wi-Fi keeps the cabinet record', async ({ page, t, account, pairCabinet }) => {
  const cabinet = await pairCabinet();
  await openCabinetSettings(page, t);
  await pressButton(page, 'Change Wi-Fi');
  await submitNetworkSteps(page, t, { setupCode: cabinet.setupCode, ssid: 'New router' });

  await expect(page.getByTestId('climate-panel')).toBeVisible();
  expect(await cabinet.getNetwork()).toMatchObject({ ssid: 'New router' });
  expect(await account.api.get('/cabinets')).toMatchObject([{ id: cabinet.id }]);
});

test('a new owner pairs a cabinet, and the old record becomes unpaired', async ({
  page,
  t,
  backend,
  account: _account,
}) => {
  const oldOwnersCabinet = new PairedCabinet(backend, await createAccount(backend));
  await oldOwnersCabinet.pair({ name: 'Old name' });
  await openSetupCodeStep(page, t);
  await submitNetworkSteps(page, t, { setupCode: oldOwnersCabinet.setupCode });

  await expect(page.getByRole('heading', { name: 'Study humidor' })).toBeVisible();
  expect(await oldOwnersCabinet.getRecord()).toMatchObject({ name: 'Old name', paired: false });
});

test('removing a cabinet returns to Home without it', async ({ page, t, pairCabinet }) => {
  const cabinet = await pairCabinet();
  await openCabinetSettings(page, t);
  await pressButton(page, 'Remove cabinet');
  await page.getByTestId('confirmation-dialog').getByText('Remove cabinet').click();

  await expect(page.getByRole('button', { name: 'Add your first cabinet' })).toBeVisible();
  expect(await cabinet.getRecord()).toBeUndefined();
});
