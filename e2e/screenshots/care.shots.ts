import type { Page } from '@playwright/test';

import { openCabinetDetail } from '../support/cabinetPages';
import { captureScreenshot } from '../support/captureScreenshot';
import { pressButton } from '../support/controls';
import { test } from '../support/fixtures';

const LIST_URLS = /\/(reminders|alerts\?.*)$/;
const LONG_NAME = 'The walnut humidor in the upstairs reading room';

async function openReminders(page: Page, permission = 'granted'): Promise<void> {
  await page.addInitScript((vitrineNotificationPermission) => {
    Object.assign(globalThis, { vitrineNotificationPermission });
  }, permission);
  await page.goto('/');
  await page.getByRole('tab').nth(2).click();
}

test('full list', async ({ page, context, account, t }) => {
  await account.api.post(`/dev/users/${account.user.id}/seed`);
  await openReminders(page, 'denied');
  await page.getByText(t('reminders:groups.today'), { exact: true }).waitFor();
  await captureScreenshot(page, 'care-reminders-denied');
  await page.getByText(t('reminders:groups.today'), { exact: true }).hover();
  await page.mouse.wheel(0, 1200);
  await page.getByTestId('alert-row').first().waitFor();
  await captureScreenshot(page, 'care-reminders-alerts');
  await openReminders(page);
  await page.getByText(t('reminders:groups.today'), { exact: true }).waitFor();
  await context.setOffline(true);
  await page.getByRole('checkbox', { name: /corks/ }).last().click();
  await page.getByText(t('common:offlineBanner')).last().scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'care-reminders-offline');
});

test('loading, error and empty', async ({ page, account: _account, t }) => {
  await page.route(LIST_URLS, () => {});
  await openReminders(page);
  await captureScreenshot(page, 'care-reminders-loading');
  await page.route(LIST_URLS, (route) => route.abort());
  await openReminders(page);
  await page.getByRole('button', { name: t('common:retry') }).waitFor();
  await captureScreenshot(page, 'care-reminders-error');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await openReminders(page, 'undetermined');
  await page.getByText(t('alerts:empty.title'), { exact: true }).waitFor();
  await captureScreenshot(page, 'care-reminders-empty');
});

test('home and form, with long text', async ({ page, pairCabinet, t }) => {
  await pairCabinet({ name: LONG_NAME });
  await openReminders(page, 'undetermined');
  await pressButton(page, t('reminders:add'));
  await page.getByLabel(t('reminders:form.interval')).fill('0');
  await pressButton(page, t('common:save'));
  await captureScreenshot(page, 'care-form-errors');
  await page.goto('/');
  await page.getByTestId('reminder-row').scrollIntoViewIfNeeded();
  await page.evaluate(() => vitrinePush.emitAlert());
  await captureScreenshot(page, 'care-home-alert');
  await page.reload();
  await page.getByTestId('reminder-row').click();
  await captureScreenshot(page, 'care-form-edit');
});

test('care card', async ({ page, pairCabinet }) => {
  const cabinet = await pairCabinet();
  const captureCard = async (name: string) => {
    await page.evaluate(() =>
      Object.keys(localStorage)
        .filter((key) => key.includes('/cache/'))
        .forEach((key) => localStorage.removeItem(key)),
    );
    await openCabinetDetail(page);
    await page.getByTestId('time-axis').waitFor();
    await page.getByTestId('care-card').scrollIntoViewIfNeeded();
    await captureScreenshot(page, name);
  };
  await page.goto('/');
  await captureCard('care-card-new');
  await cabinet.addHistory(8);
  await captureCard('care-card-low');
  const json = {
    measuredHours: 160,
    timeInRangePercent: 41,
    mold: { level: 'high', exposureHours: 80 },
    beetle: { level: 'elevated', exposureHours: 14 },
  };
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route('**/care', (route) => route.fulfill({ headers, json }));
  await captureCard('care-card-high');
});
