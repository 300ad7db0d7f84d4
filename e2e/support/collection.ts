import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Item, ItemCreate } from '../../src/api/schema';
import type { Account } from './account';
import { pressButton } from './controls';
import type { Translate } from './translation';

/** Creates an item through the API: 12 cigars at USD 15 unless `overrides` says otherwise. */
export function addItem(account: Account, overrides: Partial<ItemCreate> = {}): Promise<Item> {
  return account.api.post<Item>('/items', {
    id: randomUUID(),
    name: '1964 Exclusivo',
    brand: 'Padrón',
    category: 'cigar',
    quantity: 12,
    unitPrice: '15.00',
    currency: 'USD',
    storedAt: '2026-03-14',
    ...overrides,
  });
}

/** Attaches an image file to the open item form through the library picker. */
export async function choosePhoto(page: Page, t: Translate, filePath: string): Promise<void> {
  await pressButton(page, t('items:photo.add'));
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, t('items:photo.choose'));
  await (await fileChooser).setFiles(filePath);
  await page.getByRole('button', { name: t('items:photo.change') }).waitFor();
}
