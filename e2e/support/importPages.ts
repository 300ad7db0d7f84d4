import type { Page } from '@playwright/test';

import { pressButton } from './controls';
import type { Translate } from './translation';

export async function openDataScreen(
  page: Page,
  t: Translate,
  action: 'importAction' | 'exportAction',
): Promise<void> {
  await page.getByRole('tab', { name: t('common:tabs.collection') }).click();
  await pressButton(page, t('items:menu'));
  await page
    .getByRole('button', { name: t(`items:${action}`) })
    .last()
    .click();
}

/** Presses the button `label`, and answers the file picker that it opens. */
export async function chooseFile(
  page: Page,
  label: string,
  name: string,
  content: string | Buffer,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, label);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
