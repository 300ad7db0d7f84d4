import type { Page } from '@playwright/test';

import type { ReportSummary } from '../../src/api/schema';
import { captureScreenshot } from '../support/captureScreenshot';
import { addItem } from '../support/collection';
import { pressButton, pressRow } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { chooseSetting, openMoreLink } from '../support/morePages';
import type { Translate } from '../support/translation';

const SERVER_ERROR = {
  status: 500,
  headers: { 'Access-Control-Allow-Origin': '*' },
  json: { code: 'INTERNAL_ERROR', message: '' },
};

function goBack(page: Page, t: Translate): Promise<void> {
  return pressButton(page, t('common:goBack'));
}

async function openReport(page: Page, period: string): Promise<void> {
  await page.getByTestId(`report-${period}`).click();
  await page.getByTestId('report-statement').waitFor();
}

test('reports of a large collection', async ({ page, backend, account, t }) => {
  await backend.api.post(`/dev/users/${account.user.id}/seed`);
  const summaries = await account.api.get<ReportSummary[]>('/reports');
  const findPeriod = (kind: string, inProgress: boolean) =>
    summaries.find((summary) => summary.kind === kind && summary.inProgress === inProgress).period;

  await page.goto('/');
  await page.getByRole('tab', { name: t('common:tabs.more') }).click();
  await page.getByTestId('account-card').waitFor();
  await captureScreenshot(page, 'more');
  await openMoreLink(page, t, 'Reports');
  await page.getByTestId(`report-${findPeriod('year', true)}`).waitFor();
  await captureScreenshot(page, 'reports');
  await openReport(page, findPeriod('month', true));
  await captureScreenshot(page, 'report-month-so-far');
  await goBack(page, t);
  await openReport(page, findPeriod('year', true));
  await captureScreenshot(page, 'report-year-so-far');
  await goBack(page, t);
  await openReport(page, findPeriod('year', false));
  await captureScreenshot(page, 'report-year');
  await page.getByTestId('tasting-row').first().scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'report-year-lists');
  await goBack(page, t);
  await openReport(page, findPeriod('month', false));
  await captureScreenshot(page, 'report-month');
});

test('reports of a new account', async ({ page, context, account, t }) => {
  const month = account.user.createdAt.slice(0, 7);
  const year = month.slice(0, 4);
  await page.goto('/');
  await openMoreLink(page, t, 'Reports');
  await openReport(page, month);
  await captureScreenshot(page, 'report-zero');
  await goBack(page, t);

  let releaseResponse;
  const response = new Promise((resolve) => (releaseResponse = resolve));
  await page.route(`**/reports/${year}`, async (route) => {
    await response;
    await route.fulfill(SERVER_ERROR);
  });
  await page.getByTestId(`report-${year}`).click();
  await captureScreenshot(page, 'report-loading');
  releaseResponse();
  await expect(page.getByText(t('errors:codes.INTERNAL_ERROR'))).toBeVisible();
  await captureScreenshot(page, 'report-error');
  await goBack(page, t);
  await context.setOffline(true);
  await captureScreenshot(page, 'reports-offline');
});

test('settings', async ({ page, context, account, t }) => {
  await addItem(account, { currency: 'EUR' });
  await addItem(account, { currency: 'JPY', quantity: 9999, unitPrice: '1000000' });
  await page.goto('/');
  await openMoreLink(page, t, 'Shop');
  await captureScreenshot(page, 'shop');
  await goBack(page, t);
  await openMoreLink(page, t, 'Settings');
  await captureScreenshot(page, 'settings');
  await pressRow(page, t('settings:timeZone'));
  await captureScreenshot(page, 'settings-time-zone');
  await pressButton(page, t('common:close'));

  await chooseSetting(page, t('settings:displayCurrency'), 'USD');
  await pressRow(page, t('settings:rates.title'));
  const getRateField = (fromCurrency: string) =>
    page.getByLabel(t('settings:rates.label', { fromCurrency, toCurrency: 'USD' }));
  await getRateField('EUR').fill('1.08');
  await getRateField('JPY').fill('0');
  await pressButton(page, t('common:save'));
  await captureScreenshot(page, 'settings-rates');
  await getRateField('JPY').fill('');
  await pressButton(page, t('common:save'));
  await page.getByText(/^Vitrine \d/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'settings-end');

  await pressRow(page, t('settings:deletion.title'));
  await captureScreenshot(page, 'settings-delete');
  await page.route('**/me', (route) => route.fulfill(SERVER_ERROR));
  await pressButton(page, t('settings:deletion.action'));
  await captureScreenshot(page, 'settings-delete-confirmation');
  await pressButton(page, t('settings:deletion.confirm'));
  await expect(page.getByText(t('errors:codes.INTERNAL_ERROR'))).toBeVisible();
  await captureScreenshot(page, 'settings-delete-error');
  await goBack(page, t);
  await context.setOffline(true);
  await page.getByText(t('settings:offline')).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'settings-offline');
});
