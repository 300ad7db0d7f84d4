import { capture } from '../support/capture';
import { test } from '../support/fixtures';

test('cabinet', async ({ page, t, pairCabinet }) => {
  await pairCabinet();
  await pairCabinet({ name: 'Cellar', category: 'wine' });
  await page.goto('/');
  await page.getByTestId('cabinet-card').first().waitFor();
  await capture(page, 'home');
  await page.getByTestId('cabinet-card').first().click();
  await capture(page, 'cabinet-detail');
  await page.reload();
  await page.getByRole('button', { name: t('home:addCabinet') }).click();
  await capture(page, 'pairing-category');
});
