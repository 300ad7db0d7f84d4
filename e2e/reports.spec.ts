import { addItem } from './support/collection';
import { expect, test } from './support/fixtures';
import { openMoreLink } from './support/morePages';

const SECONDS_PER_DAY = 86_400;

test('a closed month keeps its value after a later price change', async ({
  page,
  backend,
  account,
  t,
}) => {
  const item = await addItem(account);
  await backend.advanceClock(32 * SECONDS_PER_DAY);
  await backend.runJobs();
  await account.api.patch(`/items/${item.id}`, { unitPrice: '20.00' });

  await page.goto('/');
  await openMoreLink(page, t, 'Reports');
  await expect(page.getByRole('button', { name: /so far.*\$240/ })).toHaveCount(2);
  await page.getByTestId(`report-${item.createdAt.slice(0, 7)}`).click();
  await expect(page.getByTestId('report-statement')).toHaveText(
    'You added 1 item and logged 0 tastings. Your collection closed the month at $180.',
  );
  await expect(page.getByTestId('item-row')).toContainText('1964 Exclusivo');
});
