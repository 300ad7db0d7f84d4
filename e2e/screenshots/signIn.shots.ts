import { captureScreenshot } from '../support/captureScreenshot';
import { test } from '../support/fixtures';

test('sign-in', async ({ page, t }) => {
  await page.goto('/');
  await page.getByLabel(t('auth:email')).waitFor();
  await captureScreenshot(page, 'sign-in');

  await page.getByLabel(t('auth:email')).fill(`collector-${Date.now() % 1000}@vitrine.example`);
  await page.getByRole('button', { name: t('auth:sendCode') }).click();
  await page.getByLabel(t('auth:code'), { exact: true }).fill('481');
  await captureScreenshot(page, 'sign-in-code');

  await page.getByLabel(t('auth:code'), { exact: true }).fill('000000');
  await page.getByText(t('errors:codes.CODE_INCORRECT')).waitFor();
  await captureScreenshot(page, 'sign-in-code-incorrect');
});
