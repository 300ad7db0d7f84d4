import type { Page } from '@playwright/test';

import { openCabinetDetail } from './support/cabinetPages';
import { expect, test } from './support/fixtures';

const HOUR_MS = 3_600_000;

test.beforeEach(async ({ pairCabinet }) => (await pairCabinet()).addHistory(30));

/** Returns the vertex count of the longest line in the temperature chart. */
function countVertices(page: Page): Promise<number> {
  return page
    .getByTestId('temperature-plot')
    .locator('path')
    .evaluateAll((paths) =>
      Math.max(...paths.map((path) => path.getAttribute('d')?.match(/[ML]/g)?.length ?? 0)),
    );
}

async function dragFromChart(page: Page, offset: { x: number; y: number }): Promise<void> {
  const box = (await page.getByTestId('temperature-plot').boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step += 1) {
    const x = box.x + 40 + (offset.x * step) / 10;
    const y = box.y + 20 + (offset.y * step) / 10;
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('acceptance check 11: 7d spans seven days with hourly points', async ({ page }) => {
  const response = page.waitForResponse('**/readings?range=7d');
  await openCabinetDetail(page);
  await page.getByRole('radio', { name: '7d' }).click();

  const { startAt, endAt, dataPoints } = await (await response).json();
  expect(Date.parse(endAt) - Date.parse(startAt)).toBe(168 * HOUR_MS);
  expect(Date.parse(dataPoints[1].at) - Date.parse(dataPoints[0].at)).toBe(HOUR_MS);
  await expect.poll(() => countVertices(page)).toBe(168);
  for (const weekday of ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun']) {
    await expect(page.getByTestId('time-axis')).toContainText(weekday);
  }
});

test('the target line lies at the height of its axis label', async ({ page }) => {
  await openCabinetDetail(page);
  const chart = page.getByTestId('temperature-chart');
  const label = (await chart.getByText('18', { exact: true }).boundingBox())!;
  const line = (await chart.locator('path[stroke-dasharray="2,4"]').boundingBox())!;
  expect(line.y + line.height / 2).toBeCloseTo(label.y + label.height / 2, 0);
});

test('a horizontal drag reads a point in both charts', async ({ page }) => {
  await openCabinetDetail(page);
  await dragFromChart(page, { x: 100, y: 0 });
  await expect(page.getByTestId('temperature-chart')).toContainText(/M · \d\d\.\d\s°C/);
  await expect(page.getByTestId('humidity-chart')).toContainText(/M · \d\d\s%/);
});

test('a vertical drag scrolls the screen and selects nothing', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 600 });
  await openCabinetDetail(page);
  const chart = page.getByTestId('temperature-chart');
  const initialTop = (await chart.boundingBox())!.y;
  await dragFromChart(page, { x: 0, y: -100 });

  await expect.poll(async () => (await chart.boundingBox())!.y).toBeLessThan(initialTop - 40);
  expect(await chart.textContent()).toContain('Avg');
});
