import { createAlert } from '../__tests__/support/careFactories';
import type { DeviceAlert, User } from '../src/api/schema';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

const HUMID_READING = { tempC: 18, humidity: 85 };

test('acceptance check 9: three humid readings notify once, and a fourth adds nothing', async ({
  page,
  account,
  pairCabinet,
}) => {
  const cabinet = await pairCabinet();
  const listTitles = () => page.evaluate(() => vitrinePush.presented.map(({ title }) => title));
  const firstPoll = page.waitForResponse('**/alerts/updates');
  await page.goto('/');
  await firstPoll;

  for (let index = 0; index < 3; index += 1) await cabinet.sendReading(HUMID_READING);
  await expect.poll(listTitles, { timeout: 20_000 }).toEqual(['Humidity reached 85\u00a0%']);

  await cabinet.sendReading(HUMID_READING);
  await page.evaluate(() => vitrinePush.runBackgroundCheck());
  expect(await listTitles()).toHaveLength(1);
  expect(await account.api.get<DeviceAlert[]>('/alerts')).toMatchObject([{ type: 'humHigh' }]);
  await page.getByRole('tab', { name: 'Reminders, 1 unread alert' }).click();
  await expect(page.getByTestId('alert-row')).toContainText(/above 75\s%/);
});

test('a double tap on an inspection gives 2 points once', async ({
  page,
  account,
  pairCabinet,
}) => {
  await pairCabinet();
  await page.goto('/');
  await page.getByRole('checkbox').dblclick();
  await expect(page.getByText('Inspection logged')).toBeVisible();
  await expect(page.getByRole('checkbox')).toBeChecked();
  expect((await account.api.get<User>('/me')).points).toBe(2);
});

test('a new daily reminder is listed and scheduled', async ({ page, account: _account }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Reminders' }).click();
  await pressButton(page, 'Add reminder');
  await pressButton(page, 'Wind the watches');
  await pressButton(page, 'Save');
  await expect(page.getByTestId('reminder-row').last()).toContainText('Daily at');
  await expect
    .poll(() => page.evaluate(() => vitrinePush.scheduled))
    .toMatchObject([{ title: 'Wind the watches', trigger: { type: 'daily', hour: 18 } }]);
});

test('reminders are readable after a restart without the server', async ({ page, pairCabinet }) => {
  await pairCabinet();
  await page.goto('/');
  await expect(page.getByText('Inspect in 7 days')).toBeVisible();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Routine inspection'));
  await page.route('**/reminders', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Inspect in 7 days')).toBeVisible();
});

test('the feed loads older alerts while scrolling', async ({ page, account: _account }) => {
  await page.route('**/alerts?*', (route) => {
    const query = new URL(route.request().url()).searchParams;
    const firstSequence = Number(query.get('beforeSequence') ?? 41) - 1;
    const json = Array.from({ length: Math.min(firstSequence, 30) }, (_, index) => {
      const sequence = firstSequence - index;
      return createAlert({ sequence, cabinetName: `Cabinet ${sequence}` });
    });
    return route.fulfill({ headers: { 'Access-Control-Allow-Origin': '*' }, json });
  });
  await page.goto('/');
  await page.getByRole('tab', { name: 'Reminders' }).click();
  await page.getByText('Cabinet 40 ·').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Cabinet 1 ·')).toBeVisible({ timeout: 300 });
  }).toPass({ timeout: 15_000 });
});
