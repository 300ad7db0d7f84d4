import type { Page } from '@playwright/test';

import {
  openCabinetDetail,
  openCabinetSettings,
  openSetupCodeStep,
  submitNetworkSteps,
} from '../support/cabinetPages';
import { captureScreenshot } from '../support/captureScreenshot';
import { pressButton } from '../support/controls';
import { test } from '../support/fixtures';

const CHART_URL = '**/readings?*';

async function replaceResponse(page: Page, url: string, json: object): Promise<void> {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(url, (route) => route.fulfill({ headers, json }));
}

test('detail with history', async ({ page, t, pairCabinet }) => {
  await (await pairCabinet()).addHistory(30);
  await openCabinetDetail(page);
  await page.getByTestId('time-axis').waitFor();
  await captureScreenshot(page, 'cabinet-detail-24h');
  await page.getByRole('radio', { name: t('cabinets:history.ranges.7d') }).click();
  await page.getByRole('switch').click();
  await captureScreenshot(page, 'cabinet-detail-7d');
  await page.getByRole('radio', { name: t('cabinets:history.ranges.30d') }).click();
  await page.getByTestId('humidity-chart').tap();
  await captureScreenshot(page, 'cabinet-detail-30d-selection');
  await page.context().setOffline(true);
  await page.getByText(t('cabinets:connectionHelp.phoneOffline')).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'cabinet-detail-phone-offline');
});

test('detail out of range, with gaps and a long name', async ({ page, t, pairCabinet }) => {
  const cabinet = await pairCabinet({ name: 'The walnut humidor in the upstairs reading room' });
  await cabinet.addHistory(6);
  await cabinet.sendReading({ tempC: 18.4, humidity: 83 });
  await page.route(CHART_URL, async (route) => {
    const response = await route.fetch();
    const chart = await response.json();
    for (const index of [60, 61, 62, 63, 64, 66, 67, 68, 69, 70, 120]) {
      Object.assign(chart.dataPoints[index], { tempC: null, humidity: null });
    }
    await route.fulfill({ response, json: chart });
  });
  await openCabinetDetail(page);
  await page.getByRole('radio', { name: t('cabinets:history.ranges.7d') }).click();
  await page.getByTestId('time-axis').waitFor();
  await captureScreenshot(page, 'cabinet-detail-breach');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('detail while the history loads', async ({ page, pairCabinet }) => {
  await pairCabinet();
  await page.route(CHART_URL, () => {});
  await openCabinetDetail(page);
  await captureScreenshot(page, 'cabinet-detail-loading');
});

test('offline cabinet without history', async ({ page, t, pairCabinet }) => {
  const lastReadingAt = new Date(Date.now() - 26 * 3_600_000).toISOString();
  const record = await (await pairCabinet()).getRecord();
  await replaceResponse(page, '**/cabinets', [{ ...record, online: false, lastReadingAt }]);
  await replaceResponse(page, CHART_URL, { dataPoints: [], tempC: null, humidity: null });
  await openCabinetDetail(page);
  await page.getByText(t('cabinets:history.emptyTitle')).waitFor();
  await captureScreenshot(page, 'cabinet-detail-offline-empty');
  await pressButton(page, t('cabinets:settings.title'));
  await captureScreenshot(page, 'cabinet-settings-offline');
});

test('unpaired cabinet with a history error', async ({ page, t, pairCabinet }) => {
  const record = await (await pairCabinet()).getRecord();
  await replaceResponse(page, '**/cabinets', [{ ...record, online: false, paired: false }]);
  await page.route(CHART_URL, (route) => route.abort());
  await openCabinetDetail(page);
  await page.getByText(t('errors:network')).waitFor();
  await captureScreenshot(page, 'cabinet-detail-unpaired-error');
});

test('settings', async ({ page, t, pairCabinet }) => {
  await (await pairCabinet()).setFaults({ holdAcks: true });
  await openCabinetSettings(page, t);
  const findField = (name: string) =>
    page.getByLabel(t(`cabinets:settings.fields.${name}`), { exact: true });
  await findField('targetHumidity').fill('70');
  await pressButton(page, t('common:save'));
  await captureScreenshot(page, 'cabinet-settings-pending');
  await findField('targetTempC').fill('31');
  await findField('humAlertMin').fill('80');
  await pressButton(page, t('common:save'));
  await captureScreenshot(page, 'cabinet-settings-invalid');
  await pressButton(page, t('cabinets:removal.action'));
  await captureScreenshot(page, 'cabinet-settings-removal');
});

test.describe('pairing', () => {
  test.beforeEach(async ({ page, t, account: _account }) => openSetupCodeStep(page, t));

  test('rejected password', async ({ page, t }) => {
    await captureScreenshot(page, 'pairing-setup-code');
    await submitNetworkSteps(page, t, { setupCode: 'XXX2-0000-0000-0000' });
    await page.getByText(t('pairing:failures.WIFI_AUTH')).waitFor();
    await captureScreenshot(page, 'pairing-wifi-auth');
    await pressButton(page, t('common:back'));
    await captureScreenshot(page, 'pairing-wifi');
  });

  test('missing hotspot', async ({ page, t }) => {
    await submitNetworkSteps(page, t, { setupCode: 'XXX1-Q9XD-4TBH-W3NR' });
    await page.getByText(t('pairing:failures.NO_HOTSPOT')).waitFor();
    await captureScreenshot(page, 'pairing-no-hotspot');
    await pressButton(page, t('pairing:manualJoin.title'));
    await captureScreenshot(page, 'pairing-manual-join');
  });

  test('location permission denied', async ({ page, t }) => {
    await submitNetworkSteps(page, t, { setupCode: 'XXX5-0000-0000-0000' });
    await page.getByRole('button', { name: t('common:retry') }).waitFor();
    await captureScreenshot(page, 'pairing-location-denied');
  });

  test('missing network', async ({ page, t }) => {
    await submitNetworkSteps(page, t, { setupCode: 'XXX4-0000-0000-0000' });
    await page.getByText(t('pairing:failures.UNKNOWN')).waitFor();
    await captureScreenshot(page, 'pairing-unknown');
  });

  test('waiting', async ({ page, t }) => {
    await submitNetworkSteps(page, t, { setupCode: 'XXX3-0000-0000-0000' });
    await page.waitForTimeout(3000);
    await captureScreenshot(page, 'pairing-waiting');
  });
});
