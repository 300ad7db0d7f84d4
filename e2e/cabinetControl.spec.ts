import { openCabinetDetail, openCabinetSettings } from './support/cabinetPages';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('acceptance check 5: a new target is Pending, then Synced', async ({
  page,
  t,
  pairCabinet,
}) => {
  const cabinet = await pairCabinet();
  await cabinet.setFaults({ holdAcks: true });
  await openCabinetSettings(page, t);
  await page.getByLabel('Target humidity', { exact: true }).fill('70');
  await pressButton(page, 'Save');
  await expect.poll(() => cabinet.listCommands()).toHaveLength(1);
  await expect(page.getByTestId('sync-state')).toContainText('Pending');

  await cabinet.setFaults({ holdAcks: false });
  await expect(page.getByTestId('sync-state')).toContainText('Synced');
  expect(await cabinet.getState()).toMatchObject({ targetHumidity: 70 });
});

test('acceptance check 6: an unanswered target is restored after 15 seconds', async ({
  page,
  t,
  pairCabinet,
}) => {
  await (await pairCabinet()).setFaults({ ignoreCommands: true });
  await openCabinetSettings(page, t);
  const targetField = page.getByLabel('Target humidity', { exact: true });
  await targetField.fill('72');
  await pressButton(page, 'Save');
  await page.waitForTimeout(10_000);
  await expect(targetField).toHaveValue('72');

  await expect(page.getByText('Cabinet did not respond')).toBeVisible();
  await expect(targetField).toHaveValue('69');
});

test('acceptance check 7: the light switches on while the power is off', async ({
  page,
  pairCabinet,
}) => {
  const cabinet = await pairCabinet();
  await cabinet.changeAtPanel({ powerOn: false });
  await openCabinetDetail(page);
  await expect(page.getByRole('button', { name: 'Power off' })).toBeVisible();
  await page.getByRole('switch', { name: 'Light' }).click();

  await expect.poll(() => cabinet.getRecord()).toMatchObject({ powerOn: false, lightOn: true });
  await expect(page.getByRole('switch', { name: 'Light' })).toBeChecked();
});

test('acceptance check 8: a 1 second press on the power control sends nothing', async ({
  page,
  pairCabinet,
}) => {
  const cabinet = await pairCabinet();
  await openCabinetDetail(page);
  await page.getByRole('button', { name: 'Power on' }).click({ delay: 1000 });
  await page.waitForTimeout(1500);

  expect(await cabinet.listCommands()).toEqual([]);
  await expect(page.getByRole('button', { name: 'Power on' })).toBeVisible();
});

test('a hold powers off once, its release does nothing, and a tap powers on', async ({
  page,
  pairCabinet,
}) => {
  const cabinet = await pairCabinet();
  await openCabinetDetail(page);
  await page.getByRole('button', { name: 'Power on' }).hover();
  await page.mouse.down();
  await expect.poll(() => cabinet.getRecord()).toMatchObject({ powerOn: false });
  await page.mouse.up();
  await page.waitForTimeout(1000);
  expect(await cabinet.listCommands()).toMatchObject([{ payload: { powerOn: false } }]);

  await page.getByRole('button', { name: 'Power off' }).tap();
  await expect.poll(() => cabinet.getRecord()).toMatchObject({ powerOn: true });
});

test('a change at the panel appears without a refresh', async ({ page, pairCabinet }) => {
  const cabinet = await pairCabinet();
  await openCabinetDetail(page);
  await cabinet.changeAtPanel({ targetHumidity: 65 });
  await expect(page.getByTestId('climate-panel')).toContainText('Target 65 %', { timeout: 20_000 });
});
